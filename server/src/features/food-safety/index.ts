import type { Feature } from '../../platform/feature';
import { seedFoodSafety } from './demo';
import { foodSafetyRoutes } from './routes';

export const foodSafetyFeature: Feature = {
  routes: foodSafetyRoutes,
  seedDemo: seedFoodSafety,
};
