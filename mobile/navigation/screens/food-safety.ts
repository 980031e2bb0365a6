import type { FoodSafetyRoutes } from '@/routes/food-safety';
import type { ScreenTable } from './table';

export const foodSafetyScreens: ScreenTable<FoodSafetyRoutes> = {};
