import { accountRefusals } from './accounts/refusals';
import { aiRefusals } from './ai/refusals';
import { attendanceRefusals } from './attendance/refusals';
import { foodSafetyRefusals } from './food-safety/refusals';
import { handbookRefusals } from './handbook/refusals';
import { mediaRefusals } from './media/refusals';
import { reportRefusals } from './reports/refusals';
import { sharedRefusals } from './shared/refusals';
import { taskRefusals } from './tasks/refusals';
import { teamRefusals } from './team/refusals';

/** Every error code of the API. The app translates by code. */
export const REFUSALS = {
  ...sharedRefusals,
  ...accountRefusals,
  ...teamRefusals,
  ...attendanceRefusals,
  ...taskRefusals,
  ...mediaRefusals,
  ...foodSafetyRefusals,
  ...handbookRefusals,
  ...aiRefusals,
  ...reportRefusals,
} as const;

export type RefusalCode = keyof typeof REFUSALS;
