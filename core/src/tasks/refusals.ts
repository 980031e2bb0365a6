import type { RefusalTable } from '../shared/refusals';

export const taskRefusals = {} as const satisfies RefusalTable;
