-- Copied from the shift's clock events, which never change. Looking those up by their random ids
-- made a long export read twenty times as many pages.
alter table shifts
  add column in_distance_m double precision,
  add column in_accuracy_m double precision,
  add column out_distance_m double precision,
  add column out_accuracy_m double precision;

update shifts set
  (in_distance_m, in_accuracy_m) =
    (select distance_m, accuracy_m from clock_events where id = in_event_id),
  (out_distance_m, out_accuracy_m) =
    (select distance_m, accuracy_m from clock_events where id = out_event_id);

alter table shifts
  add check (num_nonnulls(in_event_id, in_distance_m, in_accuracy_m) in (0, 3)),
  add check (num_nonnulls(out_event_id, out_distance_m, out_accuracy_m) in (0, 3));

-- Hours are then summed from the index alone.
drop index shifts_by_location;
create index shifts_by_location on shifts (location_id, started_at, id)
  include (user_id, state, minutes, needs_review);
