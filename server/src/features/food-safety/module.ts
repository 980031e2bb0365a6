import { hasFoodSafety } from '@shift-staff/core/food-safety/module';
import type { Location } from '@shift-staff/core/team/schemas';
import type { Db } from '../../platform/database/database';
import { publish } from '../../platform/live/events';
import { Refusal } from '../../platform/refusal';

/** Only writes need the module: what was recorded stays readable. */
export function requireModule(location: Location): void {
  if (!hasFoodSafety(location)) throw new Refusal('module_off');
}

export function announceChange(
  tx: Db,
  { id, location_id }: { id: string; location_id: string },
): Promise<void> {
  return publish(tx, {
    type: 'food_safety.updated',
    location_id,
    id,
    role: 'staff',
  });
}
