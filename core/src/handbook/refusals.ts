import type { RefusalTable } from '../shared/refusals';

export const handbookRefusals = {
  procedure_changed: [409, 'Someone else changed this procedure meanwhile.'],
} as const satisfies RefusalTable;
