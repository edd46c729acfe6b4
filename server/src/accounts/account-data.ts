import type { Database } from "../db/database.ts";

/** Returns the user's rows by table. Tables that hold a token, key or hash list their other columns. */
export function readAccountData(db: Database, userId: string): Promise<Record<string, object>> {
  return db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => {
      const corporations = snapshot.selectFrom("corporations").where("userId", "=", userId);
      const obligations = snapshot
        .selectFrom("obligations")
        .where("corporationId", "in", corporations.select("id"));
      return {
        user: await snapshot
          .selectFrom("users")
          .select(["id", "email", "createdAt", "mfaMethod", "mfaPhone"])
          .select(["language", "citationLang", "pushEnabled", "reminderLeadDays"])
          .where("id", "=", userId)
          .executeTakeFirstOrThrow(),
        sessions: await snapshot
          .selectFrom("sessions")
          .select("expiresAt")
          .where("userId", "=", userId)
          .execute(),
        devices: await snapshot
          .selectFrom("devices")
          .select(["id", "platform", "endpointId"])
          .where("userId", "=", userId)
          .execute(),
        corporations: await corporations
          .select(["id", "profile", "archived", "delegatedRules", "createdAt", "updatedAt"])
          .orderBy("createdAt")
          .execute(),
        events: await snapshot
          .selectFrom("events")
          .selectAll()
          .where("corporationId", "in", corporations.select("id"))
          .orderBy("date")
          .execute(),
        obligations: await obligations.selectAll().orderBy("dueDate").execute(),
        reminders: await snapshot
          .selectFrom("reminders")
          .selectAll()
          .where("obligationId", "in", obligations.select("id"))
          .orderBy("sendAt")
          .execute(),
      };
    });
}
