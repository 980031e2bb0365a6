import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  isOutOfRange,
  mayLackMinus,
  parseTemperature,
  USUAL_RANGES,
} from './temperature';

test.each([
  ['-18,5', -18.5],
  ['-18.5', -18.5],
  ['−18,5', -18.5],
  [' - 18,5 °C ', -18.5],
  ['+4°', 4],
  ['5,8', 5.8],
  ['5.0', 5],
  ['-0', 0],
  ['', null],
  ['-', null],
  ['°C', null],
  ['5,8,1', null],
  ['41 °F', null],
  ['185', null],
])('"%s" reads as %s', (typed, value) => {
  expect(parseTemperature(typed)).toBe(value);
});

test('every tenth of a degree reads back, with either decimal mark and either minus', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1000, max: 1000 }),
      fc.constantFrom('.', ','),
      fc.constantFrom('-', '−'),
      (tenths, mark, minus) => {
        const typed = (tenths / 10)
          .toFixed(1)
          .replace('.', mark)
          .replace('-', minus);
        expect(parseTemperature(typed)).toBe(tenths / 10);
      },
    ),
  );
});

test('5.8 is outside a 0–5 fridge, and 5.0 and 0 are inside', () => {
  expect(
    [5.8, 5, 0, -0.1].map((value) => isOutOfRange(value, USUAL_RANGES.fridge)),
  ).toEqual([true, false, false, true]);
});

test('only a freezer above zero raises the question of a minus', () => {
  const freezer = { kind: 'freezer', ...USUAL_RANGES.freezer } as const;
  expect(
    [18, 0, -10, -18].map((value) => mayLackMinus(value, freezer)),
  ).toEqual([true, false, false, false]);
  expect(mayLackMinus(18, { kind: 'fridge', ...USUAL_RANGES.fridge })).toBe(
    false,
  );
});
