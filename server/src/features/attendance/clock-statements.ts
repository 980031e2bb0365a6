import type { Shift } from '@shift-staff/core/attendance/schemas';
import { statement } from '../../platform/database/query';
import { EVENT_CHANNEL } from '../../platform/live/events';

// Each stores the event, changes the shift and announces it in one round trip.
// $1 to $6 are the event's id, at, lat, lng, accuracy_m and distance_m; $7 is the announcement.

/** $8 is the membership, $9 the new shift and $10 the business. No row: just deactivated. */
export const openShift = statement(
  'open_shift',
  `with member as (
     select * from memberships where id = $8 and active for share
   ), event as (
     insert into clock_events (id, at, lat, lng, accuracy_m, distance_m, type, membership_id)
     select $1, $2, $3, $4, $5, $6, 'in', id from member
   ), shift as (
     insert into shifts (id, membership_id, user_id, location_id, business_id, state,
                         in_event_id, started_at, in_accuracy_m, in_distance_m)
     select $9, id, user_id, location_id, $10, 'open', $1, $2, $5, $6 from member
   )
   select pg_notify('${EVENT_CHANNEL}', $7) from member`,
);

/** $8 is the shift, $9 its start, $10 its minutes and $11 new flags. No row: it has changed. */
export const closeShift = statement<
  Pick<Shift, 'flags' | 'needs_review' | 'in_distance_m' | 'in_accuracy_m'>
>(
  'close_shift',
  `with shift as (
     update shifts
     set state = 'closed', out_event_id = $1, ended_at = $2, minutes = $10,
         out_accuracy_m = $5, out_distance_m = $6,
         flags = flags || $11::text[], needs_review = needs_review or $11 <> '{}'
     where id = $8 and state = 'open' and started_at = $9
     returning membership_id, flags, needs_review, in_distance_m, in_accuracy_m
   ), event as (
     insert into clock_events (id, at, lat, lng, accuracy_m, distance_m, type, membership_id)
     select $1, $2, $3, $4, $5, $6, 'out', membership_id from shift
   )
   select flags, needs_review, in_distance_m, in_accuracy_m, pg_notify('${EVENT_CHANNEL}', $7)
   from shift`,
);
