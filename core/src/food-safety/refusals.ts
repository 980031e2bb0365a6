import type { RefusalTable } from '../shared/refusals';

export const foodSafetyRefusals = {} as const satisfies RefusalTable;
