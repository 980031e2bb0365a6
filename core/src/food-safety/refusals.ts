import type { RefusalTable } from '../shared/refusals';

export const foodSafetyRefusals = {
  module_off: [422, 'Food safety is switched off at this location.'],
  corrective_note_required: [
    422,
    'The reading is out of range. Say what was done about it.',
  ],
  equipment_retired: [409, 'This equipment was retired before the reading.'],
  range_invalid: [422, 'The lowest temperature must be below the highest.'],
} as const satisfies RefusalTable;
