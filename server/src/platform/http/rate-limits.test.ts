import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Refusal } from '../refusal';
import { failuresPerMinute } from './rate-limits';

test('guesses that are sent together count like any others', async () => {
  const guard = failuresPerMinute(20);
  let tried = 0;
  async function guess() {
    tried += 1;
    await setImmediate();
    throw new Refusal('not_found');
  }
  await Promise.allSettled(
    Array.from({ length: 500 }, () => guard('café', guess)),
  );
  expect(tried).toBeGreaterThanOrEqual(20);
  expect(tried).toBeLessThan(28);
  await expect(guard('another café', async () => 'in')).resolves.toBe('in');
});

test('a crowd that signs in together is never refused', async () => {
  const guard = failuresPerMinute(3);
  const replies = await Promise.all(
    Array.from({ length: 50 }, () => guard('café', () => setImmediate('in'))),
  );
  expect(replies).toEqual(Array(50).fill('in'));
});
