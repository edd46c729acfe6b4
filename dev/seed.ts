import { randomUUID } from "node:crypto";
import { type BatchAction, DUE_SOON_DAYS, type Obligation } from "@jalon/contract";
import { hash } from "@node-rs/argon2";
import { createUser } from "../server/src/accounts/users.ts";
import { getToday } from "../server/src/clock.ts";
import { createCorporations, type NewCorporation } from "../server/src/corporations/create.ts";
import type { Dependencies } from "../server/src/dependencies.ts";
import { buildEvent } from "../server/src/events/edits.ts";
import { applyBatch } from "../server/src/obligations/batch.ts";
import { listUnconfirmedObligations, listUpcomingObligations } from "../server/src/obligations/queries.ts";
import { listSampleCorporations, type SampleCorporation } from "./sample-corporations.ts";

export const TEST_LOGIN = { email: "owner@example.com", password: "jalon-development" };

function buildCorporation(id: string, { profile, events = [] }: SampleCorporation): NewCorporation {
  return { id, profile, events: events.map((event) => buildEvent(randomUUID(), id, event)) };
}

/** Closes the past and imminent deadlines, except those that a sample leaves pending or unconfirmed. */
async function closeDeadlines(
  dependencies: Dependencies,
  userId: string,
  samplesById: Map<string, SampleCorporation>,
): Promise<void> {
  const { db, clock } = dependencies;
  const today = getToday(clock);
  const getSample = (row: Obligation): SampleCorporation | undefined => samplesById.get(row.corporationId);

  async function applyAction(action: BatchAction, rows: Obligation[]): Promise<void> {
    if (rows.length > 0) await applyBatch(dependencies, userId, { action, ids: rows.map(({ id }) => id) });
  }

  const latestPastRows = await listUnconfirmedObligations(db, userId, today);
  await applyAction(
    "not_filed",
    latestPastRows.filter((row) => row.ruleCode === getSample(row)?.overdueRuleCode),
  );
  // Read again, because "not_filed" adds the previous period.
  const pastRows = await listUnconfirmedObligations(db, userId, today);
  await applyAction(
    "filed",
    pastRows.filter((row) => !getSample(row)?.isUnconfirmed),
  );
  const imminentRows = await listUpcomingObligations(db, userId, today, DUE_SOON_DAYS);
  await applyAction(
    "done",
    imminentRows.filter(
      (row) => row.status === "due_soon" && row.ruleCode !== getSample(row)?.dueSoonRuleCode,
    ),
  );
}

/** Creates the test login with its sample corporations, unless it exists. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  const { db, clock } = dependencies;
  if (await db.selectFrom("users").select("id").where("email", "=", TEST_LOGIN.email).executeTakeFirst())
    return;
  const samplesById = new Map(
    listSampleCorporations(getToday(clock)).map((sample) => [randomUUID(), sample]),
  );
  const corporations = [...samplesById].map(([id, sample]) => buildCorporation(id, sample));
  const passwordHash = await hash(TEST_LOGIN.password);
  const userId = await db.transaction().execute(async (transaction) => {
    const user = await createUser(
      transaction,
      { email: TEST_LOGIN.email, passwordHash, language: "en" },
      clock.now(),
    );
    await createCorporations(transaction, user.id, corporations, clock.now());
    return user.id;
  });
  await closeDeadlines(dependencies, userId, samplesById);
}
