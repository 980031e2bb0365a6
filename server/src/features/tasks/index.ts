import type { Feature } from '../../platform/feature';

export const tasksFeature: Feature = { routes: () => undefined };
