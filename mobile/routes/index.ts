import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FoodSafetyRoutes } from './food-safety';
import type { HandbookRoutes } from './handbook';
import type { HoursRoutes } from './hours';
import type { NoticesRoutes } from './notices';
import type { PeopleRoutes } from './people';
import type { PlanningRoutes } from './planning';
import type { ReportsRoutes } from './reports';
import type { SettingsRoutes } from './settings';
import type { SetupRoutes } from './setup';
import type { TasksRoutes, TasksTabParams } from './tasks';

export type TabRoutes = {
  Home: undefined;
  Tasks: TasksTabParams;
  Handbook: undefined;
  Team: undefined;
  More: undefined;
};

export type FeatureRoutes = SetupRoutes &
  TasksRoutes &
  PlanningRoutes &
  NoticesRoutes &
  HoursRoutes &
  PeopleRoutes &
  ReportsRoutes &
  FoodSafetyRoutes &
  SettingsRoutes &
  HandbookRoutes;

/** Every screen's name and parameters. */
export type Routes = FeatureRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
