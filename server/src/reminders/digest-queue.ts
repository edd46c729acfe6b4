import { getTorontoDate, groupBy, type IsoDate, type User } from "@jalon/contract";
import { sql } from "kysely";
import { addMinutes } from "../clock.ts";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import { type QueuedReminder, selectQueuedReminders } from "./queries.ts";

const MAX_RETRY_DELAY_MINUTES = 30;

/** A user's one reminder email of a Toronto date. */
export interface Digest extends Pick<User, "email" | "language" | "reminderLeadDays" | "emailFailedOn"> {
  userId: string;
  date: IsoDate;
  failureCount: number;
  /** Every email reminder that is due, however late, by due date and one per obligation. */
  reminders: QueuedReminder[];
}

/** Queues today's digest for each user who has a due reminder. It supersedes an unsent one of an earlier date. */
export async function enqueueDigests(db: Database, now: Date): Promise<void> {
  const today = getTorontoDate(now);
  await db.deleteFrom("digests").where("date", "<", today).execute();
  // The fixed order prevents a deadlock between two workers.
  await sql`
    insert into digests ("userId", date, "nextAttemptAt")
    select distinct "userId", ${today}::date, ${now}::timestamptz
    from reminders
    where channel = 'email' and state = 'queued' and "sendAt" <= ${now}
    order by "userId"
    on conflict do nothing`.execute(db);
}

/**
 * Locks up to `limit` due digests until `transaction` ends, which a killed worker's does at once. The lock on
 * each user makes an account deletion wait instead of deadlocking.
 */
export async function lockDueDigests(transaction: Database, now: Date, limit: number): Promise<Digest[]> {
  const rows = await transaction
    .selectFrom("digests")
    .innerJoin("users", "users.id", "digests.userId")
    .select(["userId", "date", "failureCount", "email", "language", "reminderLeadDays", "emailFailedOn"])
    .where("date", "=", getTorontoDate(now))
    .where("nextAttemptAt", "<=", now)
    .orderBy("nextAttemptAt")
    .limit(limit)
    .modifyEnd(sql`for update of digests skip locked for key share of users skip locked`)
    .execute();
  if (rows.length === 0) return [];
  const reminders = await selectQueuedReminders(transaction, "email")
    .select("reminders.userId")
    .distinctOn(["obligations.dueDate", "obligationId"])
    .where("reminders.userId", "=", matchAnyId(rows.map((row) => row.userId)))
    .where("sendAt", "<=", now)
    .orderBy("obligations.dueDate")
    .orderBy("obligationId")
    .orderBy("sendAt", "desc")
    .execute();
  const remindersByUserId = groupBy(reminders, ({ userId }) => userId);
  return rows.map((row) => ({ ...row, reminders: remindersByUserId.get(row.userId) ?? [] }));
}

export async function completeDigests(transaction: Database, digests: Digest[], now: Date): Promise<void> {
  await transaction
    .updateTable("digests")
    .set({ nextAttemptAt: null })
    .where("userId", "=", matchAnyId(digests.map((digest) => digest.userId)))
    .where("date", "=", getTorontoDate(now))
    .execute();
}

/** Schedules a retry with exponential back-off. */
export async function deferDigest(transaction: Database, digest: Digest, now: Date): Promise<void> {
  const { userId, date, failureCount } = digest;
  const delayMinutes = Math.min(2 ** failureCount, MAX_RETRY_DELAY_MINUTES);
  await transaction
    .updateTable("digests")
    .set({ failureCount: failureCount + 1, nextAttemptAt: addMinutes(now, delayMinutes) })
    .where((where) => where.and({ userId, date }))
    .execute();
}
