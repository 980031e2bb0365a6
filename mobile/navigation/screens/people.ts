import type { PeopleRoutes } from '@/routes/people';
import type { ScreenTable } from './table';

export const peopleScreens: ScreenTable<PeopleRoutes> = {};
