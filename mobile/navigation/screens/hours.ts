import type { HoursRoutes } from '@/routes/hours';
import type { ScreenTable } from './table';

export const hoursScreens: ScreenTable<HoursRoutes> = {};
