export type NoticesRoutes = Record<never, never>;
