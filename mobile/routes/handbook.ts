export type HandbookRoutes = Record<never, never>;
