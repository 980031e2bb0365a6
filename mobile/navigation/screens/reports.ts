import type { ReportsRoutes } from '@/routes/reports';
import { ReportsScreen } from '@/screens/reports';
import type { ScreenTable } from './table';

export const reportsScreens: ScreenTable<ReportsRoutes> = {
  Reports: { component: ReportsScreen, path: 'reports', role: 'manager' },
};
