alter table reminders
  add custom_repeat jsonb,
  add forks integer not null default 0;

-- The last episode of each critical alert that was put in the outbox.
create table announced_alerts (
  vehicle_id uuid references vehicles on delete cascade,
  type text,
  alert_id uuid not null,
  episode_at timestamptz not null,
  announced_at timestamptz not null,
  primary key (vehicle_id, type)
);
insert into announced_alerts
  select vehicle_id, type, id, episode_at, episode_at from alerts
  where state = 'open' and severity = 'critical';
