/** What the Tasks tab can be opened with. */
export type TasksTabParams = undefined;

export type TasksRoutes = Record<never, never>;
