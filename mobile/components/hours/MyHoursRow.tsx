export function MyHoursRow(): null {
  return null;
}
