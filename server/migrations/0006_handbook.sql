create table procedures (
  id uuid primary key,
  location_id uuid not null references locations,
  title text not null,
  body_markdown text not null,
  source text not null check (source in ('typed', 'voice', 'upload')),
  state text not null check (state in ('draft', 'published')),
  revision integer not null,
  created_by uuid not null references users,
  updated_at timestamptz not null,
  -- Derived from the title and body, for listing and searching.
  excerpt text not null,
  sort_title text collate "C" not null,
  title_stems tsvector not null,
  stems tsvector not null
);
create index procedures_by_title on procedures (location_id, sort_title, id);

-- Only published procedures have chunks, so Ask can draw on no others.
create table procedure_chunks (
  id uuid primary key,
  procedure_id uuid not null references procedures,
  location_id uuid not null references locations,
  position integer not null,
  text text not null,
  title_stems tsvector not null,
  stems tsvector not null,
  -- Of any length, since the operator chooses the model.
  embedding vector,
  embedding_model text,
  unique (procedure_id, position)
);
create index procedure_chunks_by_location on procedure_chunks (location_id);

-- A cache, one line a row. The hash covers the model, the target language and the source line.
create table translations (
  location_id uuid not null references locations,
  source_hash text not null,
  text text not null,
  primary key (location_id, source_hash)
);
