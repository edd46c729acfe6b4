import { groupBy } from "@jalon/contract";
import { iterateChunks } from "../chunks.ts";
import type { Database } from "../db/database.ts";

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
  let separator = "";
  // Chunks bound the memory of a download: 2,000 corporations make about 80 MB of JSON.
  for await (const chunk of iterateChunks(corporations)) {
    for (const corporation of await attachCalendars(db, chunk)) {
      yield separator + JSON.stringify(corporation);
      separator = ",\n";
    }
  }
  yield "\n]}\n";
}
