import type { SetupRoutes } from '@/routes/setup';
import { JoinScreen } from '@/screens/join';
import { LocationSettingsScreen } from '@/screens/location-settings';
import { NewBusinessScreen } from '@/screens/new-business';
import { NewLocationScreen } from '@/screens/new-location';
import type { ScreenTable } from './table';

export const setupScreens: ScreenTable<SetupRoutes> = {
  Join: { component: JoinScreen, path: 'join', role: 'anyone' },
  NewBusiness: {
    component: NewBusinessScreen,
    path: 'business/new',
    role: 'anyone',
  },
  NewLocation: {
    component: NewLocationScreen,
    path: 'location/new',
    role: 'owner',
  },
  LocationSettings: {
    component: LocationSettingsScreen,
    path: 'location/settings',
    role: 'manager',
  },
};
