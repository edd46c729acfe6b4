import { randomUUID } from "node:crypto";
import { shiftDate } from "@jalon/contract";
import { hash } from "@node-rs/argon2";
import { createUser } from "../server/src/accounts/users.ts";
import { getToday } from "../server/src/clock.ts";
import { createCorporations, type NewCorporation } from "../server/src/corporations/create.ts";
import type { Dependencies } from "../server/src/dependencies.ts";
import { buildEvent } from "../server/src/events/edits.ts";
import { listSampleCorporations, type SampleCorporation } from "./sample-corporations.ts";

export const TEST_LOGIN = { email: "owner@example.com", password: "jalon-development" };

/** The samples are dated back, so that one deadline has been missed since. */
const SAMPLE_AGE_DAYS = 6;

function buildCorporation({ profile, lastMeetingDate }: SampleCorporation): NewCorporation {
  const id = randomUUID();
  const events = lastMeetingDate
    ? [buildEvent(randomUUID(), id, { type: "annual_meeting", date: lastMeetingDate })]
    : [];
  return { id, profile, events };
}

/** Creates the test login with its sample corporations, unless it exists. */
export async function seedDatabase({ db, clock }: Dependencies): Promise<void> {
  if (await db.selectFrom("users").select("id").where("email", "=", TEST_LOGIN.email).executeTakeFirst())
    return;
  const today = getToday(clock);
  const createdAt = new Date(`${shiftDate(today, -SAMPLE_AGE_DAYS)}T17:00:00Z`);
  const passwordHash = await hash(TEST_LOGIN.password);
  await db.transaction().execute(async (transaction) => {
    const user = await createUser(
      transaction,
      { email: TEST_LOGIN.email, passwordHash, language: "en" },
      createdAt,
    );
    await createCorporations(
      transaction,
      user.id,
      listSampleCorporations(today).map(buildCorporation),
      createdAt,
    );
  });
}
