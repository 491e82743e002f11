-- One thing to tell one person. Due rows of a recipient and kind leave as one mail.
create table outbox (
  id bigint generated always as identity primary key,
  recipient text not null,
  kind text not null check (kind in ('invite', 'alert', 'deadline')),
  vehicle_id uuid not null references vehicles on delete cascade,
  topic text not null,
  -- The recipient caused it, and is told only if they have another phone.
  own_doing boolean not null,
  due_at timestamptz not null,
  attempts smallint not null default 0
);
create index on outbox (due_at);
create index on outbox (recipient, kind, due_at);
create index on outbox (vehicle_id);
