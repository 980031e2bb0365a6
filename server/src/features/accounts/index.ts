import type { Feature } from '../../platform/feature';
import { profileRoutes } from './profile-routes';
import { issuerTrouble } from './providers';
import { forgetExpired } from './sessions';
import { signInRoutes } from './sign-in-routes';

export const accountsFeature: Feature = {
  async routes(api, services) {
    await signInRoutes(api, services);
    profileRoutes(api, services);
  },
  startNotes: ({ settings }) => issuerTrouble(settings),
  jobs: [
    { name: 'forget expired sessions', every: 'hour', run: forgetExpired },
  ],
};
