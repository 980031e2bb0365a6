import type { SetupRoutes } from '@/routes/setup';
import type { ScreenTable } from './table';

export const setupScreens: ScreenTable<SetupRoutes> = {};
