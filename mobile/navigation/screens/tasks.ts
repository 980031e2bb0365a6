import type { TasksRoutes } from '@/routes/tasks';
import { TaskScreen } from '@/screens/task';
import { UnsentWorkScreen } from '@/screens/unsent-work';
import type { ScreenTable } from './table';

export const tasksScreens: ScreenTable<TasksRoutes> = {
  Task: { component: TaskScreen, path: 'tasks/:id' },
  UnsentWork: { component: UnsentWorkScreen, path: 'unsent' },
};
