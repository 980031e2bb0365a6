import type { RefusalTable } from '../shared/refusals';

export const attendanceRefusals = {
  outside_site: [422, 'Outside site area.'],
  imprecise_fix: [422, 'Location too imprecise, move outdoors and retry.'],
  mocked_fix: [422, 'The location is simulated. Turn off mock locations.'],
  no_fix: [422, 'The phone gave no location.'],
  no_accuracy: [422, 'The phone did not say how precise the location is.'],
  shift_already_open: [409, 'You are already clocked in.'],
  no_open_shift: [409, 'You are not clocked in.'],
  shift_overlap: [409, 'This overlaps another shift.'],
} as const satisfies RefusalTable;
