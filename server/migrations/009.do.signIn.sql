-- An address may have several codes at once.
alter table sign_in_codes
  drop constraint sign_in_codes_pkey,
  add primary key (email_hash, code_hash),
  add is_long boolean not null default false;

create table sign_in_guesses (
  email_hash bytea primary key,
  -- The latest wrong tries, in milliseconds since 1970.
  wrong_at jsonb not null,
  long_codes boolean not null,
  -- Null while the codes are long, which only a sign-in ends.
  expires_at timestamptz
);

-- Tells a phone why its session is gone. Nothing here leads to the account.
create table sessions_of_deleted_accounts (
  token_hash bytea primary key,
  expires_at timestamptz not null
);

-- The lines of the removal log that this database has applied. A restore rolls both back together.
create table applied_removals (
  id uuid primary key
);

-- Makes are now compared without punctuation too.
update catalog_entries
  set make_key = regexp_replace(make_key, '[!-)+-/:-@[-`{-~\u00b7\u02bc\u2016-\u205e]', '', 'g');
