import type { JobHelpers, Task } from "graphile-worker";
import type { Dependencies } from "../dependencies.ts";
import { completeDuePushes } from "./push-queue.ts";
import { sendDigests } from "./send-digests.ts";

/** Bounds a run, so that failures are logged while a long queue is still being processed. */
const RUN_TIMEOUT_MS = 5 * 60_000;

async function sendReminders(dependencies: Dependencies, { abortSignal, logger }: JobHelpers): Promise<void> {
  const timeoutSignal = AbortSignal.timeout(RUN_TIMEOUT_MS);
  const { sentCount, errors } = await sendDigests(
    dependencies,
    () => abortSignal.aborted || timeoutSignal.aborted,
  );
  if (sentCount > 0) logger.info(`Reminder emails sent: ${sentCount}`);
  if (errors.length > 0)
    logger.warn(`Reminder emails not sent: ${errors.length} (${[...new Set(errors)].join("; ")})`);
  await completeDuePushes(dependencies);
}

/**
 * Returns a task that skips its job while a previous one is running. With a slow mail server, overlapping jobs
 * would fill the worker's slots and hold most of the connections of `dependencies.db`, which the API shares.
 */
export function createReminderTask(dependencies: Dependencies): Task {
  let isRunning = false;
  return async (_payload, helpers) => {
    if (isRunning) return;
    isRunning = true;
    try {
      await sendReminders(dependencies, helpers);
    } finally {
      isRunning = false;
    }
  };
}
