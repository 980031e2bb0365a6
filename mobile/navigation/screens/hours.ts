import type { HoursRoutes } from '@/routes/hours';
import { CorrectShiftScreen } from '@/screens/hours/correct-shift';
import { MyHoursScreen, PersonHoursScreen } from '@/screens/hours/person-hours';
import { ReviewShiftsScreen } from '@/screens/hours/review-shifts';
import { ShiftScreen } from '@/screens/hours/shift';
import { ShiftRequestScreen } from '@/screens/hours/shift-request';
import type { ScreenTable } from './table';

export const hoursScreens: ScreenTable<HoursRoutes> = {
  MyHours: { component: MyHoursScreen, path: 'hours' },
  PersonHours: {
    component: PersonHoursScreen,
    path: 'people/:user/hours',
    role: 'manager',
  },
  Shift: { component: ShiftScreen, path: 'shifts/:id' },
  ShiftRequest: { component: ShiftRequestScreen, path: 'requests/:id' },
  CorrectShift: { component: CorrectShiftScreen, path: 'correction' },
  ReviewShifts: {
    component: ReviewShiftsScreen,
    path: 'review',
    role: 'manager',
  },
};
