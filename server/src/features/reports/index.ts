import type { Feature } from '../../platform/feature';

export const reportsFeature: Feature = { routes: () => undefined };
