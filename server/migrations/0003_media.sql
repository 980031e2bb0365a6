create table media (
  key text primary key,
  -- The client's id for the upload, which makes a retry harmless.
  id uuid not null unique,
  location_id uuid not null references locations,
  uploaded_by uuid not null references users,
  kind text not null check (kind in ('photo', 'voice', 'document')),
  -- Of the bytes as they were sent.
  sha256 text not null,
  -- 'writing' and 'discarded' mark files that may be only partly there.
  state text not null check (state in ('writing', 'unused', 'attached', 'discarded')),
  created_at timestamptz not null
);

create index media_unattached on media (created_at) where state <> 'attached';
