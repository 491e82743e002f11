import type { ChildTable } from './childTable';

export const SENSOR_TABLE: ChildTable = {
  select: `(select json_build_object('id', serial, 'kind', kind, 'firmware', firmware,
       'pairedAt', to_ms(paired_at)) from sensors where vehicle_id = v.id) as sensor`,
  rowsIn: ({ sensor }) => (sensor ? [sensor] : []),
  remove:
    'delete from sensors where (vehicle_id, serial) in (select * from unnest($1::uuid[], $2::text[]))',
  insert: `
      insert into sensors (vehicle_id, serial, kind, firmware, paired_at)
      select "vehicleId", id, kind, firmware, from_ms("pairedAt")
      from json_to_recordset($1)
        as given ("vehicleId" uuid, id text, kind text, firmware text, "pairedAt" bigint)`,
};
