import type { Pool } from 'pg';
import { makeKeyOf } from '../../../src/domain/catalog/matchCatalog';
import type { CatalogEntry } from '../../../src/domain/records/catalogEntry';
import { inLongTransaction, rowsOf, type Queryable } from '../database/pool';

export function catalogOfMake(db: Queryable, make: string): Promise<CatalogEntry[]> {
  return rowsOf(
    db,
    `select id, make, model_pattern as "modelPattern", year_from as "yearFrom", year_to as "yearTo",
       battery_code as "batteryCode", kit_fits as "kitFits"
     from catalog_entries where make_key = $1 order by battery_code`,
    [makeKeyOf(make)],
  );
}

export async function listedMakes(db: Queryable): Promise<string[]> {
  const sql = 'select min(make) as make from catalog_entries group by make_key order by make_key';
  return (await rowsOf<{ make: string }>(db, sql)).map(({ make }) => make);
}

/** Readers see the old catalog until the whole new one is in. */
export function replaceCatalog(pool: Pool, entries: readonly CatalogEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({ ...entry, makeKey: makeKeyOf(entry.make) }));
  return inLongTransaction(pool, async (db) => {
    await db.query('lock catalog_entries in exclusive mode');
    await db.query('delete from catalog_entries');
    await db.query(
      `insert into catalog_entries
         (id, make, make_key, model_pattern, year_from, year_to, battery_code, kit_fits)
       select * from json_to_recordset($1) as given (id uuid, make text, "makeKey" text,
         "modelPattern" text, "yearFrom" int, "yearTo" int, "batteryCode" text, "kitFits" boolean)`,
      [JSON.stringify(rows)],
    );
  });
}
