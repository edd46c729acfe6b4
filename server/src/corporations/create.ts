import { type CorporationEvent, getTorontoDate, MAX_CORPORATIONS, type Profile } from "@jalon/contract";
import type { StoredCalendar } from "../calendars/queries.ts";
import { reconcileStoredCalendar } from "../calendars/recalculate.ts";
import { saveCalendars } from "../calendars/save.ts";
import type { Database } from "../db/database.ts";
import { HttpError } from "../http/errors.ts";
import { createToken } from "../tokens.ts";

export interface NewCorporation {
  id: string;
  profile: Profile;
  events: CorporationEvent[];
  archived?: boolean;
}

/** Serializes a user's additions until `transaction` ends, so that a limit or duplicate check stays true. */
export async function lockAccount(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();
}

/** Stores corporations with their calendars. The caller holds `lockAccount`. */
export async function createCorporations(
  transaction: Database,
  userId: string,
  corporations: NewCorporation[],
  now: Date,
): Promise<StoredCalendar[]> {
  const { count } = await transaction
    .selectFrom("corporations")
    .select(({ fn }) => fn.countAll().as("count"))
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  if (Number(count) + corporations.length > MAX_CORPORATIONS) {
    throw new HttpError(
      409,
      "corporation_limit",
      `An account holds at most ${MAX_CORPORATIONS} corporations`,
    );
  }
  const today = getTorontoDate(now);
  const calendars = corporations.map((corporation) =>
    reconcileStoredCalendar(
      {
        ...corporation,
        userId,
        feedToken: createToken(),
        archived: corporation.archived ?? false,
        delegatedRules: [],
        obligations: [],
        createdAt: now,
        updatedAt: now,
      },
      { today },
    ),
  );
  await saveCalendars(
    transaction,
    calendars.map((after) => ({ before: undefined, after })),
    now,
  );
  return calendars;
}
