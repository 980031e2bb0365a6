create table clock_events (
  id uuid primary key,
  membership_id uuid not null references memberships,
  type text not null check (type in ('in', 'out')),
  at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  distance_m double precision not null
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% never change', tg_table_name;
end $$;

create trigger clock_events_never_change before update or delete on clock_events
  for each statement execute function refuse_change();

create table shifts (
  id uuid primary key,
  membership_id uuid not null references memberships,
  -- Copied from the membership, since the rules below span a business's locations.
  user_id uuid not null,
  location_id uuid not null,
  business_id uuid not null,
  in_event_id uuid references clock_events,
  out_event_id uuid references clock_events,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at >= started_at),
  minutes integer,
  state text not null check (state in ('open', 'closed', 'auto_closed', 'void')),
  flags text[] not null default '{}',
  needs_review boolean not null default false,
  check (state <> 'closed' or (ended_at is not null and minutes is not null)),
  check (state = 'closed' or minutes is null)
);
create unique index shifts_one_open on shifts (user_id, business_id) where state = 'open';
create index shifts_by_location on shifts (location_id, started_at, id);
create index shifts_by_user on shifts (user_id, location_id, started_at, id);
create index shifts_open on shifts (location_id, started_at) where state = 'open';

-- Cut to the minute, as pay is, so that a shift may start in the minute in which another ended.
alter table shifts add constraint shifts_no_overlap exclude using gist (
  user_id with =,
  business_id with =,
  tstzrange(
    date_bin('1 minute', started_at, timestamptz '2000-01-01 00:00Z'),
    date_bin('1 minute', ended_at, timestamptz '2000-01-01 00:00Z')
  ) with &&
) where (state in ('open', 'closed'));
