import { countDaysBetween } from "@jalon/contract";
import { selectCorporationsForUpdate } from "../calendars/queries.ts";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import { completeDigests, deferDigest, type Digest } from "./digest-queue.ts";
import { scheduleObligationReminders } from "./schedule.ts";

/** A digest after an attempt to send it. It is "skipped" when all of its reminders have been cancelled. */
export interface Delivery extends Digest {
  outcome: "sent" | "failed" | "deferred" | "skipped";
  errorMessage?: string;
}

async function updateEmailFailure(transaction: Database, delivery: Delivery): Promise<void> {
  const emailFailedOn = delivery.outcome === "failed" ? delivery.date : null;
  if (emailFailedOn === delivery.emailFailedOn) return;
  await transaction.updateTable("users").set({ emailFailedOn }).where("id", "=", delivery.userId).execute();
}

async function markReminders(
  transaction: Database,
  deliveries: Delivery[],
  state: "sent" | "failed",
  now: Date,
): Promise<void> {
  const reminders = deliveries
    .filter(({ outcome }) => outcome === state)
    .flatMap((delivery) => delivery.reminders);
  if (reminders.length === 0) return;
  await transaction
    .updateTable("reminders")
    .set({ state, sentAt: state === "sent" ? now : null })
    .where("obligationId", "=", matchAnyId(reminders.map((reminder) => reminder.obligationId)))
    .where("channel", "=", "email")
    .where("state", "=", "queued")
    .where("sendAt", "<=", now)
    .execute();
}

function listIdsPastLastLeadDay({ reminders, date, reminderLeadDays }: Digest): string[] {
  return reminders
    .filter(({ dueDate }) => countDaysBetween(date, dueDate) <= Math.min(...reminderLeadDays))
    .map((reminder) => reminder.obligationId);
}

/** `now` is the instant that was passed to `lockDueDigests`. Users are locked before corporations, as elsewhere. */
export async function recordDeliveries(
  transaction: Database,
  deliveries: Delivery[],
  now: Date,
): Promise<void> {
  for (const delivery of deliveries) {
    if (delivery.outcome === "deferred") await deferDigest(transaction, delivery, now);
    else if (delivery.outcome !== "skipped") await updateEmailFailure(transaction, delivery);
  }
  const completed = deliveries.filter(({ outcome }) => outcome !== "deferred");
  const corporationIds = completed.flatMap(({ reminders }) =>
    reminders.map(({ corporationId }) => corporationId),
  );
  // Corporations are locked only after sending, so that an edit never waits for the mail server.
  await selectCorporationsForUpdate(transaction).where("id", "=", matchAnyId(corporationIds)).execute();
  await markReminders(transaction, completed, "sent", now);
  await markReminders(transaction, completed, "failed", now);
  // Rescheduling an obligation after its last lead day queues the report that it was missed.
  await scheduleObligationReminders(transaction, completed.flatMap(listIdsPastLastLeadDay), now);
  await completeDigests(transaction, completed, now);
}
