import type { Reminder } from "@jalon/contract";
import type { SelectQueryBuilder } from "kysely";
import { LEGAL_NAME } from "../corporations/queries.ts";
import type { Database } from "../db/database.ts";
import type { ObligationRow, Tables } from "../db/tables.ts";

/** A queued reminder with the facts that its message states. */
export interface QueuedReminder extends Pick<
  ObligationRow,
  "corporationId" | "ruleCode" | "periodLabel" | "dueDate" | "earlierDate"
> {
  id: string;
  obligationId: string;
  legalName: string;
}

export function selectQueuedReminders(
  db: Database,
  channel: Reminder["channel"],
): SelectQueryBuilder<Tables, "reminders" | "obligations" | "corporations", QueuedReminder> {
  return db
    .selectFrom("reminders")
    .innerJoin("obligations", "obligations.id", "reminders.obligationId")
    .innerJoin("corporations", "corporations.id", "obligations.corporationId")
    .select(["reminders.id", "obligationId", "corporationId", LEGAL_NAME])
    .select(["ruleCode", "periodLabel", "obligations.dueDate", "earlierDate"])
    .where("channel", "=", channel)
    .where("state", "=", "queued");
}

export async function listReminders(db: Database, obligationId: string): Promise<Reminder[]> {
  const rows = await db
    .selectFrom("reminders")
    .select(["id", "obligationId", "channel", "sendAt", "sentAt", "state"])
    .where("obligationId", "=", obligationId)
    .orderBy("sendAt")
    .orderBy("channel")
    .execute();
  return rows.map((row) => ({
    ...row,
    sendAt: row.sendAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
  }));
}
