import {
  getTorontoDate,
  type IsoDate,
  type Language,
  type PushNotification,
  type User,
} from "@jalon/contract";
import { sql } from "kysely";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { formatEarlierDate, formatObligationTitle } from "../obligations/text.ts";
import { type QueuedReminder, selectQueuedReminders } from "./queries.ts";
import { formatDueDate, formatSummary } from "./messages.ts";

/** iOS keeps this many scheduled notifications per app. */
const MAX_NOTIFICATION_COUNT = 64;

/** A batch with more reminders becomes one summary, so a full queue covers at least 32 mornings. */
const MAX_INDIVIDUAL_COUNT = 2;

/** A user's push reminders of one morning. */
interface PushBatch {
  sendAt: Date;
  reminderCount: number;
  firstDueDate: IsoDate;
  /** Null when `reminderCount` exceeds `MAX_INDIVIDUAL_COUNT`. */
  obligationIds: string[] | null;
}

function listPushBatches(db: Database, userId: string, now: Date): Promise<PushBatch[]> {
  return db
    .selectFrom("reminders")
    .select(({ fn }) => [
      "sendAt",
      sql<number>`count(*)::integer`.as("reminderCount"),
      fn.min("dueDate").as("firstDueDate"),
      sql<string[] | null>`
        case when count(*) <= ${MAX_INDIVIDUAL_COUNT} then array_agg("obligationId") end`.as("obligationIds"),
    ])
    .where("userId", "=", userId)
    .where("channel", "=", "push")
    .where("state", "=", "queued")
    .where("sendAt", ">", now)
    .groupBy("sendAt")
    .orderBy("sendAt")
    .limit(MAX_NOTIFICATION_COUNT)
    .execute();
}

function buildNotification(reminder: QueuedReminder, sendAt: Date, language: Language): PushNotification {
  const { obligationId, legalName, dueDate, earlierDate } = reminder;
  const lines = [legalName, formatDueDate(dueDate, getTorontoDate(sendAt), language)];
  if (earlierDate) lines.push(formatEarlierDate(earlierDate, language));
  const title = formatObligationTitle(reminder, language);
  return { sendAt: sendAt.toISOString(), title, body: lines.join("\n"), obligationId };
}

function buildSummaryNotification(batch: PushBatch, language: Language): PushNotification {
  const body = formatSummary(batch.reminderCount, batch.firstDueDate, getTorontoDate(batch.sendAt), language);
  return { sendAt: batch.sendAt.toISOString(), title: "Jalon", body, obligationId: null };
}

/** Returns the notifications that the user's phones schedule, soonest first. */
export async function listPushNotifications(
  db: Database,
  user: User,
  now: Date,
): Promise<PushNotification[]> {
  const batches = await listPushBatches(db, user.id, now);
  const individualIds = batches.flatMap((batch) => batch.obligationIds ?? []);
  const reminders = await selectQueuedReminders(db, "push")
    .distinctOn("obligationId")
    .where("obligationId", "=", matchAnyId(individualIds))
    .execute();
  const notifications = batches.flatMap((batch) => {
    const { obligationIds, sendAt } = batch;
    if (obligationIds === null) return buildSummaryNotification(batch, user.language);
    return reminders
      .filter((reminder) => obligationIds.includes(reminder.obligationId))
      .map((reminder) => buildNotification(reminder, sendAt, user.language));
  });
  return notifications.slice(0, MAX_NOTIFICATION_COUNT);
}

/** A phone reports no delivery, so a push whose time has passed counts as sent if its user still has a device. */
export async function completeDuePushes({ db, clock }: Dependencies): Promise<void> {
  await sql`
    update reminders
    set state = case when "hasDevice" then 'sent' else 'cancelled' end,
      "sentAt" = case when "hasDevice" then due."sendAt" end
    from (
      select "obligationId", channel, "sendAt",
        exists (select from devices where devices."userId" = reminders."userId") as "hasDevice"
      from reminders
      where channel = 'push' and state = 'queued' and "sendAt" <= ${clock.now()}
      for update skip locked
    ) as due
    where (reminders."obligationId", reminders.channel, reminders."sendAt")
      = (due."obligationId", due.channel, due."sendAt")`.execute(db);
}
