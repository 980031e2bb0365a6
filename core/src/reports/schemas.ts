import { z } from 'zod';
import { id, language, localDate } from '../shared/schemas';
import { LOCATIONS_MAX } from '../team/site';
import { REPORT_TYPES } from './choices';

export const reportRequest = z.object({
  type: z.enum(REPORT_TYPES),
  /** Both days are included, each location counting them in its own zone. */
  from: localDate,
  to: localDate,
  location_ids: z.array(id).min(1).max(LOCATIONS_MAX),
  format: z.enum(['csv', 'html']),
  /** The caller's interface language unless given. */
  lang: language.optional(),
});
export type ReportRequest = z.infer<typeof reportRequest>;
