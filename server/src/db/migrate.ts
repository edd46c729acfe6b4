import { runMigrations } from "graphile-worker";
import { Migrator, sql } from "kysely";
import { createDatabase, createPool, type Database } from "./database.ts";
import { ACCOUNTS_SQL } from "./migrations/001-accounts.ts";
import { CALENDARS_SQL } from "./migrations/002-calendars.ts";
import { REMINDERS_SQL } from "./migrations/003-reminders.ts";
import { WORDING_SQL } from "./migrations/004-wording.ts";

/** A released migration is never edited; a schema change is a new entry. */
const MIGRATION_SQL = {
  "001-accounts": ACCOUNTS_SQL,
  "002-calendars": CALENDARS_SQL,
  "003-reminders": REMINDERS_SQL,
  "004-wording": WORDING_SQL,
};

const MIGRATIONS = Object.fromEntries(
  Object.entries(MIGRATION_SQL).map(([name, statements]) => [
    name,
    {
      up: async (db: Database): Promise<void> => {
        await sql.raw(statements).execute(db);
      },
    },
  ]),
);

/** Applies pending migrations, the job queue's included. Any number of processes may call it at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl);
  const db = createDatabase(pool);
  try {
    await db.transaction().execute(async (lockHolder) => {
      await sql`select pg_advisory_xact_lock(hashtext('jalon.migrate'))`.execute(lockHolder);
      const { error } = await new Migrator({
        db,
        provider: { getMigrations: async () => MIGRATIONS },
      }).migrateToLatest();
      if (error) throw error;
      await runMigrations({ pgPool: pool });
    });
  } finally {
    await db.destroy();
  }
}
