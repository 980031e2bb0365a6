export function GroupsSection(): null {
  return null;
}
