export function ChecklistsScreen(): null {
  return null;
}
