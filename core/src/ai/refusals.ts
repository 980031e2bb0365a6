import type { RefusalTable } from '../shared/refusals';

export const aiRefusals = {} as const satisfies RefusalTable;
