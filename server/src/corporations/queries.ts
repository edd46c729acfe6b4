import type { Corporation, IsoDate } from "@jalon/contract";
import { sql } from "kysely";
import { toCorporation } from "../calendars/responses.ts";
import type { Database } from "../db/database.ts";

export const LEGAL_NAME = sql<string>`corporations.profile->>'legalName'`.as("legalName");

/** Sorts after every real date. */
const NO_DEADLINE = "9999-12-31";

function compareByNextDeadline(first: Corporation, second: Corporation): number {
  const firstDate = first.nextObligation?.dueDate ?? NO_DEADLINE;
  const secondDate = second.nextObligation?.dueDate ?? NO_DEADLINE;
  if (firstDate === secondDate) return first.id < second.id ? -1 : 1;
  return firstDate < secondDate ? -1 : 1;
}

/** Returns a user's corporations, nearest deadline first. */
export async function listCorporations(db: Database, userId: string, today: IsoDate): Promise<Corporation[]> {
  const rows = await db.selectFrom("corporations").selectAll().where("userId", "=", userId).execute();
  return rows.map((row) => toCorporation(row, today)).sort(compareByNextDeadline);
}
