import type { FeatureRoutes } from '@/routes';
import { foodSafetyScreens } from './food-safety';
import { handbookScreens } from './handbook';
import { hoursScreens } from './hours';
import { noticesScreens } from './notices';
import { peopleScreens } from './people';
import { planningScreens } from './planning';
import { reportsScreens } from './reports';
import { settingsScreens } from './settings';
import { setupScreens } from './setup';
import { tasksScreens } from './tasks';
import type { ScreenTable } from './table';

export const SCREENS: ScreenTable<FeatureRoutes> = {
  ...setupScreens,
  ...tasksScreens,
  ...planningScreens,
  ...noticesScreens,
  ...hoursScreens,
  ...peopleScreens,
  ...reportsScreens,
  ...foodSafetyScreens,
  ...settingsScreens,
  ...handbookScreens,
};
