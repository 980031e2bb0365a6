import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  canonicalZone,
  endOfDay,
  instantAt,
  localDateOf,
  localTimeOf,
  startOfDay,
  timeOfAct,
  toMs,
  weekdayOf,
} from './time';

const VILNIUS = 'Europe/Vilnius';
const zone = fc.constantFrom(
  VILNIUS,
  'Europe/London',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const instant = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2036, 0) });

test.each([
  ['2027-02-08', '18:00', '2027-02-08T16:00:00.000Z'],
  ['2027-03-28', '03:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '03:30', '2027-10-31T00:30:00.000Z'],
  ['2035-07-01', '12:00', '2035-07-01T09:00:00.000Z'],
])('%s %s in Vilnius is %s', (date, time, expected) => {
  expect(instantAt(date, time, VILNIUS)).toBe(expected);
});

test('local dates and times agree with the system’s own zone data', () => {
  fc.assert(
    fc.property(instant, zone, (ms, timeZone) => {
      const expected = new Date(ms)
        .toLocaleString('sv', { timeZone })
        .slice(0, 16);
      expect(`${localDateOf(ms, timeZone)} ${localTimeOf(ms, timeZone)}`).toBe(
        expected,
      );
    }),
  );
});

test('every instant lies within its local day', () => {
  fc.assert(
    fc.property(instant, zone, (ms, name) => {
      const date = localDateOf(ms, name);
      expect(toMs(startOfDay(date, name))).toBeLessThanOrEqual(ms);
      expect(toMs(endOfDay(date, name))).toBeGreaterThan(ms);
    }),
  );
});

test('weeks start on Monday', () => {
  expect(['2027-02-07', '2027-02-08'].map(weekdayOf)).toEqual([7, 1]);
});

test('zones are found in any letter case', () => {
  expect(
    ['europe/VILNIUS', 'Mars/Olympus', 'constructor', '__proto__'].map(
      canonicalZone,
    ),
  ).toEqual([VILNIUS, null, null, null]);
});

test('an act is never later than its receipt', () => {
  const now = Date.parse('2027-02-08T10:00:00Z');
  expect(timeOfAct('2027-02-08T11:00:00Z', now)).toBe(
    '2027-02-08T10:00:00.000Z',
  );
  expect(timeOfAct('2027-02-08T09:00:00+02:00', now)).toBe(
    '2027-02-08T07:00:00.000Z',
  );
});
