import type { ShiftFlag } from '@shift-staff/core/attendance/schemas';
import { AUTO_CLOSE_MS } from '@shift-staff/core/attendance/shift-time';
import { toIso } from '@shift-staff/core/shared/time';
import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database/database';
import { statement } from '../../platform/database/query';
import {
  shiftCorrections,
  shifts,
} from '../../platform/database/tables/attendance';
import type { Services } from '../../platform/feature';
import { publish } from '../../platform/live/events';
import { shiftAnnouncements } from './shift-events';
import { noticeFlag } from './shift-notices';

/** The real end is unknown, so the shift has no minutes until someone corrects it. */
async function closeUnfinished(
  tx: Db,
  which: SQL,
  flag: ShiftFlag,
  now: number,
): Promise<void> {
  const closed = await tx
    .update(shifts)
    .set({
      state: 'auto_closed',
      flags: sql`array_append(${shifts.flags}, ${flag})`,
      needs_review: true,
    })
    .where(and(eq(shifts.state, 'open'), which))
    .returning();
  await publish(
    tx,
    closed.flatMap((shift) => shiftAnnouncements('shift.closed', shift)),
  );
  for (const shift of closed) await noticeFlag(tx, shift, flag, now);
}

const anyForgotten = statement(
  'any_forgotten_shift',
  `select from shifts where state = 'open' and started_at < $1 limit 1`,
);

/** Runs before shifts are read as well as on a timer, so no answer depends on the timer. */
export async function closeForgottenShifts({
  db,
  clock,
}: Services): Promise<void> {
  const cutoff = toIso(clock.now() - AUTO_CLOSE_MS);
  if ((await anyForgotten(db, [cutoff])).length === 0) return;
  await db.transaction((tx) =>
    closeUnfinished(
      tx,
      lt(shifts.started_at, cutoff),
      'auto_closed',
      clock.now(),
    ),
  );
}

export async function closeShiftsOfDeactivated(
  tx: Db,
  membershipIds: string[],
  now: number,
): Promise<void> {
  await closeUnfinished(
    tx,
    inArray(shifts.membership_id, membershipIds),
    'deactivated',
    now,
  );
}

/** An open shift whose person has said when it ended, and waits for a manager to agree. */
export const isSaidToBeOver = sql`(${shifts.state} = 'open' and exists (
  select from ${shiftCorrections} request
  where request.shift_id = ${shifts.id} and request.state = 'pending'
    and (request.ended_at is not null or request.kind = 'void')
))`;

export function closeWithoutEnd(
  { db, clock }: Services,
  shiftId: string,
): Promise<void> {
  return db.transaction((tx) =>
    closeUnfinished(tx, eq(shifts.id, shiftId), 'auto_closed', clock.now()),
  );
}
