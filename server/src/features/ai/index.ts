import type { Feature } from '../../platform/feature';

export const aiFeature: Feature = { routes: () => undefined };
