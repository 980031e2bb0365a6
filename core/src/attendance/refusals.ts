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
  future_time: [422, 'A correction cannot reach into the future.'],
  end_before_start: [422, 'A shift must end after it starts.'],
  shift_too_long: [422, 'A shift can last at most 48 hours. Check the dates.'],
  nothing_changed: [422, 'These are the times that the shift already has.'],
  end_required: [422, 'This shift has no end. Correct it or void it.'],
  shift_void: [409, 'This shift was voided.'],
  shift_changed: [409, 'The shift has changed since this was asked.'],
  already_decided: [409, 'This has already been settled.'],
  own_hours: [403, 'Another manager or an owner decides on your own hours.'],
} as const satisfies RefusalTable;
