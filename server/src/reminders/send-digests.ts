import type { Dependencies } from "../dependencies.ts";
import { describeMailError, isPermanentRejection } from "../mail/errors.ts";
import { buildDigestMessage } from "./digest-message.ts";
import { type Digest, enqueueDigests, lockDueDigests } from "./digest-queue.ts";
import { type Delivery, recordDeliveries } from "./record-deliveries.ts";
import { isBeforeSendTime } from "./send-time.ts";

/** Emails per transaction. A crash before the commit can repeat all of them. */
const BATCH_SIZE = 10;

/** One batch is sent while the other is recorded. */
const CONCURRENT_BATCH_COUNT = 2;

interface DigestReport {
  sentCount: number;
  /** One message per failed or deferred email. */
  errors: string[];
}

async function sendDigest({ mailer, settings }: Dependencies, digest: Digest): Promise<Delivery> {
  if (digest.reminders.length === 0) return { ...digest, outcome: "skipped" };
  try {
    await mailer.send(buildDigestMessage(digest, settings.publicUrl));
    return { ...digest, outcome: "sent" };
  } catch (error) {
    const outcome = isPermanentRejection(error) ? "failed" : "deferred";
    return { ...digest, outcome, errorMessage: describeMailError(error) };
  }
}

function sendNextBatch(dependencies: Dependencies): Promise<Delivery[]> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const now = dependencies.clock.now();
    const digests = await lockDueDigests(transaction, now, BATCH_SIZE);
    if (digests.length === 0) return [];
    const deliveries = await Promise.all(digests.map((digest) => sendDigest(dependencies, digest)));
    await recordDeliveries(transaction, deliveries, now);
    return deliveries;
  });
}

/**
 * Sends every reminder email that is due, or as many as it can before `shouldStop` returns true. Any number
 * of processes may call it, at any time and however often.
 */
export async function sendDigests(
  dependencies: Dependencies,
  shouldStop = (): boolean => false,
): Promise<DigestReport> {
  const report: DigestReport = { sentCount: 0, errors: [] };
  const now = dependencies.clock.now();
  if (isBeforeSendTime(now)) return report;
  await enqueueDigests(dependencies.db, now);

  async function drainQueue(): Promise<void> {
    while (!shouldStop()) {
      const deliveries = await sendNextBatch(dependencies);
      if (deliveries.length === 0) return;
      report.sentCount += deliveries.filter(({ outcome }) => outcome === "sent").length;
      report.errors.push(...deliveries.flatMap(({ errorMessage }) => errorMessage ?? []));
    }
  }

  // A database error is thrown only after the other batches have finished.
  const results = await Promise.allSettled(Array.from({ length: CONCURRENT_BATCH_COUNT }, drainQueue));
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
  return report;
}
