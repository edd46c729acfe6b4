import { getToday } from "../clock.ts";
import type { Dependencies } from "../dependencies.ts";
import { lockCalendars } from "./queries.ts";
import { LIBRARY_VERSION, rollCalendar } from "./recalculate.ts";
import { saveCalendars } from "./save.ts";

const BATCH_SIZE = 50;

/** Batches in flight, so that the database works while this process derives. */
const CONCURRENCY = 3;

function rollBatch({ db, clock }: Dependencies, corporationIds: string[]): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const calendars = await lockCalendars(transaction, corporationIds);
    const today = getToday(clock);
    await saveCalendars(
      transaction,
      calendars.map((before) => ({ before, after: rollCalendar(before, today) })),
      clock.now(),
    );
  });
}

/**
 * Recalculates each corporation whose horizon has gained a deadline or whose rules have been amended, and
 * returns their count. A failed batch does not stop the others.
 */
export async function rollCalendars(dependencies: Dependencies): Promise<number> {
  const today = getToday(dependencies.clock);
  const staleRows = await dependencies.db
    .selectFrom("corporations")
    .select("id")
    .where((where) =>
      where.or([where("nextRollDate", "<=", today), where("libraryVersion", "<>", LIBRARY_VERSION)]),
    )
    .execute();
  const errors: unknown[] = [];
  const remainingIds = staleRows.map((row) => row.id);
  async function rollRemainingBatches(): Promise<void> {
    while (remainingIds.length > 0) {
      await rollBatch(dependencies, remainingIds.splice(-BATCH_SIZE)).catch((error: unknown) =>
        errors.push(error),
      );
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, rollRemainingBatches));
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `${errors.length} roll batches failed; the first with ${String(errors[0])}`,
    );
  return staleRows.length;
}
