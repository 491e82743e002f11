create table vehicles (
  id uuid primary key,
  owner_id uuid not null references accounts on delete cascade,
  name text not null check (char_length(name) between 1 and 40),
  type text not null check (type in ('car', 'truck', 'camper', 'bus')),
  make text not null,
  model text not null,
  year smallint check (year >= 1950),
  capacity_ah smallint check (capacity_ah between 10 and 250),
  plate text not null,
  system_volts smallint check (system_volts in (12, 24)),
  expected_serial text,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  edited_at jsonb not null,
  -- What the readings add up to: newest values, recent cranks, drain.
  battery json not null,
  history_version integer not null,
  -- The owner's stamp at the last change.
  stamp bigint not null
);
create index on vehicles (owner_id, stamp, id);

-- A deleted vehicle stays deleted: its id cannot be created again.
create table deleted_vehicles (
  id uuid primary key,
  owner_id uuid not null references accounts on delete cascade
);
create index on deleted_vehicles (owner_id);

create table sensors (
  serial text primary key check (serial ~ '^[A-Z0-9-]{4,32}$'),
  vehicle_id uuid not null unique references vehicles on delete cascade,
  kind text not null check (kind in ('kit', 'integrated')),
  firmware text not null,
  paired_at timestamptz not null
);

-- The key carries every column, so one vehicle's history is read from neighbouring index pages
-- and not from rows scattered among all other vehicles'.
create table readings (
  vehicle_id uuid not null references vehicles on delete cascade,
  taken_at timestamptz not null,
  version integer not null,
  voltage_mv integer not null,
  crank_min_mv integer,
  soc_pct smallint not null check (soc_pct between 0 and 100),
  health_pct smallint not null check (health_pct between 0 and 100),
  remaining_months smallint not null,
  -- As the sensor counts: unknown, ok, low, over.
  alternator smallint not null check (alternator between 0 and 3),
  temp_c smallint not null,
  primary key (vehicle_id, taken_at) include (
    version, voltage_mv, crank_min_mv, soc_pct, health_pct, remaining_months, alternator, temp_c
  )
);

create table alerts (
  vehicle_id uuid references vehicles on delete cascade,
  id uuid,
  type text not null check (
    type in ('lowCharge', 'deepDischarge', 'weakBattery', 'alternatorLow', 'alternatorOver')
  ),
  severity text not null check (severity in ('warning', 'critical')),
  state text not null check (state in ('open', 'acknowledged')),
  value integer not null,
  reading_id text not null,
  created_at timestamptz not null,
  episode_at timestamptz not null,
  episode_after timestamptz not null,
  last_seen_at timestamptz not null,
  recovered_at timestamptz,
  brief_dip boolean not null,
  ack_by uuid references accounts on delete set null,
  ack_at timestamptz,
  -- No longer travels with the vehicle.
  archived boolean not null,
  primary key (vehicle_id, id)
);
create unique index one_open_alert_per_type on alerts (vehicle_id, type) where state = 'open';
create index on alerts (ack_by) where ack_by is not null;

create table reminders (
  vehicle_id uuid references vehicles on delete cascade,
  id uuid,
  title text not null check (char_length(title) between 1 and 60),
  due_date date not null,
  notify_days_before smallint not null check (notify_days_before between 0 and 30),
  repeat text not null check (repeat in ('none', 'monthly', 'yearly')),
  anchor_day smallint not null check (anchor_day between 1 and 31),
  notes text not null check (char_length(notes) <= 500),
  created_at timestamptz not null,
  created_by uuid references accounts on delete set null,
  done_at timestamptz,
  edited_at jsonb not null,
  primary key (vehicle_id, id)
);
create index on reminders (created_by);

-- An accepted invite is a membership. Revoking deletes the row, and with it the address.
create table invites (
  vehicle_id uuid references vehicles on delete cascade,
  email text,
  id uuid not null,
  owner_id uuid not null,
  state text not null check (state in ('pending', 'accepted')),
  primary key (vehicle_id, email)
);
create index on invites (email, owner_id, vehicle_id);
