import { type SQL, sql } from "drizzle-orm";

import type { Database, Transaction } from "./types";

const BATCH_ROWS = 2000;

type Table = { name: string; columns: string[]; identities: string[] };

/** Read from the catalogue, so that a table added later is never left behind. */
async function listTables(db: Database): Promise<Table[]> {
  const { rows } = await db.execute<Table>(sql`
    select table_name as name,
      json_agg(column_name) as columns,
      coalesce(json_agg(column_name) filter (where is_identity = 'YES'), '[]') as identities
    from information_schema.columns natural join information_schema.tables
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
    group by table_name`);
  return rows;
}

async function setForeignKeys(tx: Transaction, timing: SQL): Promise<void> {
  const { rows } = await tx.execute<{ table_name: string; constraint_name: string }>(sql`
    select table_name, constraint_name from information_schema.table_constraints
    where table_schema = 'public' and constraint_type = 'FOREIGN KEY'`);
  for (const key of rows) {
    await tx.execute(sql`
      alter table ${sql.identifier(key.table_name)}
      alter constraint ${sql.identifier(key.constraint_name)} ${timing}`);
  }
}

/** Rows travel as JSON text that is never parsed here, so no value is rounded on the way. */
async function copyTable(from: Transaction, to: Transaction, table: Table): Promise<void> {
  const name = sql.identifier(table.name);
  const columns = sql.join(table.columns.map(sql.identifier), sql`, `);
  await from.execute(
    sql`declare copying cursor for select to_json(t.*)::text as json from ${name} t`,
  );
  for (;;) {
    const { rows } = await from.execute<{ json: string }>(`fetch ${BATCH_ROWS} from copying`);
    if (rows.length === 0) break;
    const batch = `[${rows.map((row) => row.json).join()}]`;
    await to.execute(sql`
      insert into ${name} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${name}, ${batch})`);
  }
  await from.execute("close copying");

  for (const column of table.identities) {
    await to.execute(sql`
      select setval(pg_get_serial_sequence(${table.name}, ${column}), max(${sql.identifier(column)}))
      from ${name}`);
  }
}

/** Copies every row into an empty database that has the same migrations. */
export async function copyRows(from: Transaction, to: Transaction): Promise<void> {
  // Users and gyms refer to each other, so no order of tables would satisfy the keys.
  await setForeignKeys(to, sql`deferrable initially deferred`);
  for (const table of await listTables(from)) await copyTable(from, to, table);
  await to.execute("set constraints all immediate");
  await setForeignKeys(to, sql`not deferrable`);
}
