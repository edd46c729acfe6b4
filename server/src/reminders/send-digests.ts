import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { describeMailError, isPermanentRejection } from "../mail/errors.ts";
import { buildDigestMessage } from "./digest-message.ts";
import {
  completeDigest,
  deferDigest,
  type Digest,
  enqueueDigests,
  lockNextDigest,
  recordDelivery,
} from "./digest-queue.ts";
import { isBeforeSendTime } from "./send-time.ts";

/** Exceeds the mailer's five connections, so that database work overlaps with sending. */
const CONCURRENCY = 8;

export interface DigestReport {
  sentCount: number;
  /** One description per rejected or deferred email. */
  errors: string[];
}

async function sendDigest(
  { mailer, settings }: Dependencies,
  transaction: Database,
  digest: Digest,
  now: Date,
  report: DigestReport,
): Promise<void> {
  if (digest.reminders.length === 0) return completeDigest(transaction, digest);
  try {
    await mailer.send(buildDigestMessage(digest, settings.publicUrl));
  } catch (error) {
    report.errors.push(describeMailError(error));
    return isPermanentRejection(error)
      ? recordDelivery(transaction, digest, "failed", now)
      : deferDigest(transaction, digest, now);
  }
  report.sentCount++;
  return recordDelivery(transaction, digest, "sent", now);
}

/** Sends one digest in its own transaction. Returns false when none is due. */
function sendNextDigest(dependencies: Dependencies, report: DigestReport): Promise<boolean> {
  return dependencies.db.transaction().execute(async (transaction) => {
    const now = dependencies.clock.now();
    const digest = await lockNextDigest(transaction, now);
    if (digest) await sendDigest(dependencies, transaction, digest, now, report);
    return digest !== undefined;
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
    let hasMore = true;
    while (hasMore && !shouldStop()) hasMore = await sendNextDigest(dependencies, report);
  }

  // A database error is thrown only after the other senders have finished.
  const results = await Promise.allSettled(Array.from({ length: CONCURRENCY }, drainQueue));
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
  return report;
}
