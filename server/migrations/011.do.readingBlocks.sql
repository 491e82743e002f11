-- A vehicle's readings in the order of their versions, 120 to a block, which just avoids TOAST.
-- Each takes 15 bytes, big-endian, as the view below reads them. Days count from 1970 in UTC.
-- There is no foreign key, since a deleted vehicle's blocks go later, through `erasures`.
create table reading_blocks (
  vehicle_id uuid,
  block integer,
  first_day integer not null,
  last_day integer not null,
  packed bytea not null check (length(packed) % 15 = 0 and length(packed) <= 1800),
  primary key (vehicle_id, block)
);

insert into reading_blocks
select vehicle_id, (version - 1) / 120, min(to_ms(taken_at)) / 86400000, max(to_ms(taken_at)) / 86400000,
  string_agg(
    substr(int8send(to_ms(taken_at)), 3) || substr(int4send(voltage_mv), 3)
      || substr(int4send(coalesce(crank_min_mv, 0)), 3) || substr(int2send(soc_pct), 2)
      || substr(int2send(health_pct), 2) || substr(int2send(remaining_months), 2)
      || substr(int2send(alternator), 2) || substr(int2send(temp_c), 2),
    '' order by version)
from readings group by 1, 2 order by 1, 2;

create index on reading_blocks (vehicle_id, last_day);
drop table readings;

-- One row a reading, for people and reports. Filter it by vehicle.
create view readings as
select vehicle_id,
  from_ms((get_byte(packed, at)::bigint << 40) + (get_byte(packed, at + 1)::bigint << 32)
    + (get_byte(packed, at + 2)::bigint << 24) + (get_byte(packed, at + 3) << 16)
    + (get_byte(packed, at + 4) << 8) + get_byte(packed, at + 5)) as taken_at,
  block * 120 + at / 15 + 1 as version,
  (get_byte(packed, at + 6) << 8) + get_byte(packed, at + 7) as voltage_mv,
  nullif((get_byte(packed, at + 8) << 8) + get_byte(packed, at + 9), 0) as crank_min_mv,
  get_byte(packed, at + 10)::smallint as soc_pct,
  get_byte(packed, at + 11)::smallint as health_pct,
  get_byte(packed, at + 12)::smallint as remaining_months,
  get_byte(packed, at + 13)::smallint as alternator,
  ((get_byte(packed, at + 14) + 128) % 256 - 128)::smallint as temp_c
from (select *, generate_series(0, length(packed) - 15, 15) as at from reading_blocks) blocks;

-- Vehicles that are gone, and whose blocks the server is still deleting.
create table erasures (vehicle_id uuid primary key);

create function note_erasures() returns trigger language plpgsql as $$
begin
  insert into erasures select id from gone where history_version > 0 on conflict do nothing;
  return null;
end $$;

create trigger note_erasures after delete on vehicles
  referencing old table as gone for each statement execute function note_erasures();
