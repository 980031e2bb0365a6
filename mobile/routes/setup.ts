export type SetupRoutes = Record<never, never>;
