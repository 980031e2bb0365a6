import type { Database } from '../../platform/database/database';
import { statement } from '../../platform/database/query';

// After a longer gap the clock-in may begin the second half of a split shift.
const attach = statement(
  'attach_start_requests',
  `update shift_corrections
   set kind = 'change', shift_id = resumed.id, before_started_at = resumed.started_at
   from (
     select request.id as request_id, shift.* from shift_corrections request, lateral (
       select id, started_at, in_event_id from shifts
       where user_id = request.user_id and location_id = request.location_id and state <> 'void'
         and started_at between request.started_at and request.requested_at + interval '2 hours'
       order by started_at limit 1
     ) shift
     where request.state = 'pending' and request.kind = 'add' and request.ended_at is null
   ) resumed
   where shift_corrections.id = request_id and state = 'pending' and in_event_id is not null`,
);

/**
 * Someone asks for a start because they cannot clock in, and soon afterwards a tap works. Their
 * request is then about that shift's start: as a shift of its own it could only overlap.
 * Runs before requests are read or decided, so that a clock-in stays one statement.
 */
export async function attachStartRequests(db: Database): Promise<void> {
  await attach(db, []);
}
