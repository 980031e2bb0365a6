import type { Feature } from '../../platform/feature';
import { businessRoutes } from './business-routes';
import { memberRoutes } from './member-routes';

export const teamFeature: Feature = {
  routes(api, services) {
    businessRoutes(api, services);
    memberRoutes(api, services);
  },
};
