import { userInfo } from "node:os";
import pg from "pg";

/** Debian's and Homebrew's servers both admit the operating-system user on their Unix socket. */
const SOCKET_DIRECTORY = process.platform === "darwin" ? "/tmp" : "/var/run/postgresql";
const DEFAULT_SERVER_URL = `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(SOCKET_DIRECTORY)}/postgres`;
const SERVER_URL = process.env.DATABASE_URL ?? DEFAULT_SERVER_URL;
const DUPLICATE_DATABASE = "42P04";

export class PostgresUnavailableError extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    super(
      [
        `Cannot use PostgreSQL: ${cause.message || cause.code}`,
        "  Debian:   sudo apt-get install postgresql && sudo service postgresql start",
        '            sudo -u postgres createuser --createdb "$USER"',
        "  Homebrew: brew install postgresql@17 && brew services start postgresql@17",
        "  Or set DATABASE_URL=postgres://user:password@host:5432/postgres for a role that may create databases.",
      ].join("\n"),
    );
  }
}

async function runOnServer(statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: SERVER_URL, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` on the server at `DATABASE_URL` unless it exists, and returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code !== DUPLICATE_DATABASE) throw new PostgresUnavailableError(error);
    },
  );
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runOnServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
