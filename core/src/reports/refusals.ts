import type { RefusalTable } from '../shared/refusals';

export const reportRefusals = {} as const satisfies RefusalTable;
