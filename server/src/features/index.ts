import type { Db } from '../platform/database/database';
import type { Feature, Services } from '../platform/feature';
import { accountsFeature } from './accounts';
import { seedCafe } from './accounts/demo-cafe';
import { aiFeature } from './ai';
import { attendanceFeature } from './attendance';
import { foodSafetyFeature } from './food-safety';
import { handbookFeature } from './handbook';
import { mediaFeature } from './media';
import { noticesFeature } from './notices';
import { reportsFeature } from './reports';
import { tasksFeature } from './tasks';
import { teamFeature } from './team';

/** A feature imports only from those before it. */
export const FEATURES: Feature[] = [
  noticesFeature,
  attendanceFeature,
  teamFeature,
  accountsFeature,
  mediaFeature,
  tasksFeature,
  foodSafetyFeature,
  handbookFeature,
  aiFeature,
  reportsFeature,
];

export async function seedDemo(tx: Db, services: Services): Promise<void> {
  const cafe = await seedCafe(tx, services.clock.now());
  for (const feature of FEATURES) await feature.seedDemo?.(tx, cafe, services);
}
