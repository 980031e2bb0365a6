import type { Feature } from '../../platform/feature';
import { closeForgottenShifts } from './auto-close';
import { seedShifts } from './demo';
import { attendanceRoutes } from './routes';

export const attendanceFeature: Feature = {
  routes: attendanceRoutes,
  jobs: [
    {
      name: 'close forgotten shifts',
      every: 'minute',
      run: closeForgottenShifts,
    },
  ],
  seedDemo: seedShifts,
};
