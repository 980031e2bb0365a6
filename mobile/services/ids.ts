import { getRandomBytes } from 'expo-crypto';

/** A version 4 UUID. Browsers keep `randomUUID` from pages without HTTPS, but not random bytes. */
export function newId(): string {
  const hex = Array.from(getRandomBytes(16), (byte, index) => {
    if (index === 6) return (byte & 0x0f) | 0x40;
    return index === 8 ? (byte & 0x3f) | 0x80 : byte;
  })
    .map((byte) => byte.toString(16).padStart(2, '0'))
    .join('');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
