import type { Announcement } from '../../platform/live/events';

interface ChangedShift {
  id: string;
  location_id: string;
  user_id: string;
}

/** Only managers and the person hear of a shift; owners also recount their sites. */
export function shiftAnnouncements(
  type: 'shift.opened' | 'shift.closed' | 'shift.updated',
  { id, location_id, user_id }: ChangedShift,
): Announcement[] {
  return [
    { type, location_id, id, role: 'manager', user_ids: [user_id] },
    { type: 'overview.updated', location_id, id, role: 'owner' },
  ];
}
