import { HOUR_MS, toMs, type Instant } from '../shared/time';
import { isAtLeast, type Role } from '../team/roles';
import type { Correction } from './correction-schemas';
import type { Shift } from './schemas';
import { minutesBetween } from './shift-time';

/** Room for a double duty, while a mistyped date is still caught. */
const CORRECTED_SHIFT_MAX_HOURS = 48;

export type Span = Pick<Shift, 'started_at' | 'ended_at'>;

/** Everyone's hours but an owner's need a second person. */
export function mayDecide(
  decider: { role: Role; user_id: string },
  subjectId: string,
): boolean {
  return isAtLeast(
    decider.role,
    decider.user_id === subjectId ? 'owner' : 'manager',
  );
}

export function isSameMinute(
  one: Instant | null,
  other: Instant | null,
): boolean {
  return one === null || other === null
    ? one === other
    : minutesBetween(one, other) === 0;
}

export function isSameSpan(one: Span, other: Span): boolean {
  return (
    isSameMinute(one.started_at, other.started_at) &&
    isSameMinute(one.ended_at, other.ended_at)
  );
}

/** A time that is left out, or given again to the minute, keeps its recorded instant. */
export function withTimes(
  span: Span,
  { started_at, ended_at }: { [End in keyof Span]?: string | null },
): Span {
  return {
    started_at:
      started_at && !isSameMinute(started_at, span.started_at)
        ? started_at
        : span.started_at,
    ended_at:
      ended_at && !isSameMinute(ended_at, span.ended_at)
        ? ended_at
        : span.ended_at,
  };
}

export type SpanProblem = 'future_time' | 'end_before_start' | 'shift_too_long';

export function spanProblem(
  { started_at, ended_at }: Span,
  now: number,
): SpanProblem | null {
  if (toMs(started_at) > now) return 'future_time';
  if (ended_at === null) return null;
  if (minutesBetween(started_at, ended_at) <= 0) return 'end_before_start';
  if (toMs(ended_at) > now) return 'future_time';
  return toMs(ended_at) - toMs(started_at) > CORRECTED_SHIFT_MAX_HOURS * HOUR_MS
    ? 'shift_too_long'
    : null;
}

type Request = Span &
  Pick<Correction, 'kind' | 'before_started_at' | 'before_ended_at'>;

/**
 * What a waiting request would make of its shift as that is now. Times that the request left
 * alone follow the shift. Null if the request is stale: a time that it is about has changed.
 */
export function outcomeOf(
  request: Request,
  shift: Span & Pick<Shift, 'state'>,
): Span | null {
  if (shift.state === 'void') return null;
  const outcome = { started_at: shift.started_at, ended_at: shift.ended_at };
  for (const end of ['started_at', 'ended_at'] as const) {
    const before = request[`before_${end}`];
    if (request.kind === 'change' && request[end] === before) continue;
    if (shift[end] !== before) return null;
    Object.assign(outcome, { [end]: request[end] });
  }
  return outcome;
}

/** Whether the request says that its open shift is over, so that the next one may begin. */
export function endsShift(
  request: Pick<Correction, 'kind' | 'shift_id' | 'ended_at'>,
  shiftId: string,
): boolean {
  return (
    request.shift_id === shiftId &&
    (request.ended_at !== null || request.kind === 'void')
  );
}

/** A request from someone who could not clock in, and has not said when they finished. */
export function lacksEnd({
  kind,
  ended_at,
}: Pick<Correction, 'kind' | 'ended_at'>): boolean {
  return kind === 'add' && ended_at === null;
}

/** The shift with the times that a request sets out to change, stale or not. */
export function asRequested(request: Request, shift: Span): Span {
  return withTimes(shift, {
    started_at:
      request.started_at === request.before_started_at
        ? null
        : request.started_at,
    ended_at:
      request.ended_at === request.before_ended_at ? null : request.ended_at,
  });
}
