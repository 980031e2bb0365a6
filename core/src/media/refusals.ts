import type { RefusalTable } from '../shared/refusals';

export const mediaRefusals = {} as const satisfies RefusalTable;
