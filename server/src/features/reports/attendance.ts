import type { Shift } from '@shift-staff/core/attendance/schemas';
import { compareNames } from '@shift-staff/core/shared/order';
import { sql, type SQL } from 'drizzle-orm';
import { rows } from '../../platform/database/query';
import { shifts } from '../../platform/database/tables/attendance';
import { listed, localStamp, withDecimalMark } from './cells';
import { inPages } from './pages';
import type { Report, Row, Scope, Site, Summary } from './report';

interface AppliedCorrection {
  reason: string;
  by: string;
  before_started_at: string | null;
  before_ended_at: string | null;
}

interface ShiftRecord extends Pick<
  Shift,
  'id' | 'user_id' | 'display_name' | 'minutes' | 'state' | 'flags'
> {
  started_ms: number;
  ended_ms: number | null;
  needs_review: boolean;
  corrections: AppliedCorrection[] | null;
}

interface Total {
  person: string;
  shifts: number;
  minutes: number;
  open: number;
  auto_closed: number;
}

function selectShifts(where: SQL, order: SQL): SQL {
  return sql`
    select shifts.id, user_id, display_name, minutes, state, flags, needs_review,
      date_part('epoch', started_at) * 1000 as started_ms,
      date_part('epoch', ended_at) * 1000 as ended_ms,
      case when flags <> '{}' or state = 'void' then (
        select json_agg(json_build_object(
          'reason', reason, 'by', decider.display_name,
          'before_started_at', before_started_at, 'before_ended_at', before_ended_at
        ) order by position)
        from shift_corrections applied join users decider on decider.id = decided_by
        where shift_id = shifts.id and applied.state = 'applied' and kind <> 'confirm'
      ) end as corrections
    from shifts
      join users on users.id = user_id
    where ${where} order by ${order}`;
}

function correctionText(
  { words }: Scope,
  site: Site,
  correction: AppliedCorrection,
): string {
  const {
    reason,
    by,
    before_started_at: start,
    before_ended_at: end,
  } = correction;
  const before =
    start &&
    `${words.was} ${localStamp(start, site)} – ${end ? localStamp(end, site) : '?'}`;
  return `${reason} (${listed([by, before])})`;
}

function shiftRow(scope: Scope, site: Site, shift: ShiftRecord): Row {
  const { words } = scope;
  const started_at = localStamp(shift.started_ms, site);
  return {
    date: started_at.slice(0, 10),
    person: shift.display_name,
    person_id: shift.user_id,
    started_at,
    ended_at: shift.ended_ms && localStamp(shift.ended_ms, site),
    minutes: shift.minutes,
    state: words.shiftStates[shift.state],
    flags: listed([
      ...shift.flags.map((flag) => words.shiftFlags[flag]),
      shift.needs_review && words.needsReview,
    ]),
    corrections: shift.corrections
      ?.map((each) => correctionText(scope, site, each))
      .join('\n'),
    look: shift.needs_review ? 'attention' : undefined,
  };
}

const noTotal = (person: string): Total => ({
  person,
  shifts: 0,
  minutes: 0,
  open: 0,
  auto_closed: 0,
});

function addShift(total: Total, { state, minutes }: ShiftRecord): void {
  total.minutes += minutes ?? 0;
  if (state === 'closed') total.shifts += 1;
  else if (state !== 'void') total[state] += 1;
}

function totalsSummary(
  { words, lang }: Scope,
  people: Total[],
  all: Total,
): Summary {
  const totalRow = ({
    person,
    shifts,
    minutes,
    open,
    auto_closed,
  }: Total): Row => ({
    person,
    shifts,
    minutes,
    duration: words.duration(Math.floor(minutes / 60), minutes % 60),
    hours: withDecimalMark((minutes / 60).toFixed(2), lang),
    uncounted: open + auto_closed || null,
  });
  const sorted = people.sort((one, other) =>
    compareNames(one.person, other.person),
  );
  return {
    title: words.totals,
    columns: [
      { field: 'person', width: 32 },
      { field: 'shifts', width: 12, numeric: true },
      { field: 'minutes', width: 12, numeric: true },
      { field: 'duration', width: 19, numeric: true },
      { field: 'hours', width: 12, numeric: true },
      { field: 'uncounted', width: 13, numeric: true },
    ],
    rows:
      people.length > 0
        ? [...sorted.map(totalRow), { ...totalRow(all), look: 'total' }]
        : [],
    note:
      all.open + all.auto_closed > 0
        ? words.uncounted(all.open, all.auto_closed)
        : undefined,
  };
}

export function attendanceReport(scope: Scope): Report {
  const people = new Map<string, Total>();
  const all = noTotal(scope.words.total);

  async function* pages(site: Site): AsyncGenerator<Row[]> {
    for await (const page of inPages(scope, site, {
      table: shifts,
      time: shifts.started_at,
      pageSize: 500,
      read: (where, order) =>
        rows<ShiftRecord>(scope.db, selectShifts(where, order)),
    })) {
      for (const shift of page) {
        const own = people.get(shift.user_id) ?? noTotal(shift.display_name);
        people.set(shift.user_id, own);
        addShift(own, shift);
        addShift(all, shift);
      }
      yield page.map((shift) => shiftRow(scope, site, shift));
    }
  }

  return {
    fields: [
      'date',
      'person',
      'started_at',
      'ended_at',
      'minutes',
      'state',
      'flags',
      'corrections',
      'person_id',
    ],
    sections: [
      {
        title: scope.words.shifts,
        columns: [
          { field: 'person', width: 23 },
          { field: 'started_at', width: 17 },
          { field: 'ended_at', width: 17 },
          { field: 'minutes', width: 10, numeric: true },
          { field: 'state', width: 33, under: ['flags', 'corrections'] },
        ],
        pages,
      },
    ],
    summaries: () => [totalsSummary(scope, [...people.values()], all)],
  };
}
