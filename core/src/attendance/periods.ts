import { addDays, weekdayOf } from '../shared/time';

export const PERIOD_UNITS = ['week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Local dates, both inclusive. */
export interface Period {
  unit: PeriodUnit;
  from: string;
  to: string;
}

const firstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;

/** The week, from Monday, or the month that holds the date. */
export function periodOf(unit: PeriodUnit, date: string): Period {
  if (unit === 'week') {
    const from = addDays(date, 1 - weekdayOf(date));
    return { unit, from, to: addDays(from, 6) };
  }
  const from = firstOfMonth(date);
  return { unit, from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
}

export function periodBefore({ unit, from }: Period): Period {
  return periodOf(unit, addDays(from, -1));
}

export function periodAfter({ unit, to }: Period): Period {
  return periodOf(unit, addDays(to, 1));
}
