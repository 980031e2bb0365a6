create extension if not exists btree_gist;
create extension if not exists pg_trgm;
create extension if not exists unaccent;
create extension if not exists vector;

create table installation (
  only_row boolean primary key default true check (only_row),
  demo boolean not null,
  demo_key text,
  created_at timestamptz not null
);

create table users (
  id uuid primary key,
  -- "provider:subject", or null once the account is deleted.
  auth_subject text unique,
  display_name text not null,
  ui_lang text not null default 'en',
  translate_lang text not null default 'en',
  notifications boolean not null default true,
  push_token text
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  last_used_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

create table used_nonces (
  nonce text primary key,
  expires_at timestamptz not null
);

create table businesses (
  id uuid primary key,
  name text not null,
  owner_id uuid not null references users,
  plan text not null default 'free' check (plan in ('free', 'paid')),
  created_at timestamptz not null
);

create table locations (
  id uuid primary key,
  business_id uuid not null references businesses,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null check (radius_m between 25 and 1000),
  timezone text not null,
  modules text[] not null default '{}'
);
create index locations_by_business on locations (business_id);

create table memberships (
  id uuid primary key,
  user_id uuid not null references users,
  location_id uuid not null references locations,
  role text not null check (role in ('owner', 'manager', 'staff')),
  active boolean not null default true,
  unique (user_id, location_id)
);
create index memberships_by_location on memberships (location_id);

create table invites (
  id uuid primary key,
  code text not null unique,
  location_id uuid not null references locations,
  role text not null check (role in ('owner', 'manager', 'staff')),
  created_by uuid not null references users,
  expires_at timestamptz not null,
  redeemed_by uuid references users,
  revoked_at timestamptz
);
create index invites_by_location on invites (location_id, expires_at);
