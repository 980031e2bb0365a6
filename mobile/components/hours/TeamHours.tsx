export function TeamHours(): null {
  return null;
}
