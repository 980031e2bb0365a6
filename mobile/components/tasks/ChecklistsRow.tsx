export function ChecklistsRow(): null {
  return null;
}
