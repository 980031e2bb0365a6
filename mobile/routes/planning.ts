export type PlanningRoutes = {
  /** Without an id, a new task. `food_safety` starts it as a cleaning schedule. */
  TaskForm:
    | { task_id?: string; template_id?: string; food_safety?: true | 'true' }
    | undefined;
  Checklists: { pane?: 'checklists' | 'recurring' } | undefined;
};
