import { rowsOf, type Queryable } from '../../server/src/database/pool';

export type DatabaseDump = Record<string, unknown[]>;

/** Every row of every table, parents before their children. */
export async function dumpRows(db: Queryable): Promise<DatabaseDump> {
  const tables = await rowsOf<{ name: string }>(
    db,
    `select relname as name from pg_class
     where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'schemaversion'
     order by oid`,
  );
  const dump: DatabaseDump = {};
  for (const { name } of tables) {
    const rows = await rowsOf<{ row: unknown }>(
      db,
      `select to_json(stored) as row from ${name} stored`,
    );
    dump[name] = rows.map(({ row }) => row);
  }
  return dump;
}

export async function restoreDump(db: Queryable, dump: DatabaseDump): Promise<void> {
  for (const name of Object.keys(dump)) await db.query(`delete from ${name}`);
  for (const [name, rows] of Object.entries(dump)) {
    await db.query(
      `insert into ${name} overriding system value select * from json_populate_recordset(null::${name}, $1)`,
      [JSON.stringify(rows)],
    );
  }
}
