import type { Feature } from '../../platform/feature';
import { closeForgottenShifts } from './auto-close';
import { correctionRoutes } from './correction-routes';
import { seedShifts } from './demo';
import { seedCorrections } from './demo-corrections';
import { attendanceRoutes } from './routes';

export const attendanceFeature: Feature = {
  routes(api, services) {
    attendanceRoutes(api, services);
    correctionRoutes(api, services);
  },
  jobs: [
    {
      name: 'close forgotten shifts',
      every: 'minute',
      run: closeForgottenShifts,
    },
  ],
  async seedDemo(tx, cafe, services) {
    await seedShifts(tx, cafe, services);
    await seedCorrections(tx, cafe, services);
  },
};
