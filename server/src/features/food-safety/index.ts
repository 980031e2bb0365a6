import type { Feature } from '../../platform/feature';

export const foodSafetyFeature: Feature = { routes: () => undefined };
