create table media (
  key text primary key,
  -- The client's id for the upload, which makes a retry harmless.
  id uuid not null unique,
  location_id uuid not null references locations,
  uploaded_by uuid not null references users,
  kind text not null check (kind in ('photo', 'voice', 'document')),
  -- Of the bytes as they were sent.
  sha256 text not null,
  -- 'discarded' marks files that the sweep has yet to delete.
  state text not null check (state in ('unused', 'attached', 'discarded')),
  created_at timestamptz not null
);

create index media_unattached on media (created_at) where state <> 'attached';
