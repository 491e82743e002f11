create table write_receipts (
  account_id uuid references accounts on delete cascade,
  write_id uuid,
  status smallint not null,
  reason text,
  message text,
  -- Set for readings alone, which are many and do no harm if applied again.
  expires_at timestamptz,
  primary key (account_id, write_id)
);
create index on write_receipts (expires_at) where expires_at is not null;

create table sync_epoch (
  only_row boolean primary key default true check (only_row),
  epoch uuid not null default gen_random_uuid()
);
insert into sync_epoch default values;
