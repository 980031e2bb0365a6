import type { PeriodUnit } from '@shift-staff/core/attendance/periods';

export type HoursRoutes = {
  MyHours: undefined;
  PersonHours: {
    user: string;
    name: string;
    unit?: PeriodUnit;
    date?: string;
    /** Whether to count the manager's other locations too. */
    span?: 'all';
  };
  Shift: { id: string };
  ShiftRequest: { id: string };
  /** Corrects a `shift`, replaces a waiting `request`, or adds a missed shift for `user` or oneself. */
  CorrectShift:
    | {
        shift?: string;
        request?: string;
        user?: string;
        /** What the person has come to give: the start of a shift under way, or its end. */
        asks?: 'start' | 'end';
        /** A clock attempt's failure, offered as the reason. */
        why?: string;
      }
    | undefined;
  ReviewShifts: undefined;
};
