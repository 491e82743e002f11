alter table alerts
  add column worst integer,
  -- What an alternator alert rests on. Null until the vehicle's next reading reviews it.
  add column basis text check (basis in ('engine', 'voltage', 'charger')),
  add column withdrawn_for text check (
    withdrawn_for in ('engineOff', 'smartAlternator', 'wrongSystem')
  ),
  -- Each with its text, its time and its author's id.
  add column notes jsonb not null default '[]';
create index alerts_with_notes on alerts using gin (notes jsonb_path_ops) where notes <> '[]';

-- Where each sensor was last paired, so that it does not bring that vehicle's last start to the
-- next. A row outlives its vehicle and account, so it holds only hashes.
create table last_pairings (
  serial_hash text primary key,
  vehicle_hash text not null
);
insert into last_pairings select md5(serial), md5(vehicle_id::text) from sensors;
