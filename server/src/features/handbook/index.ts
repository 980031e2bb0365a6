import type { Feature } from '../../platform/feature';
import { seedHandbook } from './demo';
import { handbookRoutes } from './routes';

export const handbookFeature: Feature = {
  routes: handbookRoutes,
  seedDemo: seedHandbook,
};
