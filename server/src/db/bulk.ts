import { type RawBuilder, sql } from "kysely";
import type { Database } from "./database.ts";
import type { Tables } from "./tables.ts";

/** The right side of `= any(...)`, which takes any number of ids as one parameter. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  // PostgreSQL reuses a prepared plan for a single id, but plans again for each array.
  return ids.length === 1 ? sql`${ids[0]}::uuid` : sql`any(${ids}::uuid[])`;
}

/** The rows of each list have the same keys as its first. */
export interface RowChanges<Row> {
  table: keyof Tables;
  inserted: Row[];
  updated: Row[];
  deletedIds: string[];
}

function listColumns(rows: object[]): string[] {
  return Object.keys(rows[0] ?? {})
    .sort()
    .map((column) => `"${column}"`);
}

function buildInsert(table: keyof Tables, rows: object[]): RawBuilder<unknown> {
  const columnList = sql.raw(listColumns(rows).join());
  return sql`insert into ${sql.id(table)} (${columnList})
    select ${columnList} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})`;
}

function buildStatements({
  table,
  inserted,
  updated,
  deletedIds,
}: RowChanges<object>): RawBuilder<unknown>[] {
  const statements: RawBuilder<unknown>[] = [];
  if (deletedIds.length > 0)
    statements.push(sql`delete from ${sql.id(table)} where id = ${matchAnyId(deletedIds)}`);
  // New rows are plain inserts, so that a client-generated id can never overwrite another user's row.
  if (inserted.length > 0) statements.push(buildInsert(table, inserted));
  if (updated.length > 0) {
    const assignments = listColumns(updated).map((column) => `${column} = excluded.${column}`);
    statements.push(
      sql`${buildInsert(table, updated)} on conflict (id) do update set ${sql.raw(assignments.join())}`,
    );
  }
  return statements;
}

/** Writes the changes to any number of tables in one statement. Foreign keys are checked at its end. */
export async function writeRowChanges(db: Database, changesByTable: RowChanges<object>[]): Promise<void> {
  const statements = changesByTable.flatMap(buildStatements);
  const clauses = statements.map((statement, index) => sql`${sql.id(`write${index}`)} as (${statement})`);
  if (clauses.length > 0) await sql`with ${sql.join(clauses)} select`.execute(db);
}
