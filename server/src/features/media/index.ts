import type { Feature } from '../../platform/feature';
import { sweepUnusedUploads } from './sweep';
import { uploadRoute } from './upload-route';

/** Files are served by the tasks feature, which knows who may see a proof. */
export const mediaFeature: Feature = {
  routes: uploadRoute,
  jobs: [
    { name: 'sweep unused uploads', every: 'hour', run: sweepUnusedUploads },
  ],
};
