export function ShiftReminder(): null {
  return null;
}
