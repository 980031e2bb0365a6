import type { PlanningRoutes } from '@/routes/planning';
import { ChecklistFormScreen } from '@/screens/planning/checklist-form';
import { ChecklistsScreen } from '@/screens/planning/checklists';
import { TaskFormScreen } from '@/screens/planning/task-form';
import type { ScreenTable } from './table';

export const planningScreens: ScreenTable<PlanningRoutes> = {
  TaskForm: { component: TaskFormScreen, path: 'task-form', role: 'manager' },
  Checklists: {
    component: ChecklistsScreen,
    path: 'checklists',
    role: 'manager',
  },
  ChecklistForm: {
    component: ChecklistFormScreen,
    path: 'checklist-form',
    role: 'manager',
  },
};
