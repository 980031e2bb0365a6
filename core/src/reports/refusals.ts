import type { RefusalTable } from '../shared/refusals';

export const reportRefusals = {
  report_period_backwards: [400, 'The period ends before it starts.'],
} as const satisfies RefusalTable;
