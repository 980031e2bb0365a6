import type { HandbookRoutes } from '@/routes/handbook';
import type { ScreenTable } from './table';

export const handbookScreens: ScreenTable<HandbookRoutes> = {};
