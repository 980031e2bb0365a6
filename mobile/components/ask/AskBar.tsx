export function AskBar(): null {
  return null;
}
