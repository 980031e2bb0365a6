import type { ReportsRoutes } from '@/routes/reports';
import type { ScreenTable } from './table';

export const reportsScreens: ScreenTable<ReportsRoutes> = {};
