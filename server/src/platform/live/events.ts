import type { LiveEvent } from '@shift-staff/core/shared/live';
import type { Role } from '@shift-staff/core/team/roles';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database';

export const EVENT_CHANNEL = 'live_events';

// A notification holds under 8000 bytes.
const USERS_PER_NOTIFICATION = 150;

/** An event reaches members with at least `role`, and the members in `user_ids`. */
export interface Announcement extends LiveEvent {
  role?: Role;
  user_ids?: string[];
}

/** For a statement that calls `pg_notify` itself, to save a round trip. */
export function eventPayload(...announcements: Announcement[]): string {
  return JSON.stringify(announcements);
}

function inParts(announcement: Announcement): Announcement[] {
  const { user_ids = [], type, location_id, id } = announcement;
  if (user_ids.length <= USERS_PER_NOTIFICATION) return [announcement];
  return [
    { ...announcement, user_ids: user_ids.slice(0, USERS_PER_NOTIFICATION) },
    ...inParts({
      type,
      location_id,
      id,
      user_ids: user_ids.slice(USERS_PER_NOTIFICATION),
    }),
  ];
}

/** Call it inside the writing transaction: the events go out if and when that commits. */
export async function publish(
  db: Db,
  announcements: Announcement | Announcement[],
): Promise<void> {
  const payloads = [announcements]
    .flat()
    .flatMap(inParts)
    .map((part) => eventPayload(part));
  if (payloads.length === 0) return;
  await db.execute(
    sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${sql.param(payloads)}::text[]) payload`,
  );
}
