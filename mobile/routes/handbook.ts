import type { PlanningRoutes } from './planning';

export type HandbookRoutes = PlanningRoutes;
