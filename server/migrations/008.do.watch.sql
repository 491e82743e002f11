alter table reminders
  add custom_repeat jsonb,
  add forks integer not null default 0;
create index on reminders (vehicle_id, done_at desc, due_date desc, id desc);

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

alter table accounts
  add time_zone text,
  add language_chosen boolean not null default false;

-- What a phone has said of itself. One that has said nothing is taken to notify.
alter table sessions
  add notifies boolean not null default true,
  add push_token text;

alter table outbox
  drop constraint outbox_kind_check,
  add check (kind in ('invite', 'alert', 'deadline', 'watch')),
  -- A deadline's mail waits for the recipient's morning of this day.
  add on_date date,
  -- A server is sending it. If that server dies, another takes over afterwards.
  add claimed_until timestamptz;
update outbox set
  on_date = split_part(topic, '/', 2)::date - split_part(topic, '/', 3)::int,
  topic = split_part(topic, '/', 1) || '/' || split_part(topic, '/', 2)
where kind = 'deadline';
create index on outbox (topic) where kind = 'watch';

-- The offset serves for a phone that names no time zone, or one that PostgreSQL does not know.
create function morning_of(day date, zone text, offset_minutes int) returns timestamptz
language plpgsql stable as $$
declare
  morning timestamp := day + time '08:00';
  by_offset timestamptz := morning at time zone 'UTC' - offset_minutes * interval '1 minute';
begin
  return coalesce(morning at time zone zone, by_offset);
exception when invalid_parameter_value then
  return by_offset;
end $$;
