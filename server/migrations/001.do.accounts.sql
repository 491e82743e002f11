-- The code counts time in milliseconds since 1970.
create function from_ms(ms bigint) returns timestamptz language sql stable parallel safe
  return timestamptz 'epoch' + ms * interval '1 millisecond';

create function to_ms(moment timestamptz) returns bigint language sql stable parallel safe
  return (date_part('epoch', moment) * 1000)::bigint;

create table accounts (
  id uuid primary key,
  email text not null unique,
  display_name text not null,
  temperature_unit text not null check (temperature_unit in ('celsius', 'fahrenheit')),
  language text not null,
  utc_offset_minutes smallint not null,
  notify_prefs jsonb not null,
  push_tokens text[] not null,
  edited_at jsonb not null,
  created_at timestamptz not null,
  profile_version integer not null default 1,
  -- Raised, under this row's lock, by each transaction that changes a vehicle of this owner.
  stamp bigint not null default 0,
  -- Raised when anyone stops seeing a vehicle of this owner.
  losses integer not null default 0
);

create table sessions (
  token_hash bytea primary key,
  account_id uuid not null references accounts on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (account_id);
create index on sessions (expires_at);

create table sign_in_codes (
  email_hash bytea primary key,
  code_hash bytea not null,
  tries smallint not null default 0,
  expires_at timestamptz not null
);

create table rate_limits (
  subject_hash bytea,
  rule text,
  spent integer not null,
  expires_at timestamptz not null,
  primary key (subject_hash, rule)
);
