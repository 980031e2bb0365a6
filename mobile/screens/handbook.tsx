export function HandbookScreen(): null {
  return null;
}
