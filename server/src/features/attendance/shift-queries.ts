import type {
  PersonTotal,
  Shift,
  ShiftQuery,
  ShiftState,
  WorkingCount,
} from '@shift-staff/core/attendance/schemas';
import { id, instantInput, type Page } from '@shift-staff/core/shared/schemas';
import { compareNames } from '@shift-staff/core/shared/order';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Db } from '../../platform/database/database';
import { users } from '../../platform/database/tables/accounts';
import { clockEvents, shifts } from '../../platform/database/tables/attendance';
import { locations } from '../../platform/database/tables/team';
import { readCursor, toPage } from '../../platform/paging';
import type { Scope } from './scope';

const inEvent = alias(clockEvents, 'in_event');
const outEvent = alias(clockEvents, 'out_event');
const shiftKey = z.tuple([instantInput, id]);

/** Newest first. */
export function findShifts(
  db: Db,
  where: SQL | undefined,
  limit: number,
): Promise<Shift[]> {
  return db
    .select({
      ...getTableColumns(shifts),
      display_name: users.display_name,
      in_distance_m: inEvent.distance_m,
      in_accuracy_m: inEvent.accuracy_m,
      out_distance_m: outEvent.distance_m,
      out_accuracy_m: outEvent.accuracy_m,
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.user_id))
    .leftJoin(inEvent, eq(inEvent.id, shifts.in_event_id))
    .leftJoin(outEvent, eq(outEvent.id, shifts.out_event_id))
    .where(where)
    .orderBy(desc(shifts.started_at), desc(shifts.id))
    .limit(limit);
}

export async function listShifts(
  db: Db,
  scope: Scope,
  { state, needs_review, cursor, limit }: ShiftQuery,
): Promise<Page<Shift>> {
  const after = readCursor(cursor, shiftKey);
  const where = and(
    scope(shifts),
    state && eq(shifts.state, state),
    needs_review === undefined
      ? undefined
      : eq(shifts.needs_review, needs_review),
    after &&
      sql`(${shifts.started_at}, ${shifts.id}) < (${after[0]}, ${after[1]})`,
  );
  const found = await findShifts(db, where, limit + 1);
  return toPage(found, limit, (last) => [last.started_at, last.id]);
}

const countOf = (state: ShiftState): SQL<number> =>
  sql`count(*) filter (where ${shifts.state} = ${state})`;

/** Everyone with a shift in the scope, deactivated people too, by name. */
export async function totalsByPerson(
  db: Db,
  scope: Scope,
): Promise<PersonTotal[]> {
  const sums = db
    .select({
      user_id: shifts.user_id,
      minutes: sql<number>`coalesce(sum(${shifts.minutes}), 0)`.as('minutes'),
      shifts: countOf('closed').as('shifts'),
      open: countOf('open').as('open'),
      unfinished: countOf('auto_closed').as('unfinished'),
      needs_review:
        sql<number>`count(*) filter (where ${shifts.needs_review})`.as(
          'needs_review',
        ),
    })
    .from(shifts)
    .where(scope(shifts))
    .groupBy(shifts.user_id)
    .as('sums');
  const totals = await db
    .select({ ...sums._.selectedFields, display_name: users.display_name })
    .from(sums)
    .innerJoin(users, eq(users.id, sums.user_id));
  return totals.sort((one, other) =>
    compareNames(one.display_name, other.display_name),
  );
}

const BUSINESSES_MAX = 100;

export function openShiftsOf(db: Db, userId: string): Promise<Shift[]> {
  return findShifts(
    db,
    and(eq(shifts.user_id, userId), eq(shifts.state, 'open')),
    BUSINESSES_MAX,
  );
}

export function countWorking(
  db: Db,
  businessId: string,
): Promise<WorkingCount[]> {
  return db
    .select({
      location_id: locations.id,
      name: locations.name,
      working: count(shifts.id),
    })
    .from(locations)
    .leftJoin(
      shifts,
      and(eq(shifts.location_id, locations.id), eq(shifts.state, 'open')),
    )
    .where(eq(locations.business_id, businessId))
    .groupBy(locations.id)
    .orderBy(locations.name);
}
