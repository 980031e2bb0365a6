import type { NoticesRoutes } from '@/routes/notices';
import type { ScreenTable } from './table';

export const noticesScreens: ScreenTable<NoticesRoutes> = {};
