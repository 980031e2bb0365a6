export function InviteButton(): null {
  return null;
}
