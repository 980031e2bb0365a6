export type ReportsRoutes = Record<never, never>;
