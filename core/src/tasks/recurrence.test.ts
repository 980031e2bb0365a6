import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  localDateOf,
  toIso,
  toMs,
} from '../shared/time';
import {
  isCompleteSchedule,
  nextDueAt,
  occurrencesBetween,
  occurrencesOwed,
  type Schedule,
} from './recurrence';

const VILNIUS = 'Europe/Vilnius';
const daily = (due_time: string): Schedule => ({
  rule: 'daily',
  weekdays: null,
  day_of_month: null,
  due_time,
});
const monthly = (day_of_month: number): Schedule => ({
  ...daily('09:00'),
  rule: 'monthly',
  day_of_month,
});
const datesOf = (found: { date: string }[]) => found.map(({ date }) => date);

const zones = fc.constantFrom(
  VILNIUS,
  'America/Santiago',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'Pacific/Pago_Pago',
);
const instants = fc.integer({
  min: toMs('2027-01-01T00:00Z'),
  max: toMs('2033-01-01T00:00Z'),
});
const schedules: fc.Arbitrary<Schedule> = fc.record({
  rule: fc.constantFrom('daily', 'weekly', 'monthly'),
  weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  day_of_month: fc.integer({ min: 1, max: 31 }),
  due_time: fc.constantFrom('00:00', '00:30', '03:30', '12:00', '23:59'),
});

describe('the days of a schedule', () => {
  it('puts day 31 on the last day of shorter months', () => {
    expect(
      datesOf(
        occurrencesBetween(monthly(31), VILNIUS, '2027-01-01', '2027-04-30'),
      ),
    ).toEqual(['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']);
    expect(
      datesOf(
        occurrencesBetween(monthly(30), VILNIUS, '2028-02-01', '2028-03-31'),
      ),
    ).toEqual(['2028-02-29', '2028-03-30']);
  });

  it('falls once in every month, whichever day is chosen', () => {
    for (let day = 1; day <= 31; day++) {
      const months = datesOf(
        occurrencesBetween(monthly(day), 'UTC', '2027-01-01', '2028-12-31'),
      ).map((date) => date.slice(0, 7));
      expect([months.length, new Set(months).size]).toEqual([24, 24]);
    }
  });

  it('counts Monday as 1 and Sunday as 7', () => {
    const weekly: Schedule = {
      ...daily('09:00'),
      rule: 'weekly',
      weekdays: [1, 7],
    };
    expect(
      datesOf(occurrencesBetween(weekly, VILNIUS, '2027-02-08', '2027-02-15')),
    ).toEqual(['2027-02-08', '2027-02-14', '2027-02-15']);
  });

  it.each([
    ['09:00', '2027-03-27', '2027-03-27T07:00:00.000Z'],
    ['09:00', '2027-03-28', '2027-03-28T06:00:00.000Z'],
    ['03:30', '2027-03-28', '2027-03-28T01:30:00.000Z'],
    ['03:30', '2027-10-31', '2027-10-31T00:30:00.000Z'],
  ])('makes one task at %s on %s, due %s', (time, date, due_at) => {
    expect(occurrencesBetween(daily(time), VILNIUS, date, date)).toEqual([
      { date, due_at },
    ]);
  });

  it('needs the days that its rule refers to', () => {
    const bare = daily('09:00');
    expect(
      [
        bare,
        monthly(1),
        { ...bare, rule: 'monthly' },
        { ...bare, rule: 'weekly' },
        { ...bare, rule: 'weekly', weekdays: [] },
      ].map((schedule) => isCompleteSchedule(schedule as Schedule)),
    ).toEqual([true, true, false, false, false]);
  });
});

describe('the tasks owed', () => {
  const owed = (changed_at: string, made_through: string, now: string) =>
    datesOf(
      occurrencesOwed(
        { ...daily('09:00'), changed_at, made_through },
        VILNIUS,
        now,
      ),
    );

  it("include a new template's task for today only if its time is ahead", () => {
    const [early, late] = ['2027-02-08T06:59Z', '2027-02-08T07:01Z'];
    expect(owed(early, '2027-02-07', early)).toEqual(['2027-02-08']);
    expect(owed(late, '2027-02-07', late)).toEqual([]);
  });

  it('start at local midnight', () => {
    const made = ['2027-01-01T00:00Z', '2027-02-07'] as const;
    expect(owed(...made, '2027-02-07T21:59:59Z')).toEqual([]);
    expect(owed(...made, '2027-02-07T22:00:00Z')).toEqual(['2027-02-08']);
  });

  it('reach back seven days at most', () => {
    const dates = owed('2027-01-01T00:00Z', '2027-01-01', '2027-02-08T12:00Z');
    expect([dates[0], dates.length]).toEqual(['2027-02-01', 8]);
  });

  it('come out the same however often or seldom the job runs', () => {
    const gaps = fc.array(fc.integer({ min: 0, max: 7 * DAY_MS - HOUR_MS }), {
      maxLength: 12,
    });
    fc.assert(
      fc.property(schedules, zones, instants, gaps, (rule, zone, start, by) => {
        const made: string[] = [];
        let made_through = addDays(localDateOf(start, zone), -1);
        let now = start;
        for (const gap of [0, ...by]) {
          now += gap;
          const template = { ...rule, changed_at: toIso(start), made_through };
          made.push(...datesOf(occurrencesOwed(template, zone, now)));
          made_through = localDateOf(now, zone);
        }
        const from = addDays(localDateOf(start, zone), -1);
        const all = occurrencesBetween(rule, zone, from, made_through);
        expect(made).toEqual(
          datesOf(all.filter(({ due_at }) => toMs(due_at) > start)),
        );
      }),
    );
  });
});

it('always knows the next deadline, and skips none', () => {
  fc.assert(
    fc.property(schedules, zones, instants, (schedule, zone, now) => {
      const today = localDateOf(now, zone);
      const ahead = occurrencesBetween(
        schedule,
        zone,
        today,
        addDays(today, 70),
      ).filter(({ due_at }) => toMs(due_at) > now);
      expect(nextDueAt(schedule, zone, now)).toBe(ahead[0]!.due_at);
    }),
  );
});
