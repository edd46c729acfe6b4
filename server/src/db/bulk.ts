import { type Insertable, type RawBuilder, sql } from "kysely";
import type { Database } from "./database.ts";
import type { Tables } from "./tables.ts";

/** The right side of `= any(...)`, which takes any number of ids as one parameter. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

function buildInsert(table: keyof Tables, rows: readonly object[], columns: string[]): RawBuilder<unknown> {
  const columnList = sql.join(columns.map((column) => sql.id(column)));
  return sql`insert into ${sql.id(table)} (${columnList})
    select ${columnList} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;
}

/** Inserts `rows`, or updates those whose id exists, in one statement. Every row has the keys of the first. */
export async function upsertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const assignments = sql.join(columns.map((column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`));
  await sql`${buildInsert(table, rows, columns)} on conflict (id) do update set ${assignments}`.execute(db);
}

/** Inserts `rows` in one statement. Every row has the keys of the first. */
export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow) await buildInsert(table, rows, Object.keys(firstRow)).execute(db);
}
