import type { Feature } from '../../platform/feature';

export const mediaFeature: Feature = { routes: () => undefined };
