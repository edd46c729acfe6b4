import type { IsoDate } from "@jalon/contract";
import { getToday } from "../clock.ts";
import type { Dependencies } from "../dependencies.ts";
import { lockCalendars } from "./queries.ts";
import { LIBRARY_VERSION, rollCalendar } from "./recalculate.ts";
import { saveCalendars } from "./save.ts";

const BATCH_SIZE = 100;

function rollBatch({ db, clock }: Dependencies, corporationIds: string[], today: IsoDate): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const calendars = await lockCalendars(transaction, corporationIds);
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
  for (let index = 0; index < staleRows.length; index += BATCH_SIZE) {
    const corporationIds = staleRows.slice(index, index + BATCH_SIZE).map((row) => row.id);
    await rollBatch(dependencies, corporationIds, today).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0)
    throw new AggregateError(
      errors,
      `${errors.length} roll batches failed; the first with ${String(errors[0])}`,
    );
  return staleRows.length;
}
