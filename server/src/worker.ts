import type { FastifyBaseLogger } from "fastify";
import { Logger, parseCronItems, run, type Task } from "graphile-worker";
import { purgeExpiredRows } from "./accounts/purge.ts";
import {
  SECURITY_NOTICE_TASK,
  type SecurityNoticePayload,
  sendSecurityNotice,
} from "./accounts/security-notices.ts";
import { rollCalendars } from "./calendars/roll.ts";
import { createPool } from "./db/database.ts";
import type { Dependencies } from "./dependencies.ts";
import { createReminderTask } from "./reminders/task.ts";

interface Worker {
  /** Resolves once the jobs in progress have finished. */
  stop: () => Promise<void>;
}

/** The cron runs in UTC, so each task ticks often and works out the time in Toronto. */
const CRON_PATTERNS = {
  purge_expired_rows: "30 * * * *",
  roll_calendars: "0 * * * *",
  send_reminders: "* * * * *",
};

// A job key merges waiting jobs only, so a job that a killed worker left locked delays no later one.
const CRON_ITEMS = Object.entries(CRON_PATTERNS).map(([task, match]) => ({
  task,
  match,
  options: { jobKey: task, maxAttempts: 3 },
}));

const LOG_METHODS = { error: "error", warning: "warn", info: "info", debug: "debug" } as const;

type TaskName = keyof typeof CRON_PATTERNS | typeof SECURITY_NOTICE_TASK;

export function createTaskList(dependencies: Dependencies): Record<TaskName, Task> {
  return {
    purge_expired_rows: () => purgeExpiredRows(dependencies),
    roll_calendars: async () => {
      await rollCalendars(dependencies);
    },
    send_reminders: createReminderTask(dependencies),
    [SECURITY_NOTICE_TASK]: (payload) => sendSecurityNotice(dependencies, payload as SecurityNoticePayload),
  };
}

export async function startWorker(dependencies: Dependencies, log: FastifyBaseLogger): Promise<Worker> {
  const pool = createPool(dependencies.settings.databaseUrl);
  const runner = await run({
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[LOG_METHODS[level]](message)),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
  });
  // Catches up after downtime, and applies a release's amended rules.
  for (const { task, options } of CRON_ITEMS) await runner.addJob(task, {}, options);
  return {
    stop: async () => {
      await runner.stop();
      await pool.end();
    },
  };
}
