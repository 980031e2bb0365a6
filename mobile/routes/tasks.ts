import type { ListFilter } from '@/services/tasks';

/** What the Tasks tab can be opened with. */
export type TasksTabParams = { filter?: ListFilter } | undefined;

export type TasksRoutes = {
  Task: { id: string };
  UnsentWork: undefined;
};
