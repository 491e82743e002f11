-- PostgreSQL empties an unlogged table whenever it recovers: to a point in time, from a snapshot
-- of its disk, or on a standby that takes over. So each of those begins a new epoch by itself.
alter table sync_epoch set unlogged;

-- The owner's stamp at the last change of each part, so that an unchanged one is not sent again,
-- and the vehicle's size on the wire, by which pages are cut.
alter table vehicles
  add people_stamp bigint,
  add deadlines_stamp bigint,
  add alerts_stamp bigint,
  add bytes integer;

update vehicles v set (people_stamp, deadlines_stamp, alerts_stamp) = (stamp, stamp, stamp),
  bytes = 3000 + 250 * (select count(*) from invites where vehicle_id = v.id);

alter table vehicles
  alter people_stamp set not null,
  alter deadlines_stamp set not null,
  alter alerts_stamp set not null,
  alter bytes set not null;
