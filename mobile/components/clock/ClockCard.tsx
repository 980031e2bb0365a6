export function ClockCard(): null {
  return null;
}
