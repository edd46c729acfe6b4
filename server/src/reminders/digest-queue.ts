import { countDaysBetween, getTorontoDate, type IsoDate, type User } from "@jalon/contract";
import { sql } from "kysely";
import { addMinutes } from "../clock.ts";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import { type QueuedReminder, selectQueuedReminders } from "./queries.ts";
import { scheduleObligationReminders } from "./schedule.ts";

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
 * Locks one due digest until `transaction` ends, which a killed worker's does at once. The lock on the user
 * makes an account deletion wait instead of deadlocking.
 */
export async function lockNextDigest(transaction: Database, now: Date): Promise<Digest | undefined> {
  const row = await transaction
    .selectFrom("digests")
    .innerJoin("users", "users.id", "digests.userId")
    .select(["userId", "date", "failureCount", "email", "language", "reminderLeadDays", "emailFailedOn"])
    .where("date", "=", getTorontoDate(now))
    .where("nextAttemptAt", "<=", now)
    .orderBy("nextAttemptAt")
    .limit(1)
    .modifyEnd(sql`for update of digests skip locked for key share of users skip locked`)
    .executeTakeFirst();
  if (!row) return undefined;
  const reminders = await selectQueuedReminders(transaction, "email")
    .distinctOn(["obligations.dueDate", "obligationId"])
    .where("reminders.userId", "=", row.userId)
    .where("sendAt", "<=", now)
    .orderBy("obligations.dueDate")
    .orderBy("obligationId")
    .orderBy("sendAt", "desc")
    .execute();
  return { ...row, reminders };
}

export async function completeDigest(transaction: Database, { userId, date }: Digest): Promise<void> {
  await transaction
    .updateTable("digests")
    .set({ nextAttemptAt: null })
    .where((where) => where.and({ userId, date }))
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

/** Records the mail server's final reply. `now` is the instant that was passed to `lockNextDigest`. */
export async function recordDelivery(
  transaction: Database,
  digest: Digest,
  state: "sent" | "failed",
  now: Date,
): Promise<void> {
  const { userId, date, reminders, reminderLeadDays } = digest;
  const emailFailedOn = state === "failed" ? date : null;
  if (emailFailedOn !== digest.emailFailedOn) {
    await transaction.updateTable("users").set({ emailFailedOn }).where("id", "=", userId).execute();
  }
  // Corporations are locked only after sending, so that an edit never waits for the mail server.
  await transaction
    .selectFrom("corporations")
    .select("id")
    .where("id", "=", matchAnyId(reminders.map((reminder) => reminder.corporationId)))
    .orderBy("id")
    .forUpdate()
    .execute();
  await transaction
    .updateTable("reminders")
    .set({ state, sentAt: state === "sent" ? now : null })
    .where((where) => where.and({ userId, channel: "email", state: "queued" }))
    .where("obligationId", "=", matchAnyId(reminders.map((reminder) => reminder.obligationId)))
    .where("sendAt", "<=", now)
    .execute();
  // Rescheduling an obligation after its last lead day queues the report that it was missed.
  const idsPastLastLeadDay = reminders
    .filter(({ dueDate }) => countDaysBetween(date, dueDate) <= Math.min(...reminderLeadDays))
    .map((reminder) => reminder.obligationId);
  await scheduleObligationReminders(transaction, idsPastLastLeadDay, now);
  await completeDigest(transaction, digest);
}
