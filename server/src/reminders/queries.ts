import type { Reminder } from "@jalon/contract";
import type { Database } from "../db/database.ts";

export async function listReminders(db: Database, obligationId: string): Promise<Reminder[]> {
  const rows = await db
    .selectFrom("reminders")
    .select(["id", "obligationId", "channel", "sendAt", "sentAt", "state"])
    .where("obligationId", "=", obligationId)
    .orderBy("sendAt")
    .execute();
  return rows.map((row) => ({
    ...row,
    sendAt: row.sendAt.toISOString(),
    sentAt: row.sentAt?.toISOString() ?? null,
  }));
}
