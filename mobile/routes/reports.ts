export type ReportsRoutes = { Reports: undefined };
