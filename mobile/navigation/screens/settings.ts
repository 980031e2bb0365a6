import type { SettingsRoutes } from '@/routes/settings';
import { SettingsScreen } from '@/screens/settings';
import type { ScreenTable } from './table';

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: { component: SettingsScreen, path: 'settings', role: 'anyone' },
};
