import type { HandbookRoutes } from '@/routes/handbook';
import { planningScreens } from './planning';
import type { ScreenTable } from './table';

export const handbookScreens: ScreenTable<HandbookRoutes> = {
  ...planningScreens,
};
