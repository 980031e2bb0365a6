const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Keyboards and pasted text give several dashes in place of a minus. */
export function withPlainMinus(typed: string): string {
  return typed.replace(/[−–—]/g, '-');
}

/** Reads a number as people type it. Blank or anything else is null, never zero. */
export function parseDecimal(typed: string): number | null {
  const plain = withPlainMinus(typed)
    .trim()
    .replace(/^([+-])\s+/, '$1');
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : null;
}
