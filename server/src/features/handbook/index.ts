import type { Feature } from '../../platform/feature';

export const handbookFeature: Feature = { routes: () => undefined };
