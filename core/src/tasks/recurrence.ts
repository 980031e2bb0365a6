import {
  addDays,
  instantAt,
  localDateOf,
  toMs,
  weekdayOf,
  type Instant,
} from '../shared/time';
import type { RecurrenceRule } from './choices';
import { CATCH_UP_DAYS } from './limits';

export interface Schedule {
  rule: RecurrenceRule;
  weekdays: number[] | null;
  day_of_month: number | null;
  due_time: string;
}

export interface Occurrence {
  date: string;
  due_at: string;
}

const LONGEST_GAP_DAYS = 31;

const dayOf = (date: string): number => Number(date.slice(8));

export function isCompleteSchedule(schedule: Schedule): boolean {
  if (schedule.rule === 'weekly') return Boolean(schedule.weekdays?.length);
  return schedule.rule === 'daily' || schedule.day_of_month !== null;
}

function fallsOn(schedule: Schedule, date: string): boolean {
  if (schedule.rule === 'daily') return true;
  if (schedule.rule === 'weekly') {
    return schedule.weekdays?.includes(weekdayOf(date)) ?? false;
  }
  const wanted = schedule.day_of_month ?? 0;
  const endsMonth = dayOf(addDays(date, 1)) === 1;
  return endsMonth ? wanted >= dayOf(date) : wanted === dayOf(date);
}

/** Both dates are inclusive. */
export function occurrencesBetween(
  schedule: Schedule,
  zone: string,
  from: string,
  to: string,
): Occurrence[] {
  const found: Occurrence[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    if (!fallsOn(schedule, date)) continue;
    found.push({ date, due_at: instantAt(date, schedule.due_time, zone) });
  }
  return found;
}

/**
 * The tasks that should exist by now: today's and those of the days missed,
 * but none that was due before the template was created, edited or resumed.
 */
export function occurrencesOwed(
  template: Schedule & { changed_at: string; made_through: string },
  zone: string,
  now: Instant,
): Occurrence[] {
  const today = localDateOf(now, zone);
  const oldest = addDays(today, -CATCH_UP_DAYS);
  const { made_through: made } = template;
  const from = made >= oldest ? addDays(made, 1) : oldest;
  return occurrencesBetween(template, zone, from, today).filter(
    ({ due_at }) => toMs(due_at) > toMs(template.changed_at),
  );
}

/** The deadline of the next task to be made. A day never gets a second one. */
export function nextDueAt(
  schedule: Schedule,
  zone: string,
  now: Instant,
  madeToday = false,
): string | null {
  const today = localDateOf(now, zone);
  for (let ahead = madeToday ? 1 : 0; ahead <= LONGEST_GAP_DAYS; ahead++) {
    const date = addDays(today, ahead);
    const [found] = occurrencesBetween(schedule, zone, date, date);
    if (found && toMs(found.due_at) > toMs(now)) return found.due_at;
  }
  return null;
}
