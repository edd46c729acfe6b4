import type { CorporationEvent } from "@jalon/contract";
import { insertRows, matchAnyId, upsertRows } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import type { CorporationRow, ObligationRow } from "../db/tables.ts";
import { updateReminders } from "../reminders/schedule.ts";
import type { Recalculation } from "./recalculate.ts";

interface RowChanges<Row> {
  inserted: Row[];
  updated: Row[];
  deletedIds: string[];
}

/** Adds the differences between two lists of one corporation's rows to `changes`. An unchanged row is the same object. */
function collectRowChanges<Row extends { id: string }>(
  changes: RowChanges<Row & { corporationId: string }>,
  corporationId: string,
  before: readonly Row[],
  after: readonly Row[],
): void {
  const remainingRows = new Map(before.map((row) => [row.id, row]));
  for (const row of after) {
    const previous = remainingRows.get(row.id);
    remainingRows.delete(row.id);
    if (!previous) changes.inserted.push({ ...row, corporationId });
    else if (previous !== row) changes.updated.push({ ...row, corporationId });
  }
  changes.deletedIds.push(...remainingRows.keys());
}

async function writeRowChanges(
  transaction: Database,
  table: "corporations" | "events" | "obligations",
  { inserted, updated, deletedIds }: RowChanges<CorporationRow | CorporationEvent | ObligationRow>,
): Promise<void> {
  if (deletedIds.length > 0)
    await transaction.deleteFrom(table).where("id", "=", matchAnyId(deletedIds)).execute();
  // New rows are plain inserts, so that a client-generated id can never overwrite another user's row.
  await insertRows(transaction, table, inserted);
  await upsertRows(transaction, table, updated);
}

/** Writes what changed in any number of locked calendars, with a fixed number of statements. */
export async function saveCalendars(
  transaction: Database,
  recalculations: readonly Pick<Recalculation, "before" | "after">[],
  now: Date,
): Promise<void> {
  const corporations: RowChanges<CorporationRow> = { inserted: [], updated: [], deletedIds: [] };
  const events: RowChanges<CorporationEvent> = { inserted: [], updated: [], deletedIds: [] };
  const obligations: RowChanges<ObligationRow> = { inserted: [], updated: [], deletedIds: [] };
  for (const { before, after } of recalculations) {
    if (before === after) continue;
    const { events: eventRows, obligations: obligationRows, ...corporation } = after;
    (before ? corporations.updated : corporations.inserted).push(corporation);
    collectRowChanges(events, after.id, before?.events ?? [], eventRows);
    collectRowChanges(obligations, after.id, before?.obligations ?? [], obligationRows);
  }
  await writeRowChanges(transaction, "corporations", corporations);
  await writeRowChanges(transaction, "events", events);
  await writeRowChanges(transaction, "obligations", obligations);
  await updateReminders(transaction, recalculations, now);
}
