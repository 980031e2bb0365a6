/** No 0, O, 1, I or L, which people confuse when a code is read out. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 10;
export const INVITE_DAYS = 7;

export function normaliseInviteCode(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export function formatInviteCode(code: string): string {
  const half = INVITE_LENGTH / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}
