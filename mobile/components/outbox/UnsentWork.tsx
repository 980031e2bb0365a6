export function UnsentWork(): null {
  return null;
}
