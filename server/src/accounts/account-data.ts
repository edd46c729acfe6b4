import { groupBy } from "@jalon/contract";
import type { Database } from "../db/database.ts";

/** Bounds the memory of a download: 2,000 corporations make about 80 MB of JSON. */
const CORPORATION_BATCH_SIZE = 50;

/** Columns are listed, so that no token, key or hash is read. */
async function readAccount(db: Database, userId: string): Promise<object> {
  const [user, sessions, devices, digests] = await Promise.all([
    db
      .selectFrom("users")
      .select(["id", "email", "createdAt", "mfaMethod", "mfaPhone"])
      .select(["language", "citationLang", "pushEnabled", "reminderLeadDays", "emailFailedOn"])
      .where("id", "=", userId)
      .executeTakeFirstOrThrow(),
    db.selectFrom("sessions").select("expiresAt").where("userId", "=", userId).execute(),
    db.selectFrom("devices").select(["id", "platform", "endpointId"]).where("userId", "=", userId).execute(),
    db.selectFrom("digests").selectAll().where("userId", "=", userId).execute(),
  ]);
  return { ...user, sessions, devices, digests };
}

async function attachCalendars(db: Database, corporations: { id: string }[]): Promise<object[]> {
  const ids = corporations.map(({ id }) => id);
  const [events, obligations, reminders] = await Promise.all([
    db.selectFrom("events").selectAll().where("corporationId", "in", ids).orderBy("date").execute(),
    db.selectFrom("obligations").selectAll().where("corporationId", "in", ids).orderBy("dueDate").execute(),
    db
      .selectFrom("reminders")
      .innerJoin("obligations", "obligations.id", "obligationId")
      .selectAll("reminders")
      .select("corporationId")
      .where("corporationId", "in", ids)
      .orderBy("sendAt")
      .execute(),
  ]);
  const eventsByCorporation = groupBy(events, (row) => row.corporationId);
  const obligationsByCorporation = groupBy(obligations, (row) => row.corporationId);
  const remindersByCorporation = groupBy(reminders, (row) => row.corporationId);
  return corporations.map((corporation) => ({
    ...corporation,
    events: eventsByCorporation.get(corporation.id) ?? [],
    obligations: obligationsByCorporation.get(corporation.id) ?? [],
    reminders: remindersByCorporation.get(corporation.id) ?? [],
  }));
}

/** Yields the text of one JSON document, `{account, corporations}`, with all of the user's data but no secret. */
export async function* generateAccountJson(db: Database, userId: string): AsyncGenerator<string> {
  const corporations = await db
    .selectFrom("corporations")
    .select(["id", "profile", "archived", "delegatedRules", "createdAt", "updatedAt"])
    .where("userId", "=", userId)
    .orderBy("createdAt")
    .execute();
  yield `{"account":${JSON.stringify(await readAccount(db, userId))},"corporations":[\n`;
  for (let index = 0; index < corporations.length; index += CORPORATION_BATCH_SIZE) {
    const batch = await attachCalendars(db, corporations.slice(index, index + CORPORATION_BATCH_SIZE));
    if (index > 0) yield ",\n";
    yield batch.map((corporation) => JSON.stringify(corporation)).join(",\n");
  }
  yield "\n]}\n";
}
