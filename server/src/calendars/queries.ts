import type { TrackedObligation } from "@jalon/calendar";
import type { CorporationEvent } from "@jalon/contract";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import type { CorporationRow } from "../db/tables.ts";
import { NotFoundError } from "../http/errors.ts";

/** A corporation with all of its events and obligations. */
export interface StoredCalendar extends CorporationRow {
  events: CorporationEvent[];
  /** By due date. */
  obligations: TrackedObligation[];
}

/** Reads in one statement, so each calendar is a consistent snapshot. */
export function readCalendars(db: Database, corporationIds: string[]): Promise<StoredCalendar[]> {
  return db
    .selectFrom("corporations")
    .selectAll()
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom("events").selectAll().whereRef("corporationId", "=", "corporations.id").orderBy("id"),
      ).as("events"),
      jsonArrayFrom(
        selectFrom("obligations")
          .selectAll()
          .whereRef("corporationId", "=", "corporations.id")
          .orderBy("dueDate")
          .orderBy("ruleCode"),
      ).as("obligations"),
    ])
    .where("id", "=", matchAnyId(corporationIds))
    .execute();
}

export async function readUserCalendar(
  db: Database,
  userId: string,
  corporationId: string,
): Promise<StoredCalendar> {
  const [calendar] = await readCalendars(db, [corporationId]);
  if (calendar?.userId !== userId) throw new NotFoundError("Corporation");
  return calendar;
}

/**
 * Locks corporations until `transaction` ends, then reads them. With a `userId`, another user's are omitted.
 * Locks are taken in id order, which rules out deadlocks between batches.
 */
export async function lockCalendars(
  transaction: Database,
  corporationIds: string[],
  userId?: string,
): Promise<StoredCalendar[]> {
  const query = transaction
    .selectFrom("corporations")
    .select("id")
    .where("id", "=", matchAnyId(corporationIds))
    .orderBy("id")
    .forUpdate();
  const lockedRows = await (userId ? query.where("userId", "=", userId) : query).execute();
  // A separate statement sees what the previous holder of the lock committed.
  return readCalendars(
    transaction,
    lockedRows.map((row) => row.id),
  );
}
