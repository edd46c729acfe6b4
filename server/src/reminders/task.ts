import type { JobHelpers } from "graphile-worker";
import type { Dependencies } from "../dependencies.ts";
import { completeDuePushes } from "./push-queue.ts";
import { sendDigests } from "./send-digests.ts";

/** The task is scheduled every minute, so a longer run hands the rest of the queue to the next one. */
const RUN_TIMEOUT_MS = 60_000;

export async function runReminderTask(
  dependencies: Dependencies,
  { abortSignal, logger }: JobHelpers,
): Promise<void> {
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
