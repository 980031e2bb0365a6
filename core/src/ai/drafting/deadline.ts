import {
  addDays,
  instantAt,
  localDateOf,
  MINUTE_MS,
  toIso,
  toMs,
} from '../../shared/time';
import {
  type ClockTime,
  type DayPart,
  END_OF_DAY,
  takeClockTimes,
  takeDayParts,
} from './clock-times';
import { takeDays } from './days';
import { NUMBER, numberOf } from './numbers';
import { agreed, phrase, type Sentence } from './sentence';

export interface Moment {
  now: number;
  timezone: string;
}

const WITHIN = '(?:(?:due )?(?:in|within)(?: the next)?|per|po|uz)';
const COUNT = `(?:(?<count>${NUMBER}) ?|(?<half>half an |pus(?:e |es )?)|(?<more>pusantros )|(?<pair>a couple of |pora |poros )|an? |the )?`;
const SOON = phrase(
  String.raw`${WITHIN} ${COUNT}(?:(?<minutes>min(?:s|u[tc]\w+|\.)?)|hours?|hrs?|val(?:and\w+|\.)?)(?<andHalf> and a half)?`,
);
const DAYS_AHEAD = phrase(
  `${WITHIN} (?!dien|the )${COUNT}(?:days?|dien(?:u|as|os)|(?<weeks>weeks?|savai(?:te|tes|ciu)))`,
);

function countOf(parts: Partial<Record<string, string>>): number {
  const whole = parts.count ? numberOf(parts.count) : parts.pair ? 2 : 1;
  return whole + (parts.half ? -0.5 : (parts.more ?? parts.andHalf) ? 0.5 : 0);
}

/** The `HH:mm` times that may be meant, the likelier first. */
function readings(time: ClockTime, part: DayPart | null): string[] {
  const { hour, minute, exact } = time;
  if (hour > 23 || minute > 59) return [];
  // Few tasks fall due before 7, so "by 5" is never read as the morning.
  let hours = hour <= 6 ? [hour + 12] : [hour, hour + 12];
  if (exact) hours = [hour];
  if (part && hour < 12) hours = [part.half === 'pm' ? hour + 12 : hour];
  return hours.map((each) =>
    [each, minute].map((n) => String(n).padStart(2, '0')).join(':'),
  );
}

/** Null if the sentence gives no deadline, one in the past, or two that differ. */
export function takeDeadline(
  sentence: Sentence,
  { now, timezone }: Moment,
  names = /(?!)/,
): string | null {
  const today = localDateOf(now, timezone);
  const soon = sentence
    .takeAll(SOON)
    .map(({ parts }) => countOf(parts) * (parts.minutes ? 1 : 60));
  const days = [
    ...sentence
      .takeAll(DAYS_AHEAD)
      .map(({ parts }) => Math.ceil(countOf(parts) * (parts.weeks ? 7 : 1)))
      .map((count) => [addDays(today, count)]),
    ...takeDays(sentence, today),
  ];
  const times = takeClockTimes(sentence, names);
  const part = agreed(takeDayParts(sentence));

  if (soon.length > 0 && times.length === 0) {
    const minutes = agreed(soon);
    const thisMinute = now - (now % MINUTE_MS);
    return minutes ? toIso(thisMinute + minutes * MINUTE_MS) : null;
  }
  if (days.length === 0 && times.length === 0 && !part) return null;

  const time = agreed(times);
  const isOneDay = agreed(days.map((dates) => dates[0])) !== null;
  if ((times.length > 0 && !time) || (days.length > 0 && !isOneDay))
    return null;

  const clock = time ? readings(time, part) : [part?.ends ?? END_OF_DAY];
  const candidates = (days[0] ?? [today, addDays(today, 1)]).flatMap((date) =>
    clock.map((each) => instantAt(date, each, timezone)),
  );
  return candidates.find((instant) => toMs(instant) > now) ?? null;
}
