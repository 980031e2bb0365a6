import { HOUR_MS, MINUTE_MS, toMs, type Instant } from '../shared/time';

export const REMIND_AFTER_MS = 10 * HOUR_MS;
const LONG_SHIFT_MS = 12 * HOUR_MS;
export const AUTO_CLOSE_MS = 16 * HOUR_MS;

const wholeMinute = (instant: Instant): number =>
  Math.floor(toMs(instant) / MINUTE_MS);

/** Both ends are cut to the minute, so the figure agrees with the times that people see. */
export function minutesBetween(start: Instant, end: Instant): number {
  return wholeMinute(end) - wholeMinute(start);
}

export function isLongShift(start: Instant, end: Instant): boolean {
  return toMs(end) - toMs(start) > LONG_SHIFT_MS;
}

export function isPastAutoClose(start: Instant, now: Instant): boolean {
  return toMs(now) - toMs(start) > AUTO_CLOSE_MS;
}
