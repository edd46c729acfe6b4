import { hash } from "node:crypto";
import { Kysely, PostgresDialect, type PostgresPoolClient } from "kysely";
import pg from "pg";
import type { Tables } from "./tables.ts";

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg parses a date as local midnight, which shifts the day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function createPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Compiling a bulk statement takes longer than running it.
    onConnect: (client) => client.query("set jit = off"),
  });
  // A dropped connection also rejects its query and leaves the pool; an unhandled event would end the process.
  const ignoreError = (): void => undefined;
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  return pool;
}

/** A bulk statement is planned afresh, because a plan made while its tables were small does not scale. */
function isPlanReusable(values: unknown[]): boolean {
  return values.length > 0 && !values.some(Array.isArray);
}

/** Names each statement after its text, so that a connection parses and plans it once. */
async function connectWithPreparedStatements(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  const runQuery = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ text, values, name: isPlanReusable(values) ? hash("sha1", text) : undefined });
  // The assertion omits the cursor overload of `query`, which only streamed queries use.
  return {
    query: runQuery,
    release: (error?: boolean) => client.release(error),
  } as unknown as PostgresPoolClient;
}

export function createDatabase(pool: pg.Pool): Database {
  const preparingPool = { connect: () => connectWithPreparedStatements(pool), end: () => pool.end() };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: preparingPool }) });
}
