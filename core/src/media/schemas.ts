import { z } from 'zod';
import { id, locationQuery, text } from '../shared/schemas';
import { MEDIA_KINDS } from './limits';

/** Opaque to clients, and safe in a URL path. */
export const mediaKey = text(200);

export const uploadQuery = locationQuery.extend({
  kind: z.enum(MEDIA_KINDS),
  id: id.optional(),
});
export type UploadQuery = z.infer<typeof uploadQuery>;

export const uploaded = z.object({ key: z.string() });
export type Uploaded = z.infer<typeof uploaded>;

export const mediaParams = z.object({ key: mediaKey });

export const mediaQuery = z.object({
  size: z.enum(['full', 'thumb']).default('full'),
});
export type MediaSize = z.infer<typeof mediaQuery>['size'];
