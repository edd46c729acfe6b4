import type { FastifyBaseLogger } from "fastify";
import { Logger, parseCronItems, run } from "graphile-worker";
import { purgeExpiredRows } from "./accounts/purge.ts";
import { rollCalendars } from "./calendars/roll.ts";
import { createPool } from "./db/database.ts";
import type { Dependencies } from "./dependencies.ts";

export interface Worker {
  /** Resolves once the jobs in progress have finished. */
  stop: () => Promise<void>;
}

const ROLL_TASK = "roll_calendars";
const ROLL_OPTIONS = { jobKey: ROLL_TASK, maxAttempts: 3 };
const PURGE_TASK = "purge_expired_rows";
const LOG_METHODS = { error: "error", warning: "warn", info: "info", debug: "debug" } as const;

export async function startWorker(dependencies: Dependencies, log: FastifyBaseLogger): Promise<Worker> {
  const pool = createPool(dependencies.settings.databaseUrl);
  const runner = await run({
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[LOG_METHODS[level]](message)),
    taskList: {
      [PURGE_TASK]: () => purgeExpiredRows(dependencies),
      [ROLL_TASK]: async () => {
        await rollCalendars(dependencies);
      },
    },
    // The cron runs in UTC, so it ticks hourly and the task works out the date in Toronto.
    parsedCronItems: parseCronItems([
      { task: ROLL_TASK, match: "0 * * * *", options: ROLL_OPTIONS },
      { task: PURGE_TASK, match: "30 * * * *", options: { jobKey: PURGE_TASK } },
    ]),
  });
  // Catches up after downtime, and applies a release's amended rules.
  await runner.addJob(ROLL_TASK, {}, ROLL_OPTIONS);
  return {
    stop: async () => {
      await runner.stop();
      await pool.end();
    },
  };
}
