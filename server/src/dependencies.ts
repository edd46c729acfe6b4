import type { Clock } from "./clock.ts";
import type { Database } from "./db/database.ts";
import type { Mailer } from "./mail/mailer.ts";
import type { Settings } from "./settings.ts";

/** The outside parts that an entry point hands to the API and the worker. */
export interface Dependencies {
  db: Database;
  mailer: Mailer;
  clock: Clock;
  settings: Settings;
}
