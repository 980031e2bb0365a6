export type HoursRoutes = Record<never, never>;
