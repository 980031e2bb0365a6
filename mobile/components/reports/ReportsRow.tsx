export function ReportsRow(): null {
  return null;
}
