import { withErrorTable } from '../errors';
import { account } from './account';
import { ask } from './ask';
import { clock } from './clock';
import { common } from './common';
import { foodSafety } from './food-safety';
import { handbook } from './handbook';
import { hours } from './hours';
import { notices } from './notices';
import { outbox } from './outbox';
import { people } from './people';
import { planning } from './planning';
import { reports } from './reports';
import { settings } from './settings';
import { setup } from './setup';
import { tasks } from './tasks';
import { team } from './team';
import { voice } from './voice';

export const en = withErrorTable({
  common,
  account,
  setup,
  clock,
  team,
  tasks,
  planning,
  outbox,
  notices,
  hours,
  people,
  reports,
  foodSafety,
  settings,
  handbook,
  ask,
  voice,
});
