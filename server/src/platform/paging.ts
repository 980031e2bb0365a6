import type { Page } from '@shift-staff/core/shared/schemas';
import type { z } from 'zod';
import { malformed } from './refusal';

/** The sort key of the last row of the previous page. */
export function readCursor<Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw malformed('cursor', 'Pass back the `next` of the previous page');
  }
}

/** `rows` is read with a limit one higher than `limit`, to tell whether more follow. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const next =
    last === undefined
      ? null
      : Buffer.from(JSON.stringify(keyOf(last))).toString('base64url');
  return { items, next };
}

/** For lists that are short by nature. */
export function wholeList<Row>(items: Row[]): Page<Row> {
  return { items, next: null };
}
