import { expect, test } from 'vitest';
import { parseDecimal } from './decimal';

test.each([
  ['-18,5', -18.5],
  ['-18.5', -18.5],
  ['−18,5', -18.5],
  [' - 18 ', -18],
  ['+5,', 5],
  [',5', 0.5],
  ['', null],
  ['-', null],
  ['1,2,3', null],
  ['1e3', null],
  ['5 8', null],
])('"%s" reads as %s', (typed, value) => {
  expect(parseDecimal(typed)).toBe(value);
});
