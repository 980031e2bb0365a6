import type { NoticesRoutes } from '@/routes/notices';
import { NoticesScreen } from '@/screens/notices';
import type { ScreenTable } from './table';

export const noticesScreens: ScreenTable<NoticesRoutes> = {
  Notices: { component: NoticesScreen, path: 'notices' },
};
