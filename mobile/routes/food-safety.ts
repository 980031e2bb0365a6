export type FoodSafetyRoutes = Record<never, never>;
