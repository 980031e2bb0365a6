import type { RefusalTable } from '../shared/refusals';

export const handbookRefusals = {} as const satisfies RefusalTable;
