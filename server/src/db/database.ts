import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Tables } from "./tables.ts";

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

// By default pg parses a date as local midnight, which shifts the day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function createPool(connectionString: string): pg.Pool {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A dropped connection also rejects its query and leaves the pool; unheard, the event would end the process.
  const ignoreError = (): void => undefined;
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}
