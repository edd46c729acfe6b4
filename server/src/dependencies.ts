import type { Clock } from "./clock.ts";
import type { Database } from "./db/database.ts";
import type { Mailer } from "./mail/mailer.ts";
import type { Settings } from "./settings.ts";
import type { SmsSender } from "./sms/sms-sender.ts";

/** The outside parts that an entry point hands to the API and the worker. */
export interface Dependencies {
  db: Database;
  mailer: Mailer;
  /** Without it, codes by text message are not offered. */
  sms?: SmsSender;
  clock: Clock;
  settings: Settings;
}
