import type { TasksRoutes } from '@/routes/tasks';
import type { ScreenTable } from './table';

export const tasksScreens: ScreenTable<TasksRoutes> = {};
