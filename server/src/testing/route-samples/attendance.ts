import { DAY_MS, HOUR_MS, toIso } from '@shift-staff/core/shared/time';
import { randomUUID } from 'node:crypto';
import type { RouteSamples } from '../routes';

export default {
  'POST /shift-corrections': ({ now }) => ({
    body: {
      started_at: toIso(now - 400 * DAY_MS),
      ended_at: toIso(now - 400 * DAY_MS + HOUR_MS),
    },
  }),
  'POST /shift-corrections/{id}/withdraw': async ({
    owner,
    location,
    now,
  }) => ({
    params: await owner.post('/shift-corrections', {
      id: randomUUID(),
      location_id: location.id,
      user_id: owner.id,
      started_at: toIso(now - 2 * HOUR_MS),
      ended_at: toIso(now - HOUR_MS),
      reason: 'Stocktaking',
    }),
  }),
} satisfies RouteSamples;
