import type { TrackedObligation } from "@jalon/calendar";
import type { CorporationEvent } from "@jalon/contract";
import type { SelectQueryBuilder } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { matchAnyId } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import type { CorporationRow, Tables } from "../db/tables.ts";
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

/** Locks the selected corporations until `transaction` ends. Id order rules out deadlocks between batches. */
export function selectCorporationsForUpdate(
  transaction: Database,
): SelectQueryBuilder<Tables, "corporations", { id: string }> {
  return transaction.selectFrom("corporations").select("id").orderBy("id").forUpdate();
}

/** Locks corporations, then reads them. With a `userId`, another user's are omitted. */
export async function lockCalendars(
  transaction: Database,
  corporationIds: string[],
  userId?: string,
): Promise<StoredCalendar[]> {
  const query = selectCorporationsForUpdate(transaction).where("id", "=", matchAnyId(corporationIds));
  const lockedRows = await (userId ? query.where("userId", "=", userId) : query).execute();
  // A separate statement sees what the previous holder of the lock committed.
  return readCalendars(
    transaction,
    lockedRows.map((row) => row.id),
  );
}
