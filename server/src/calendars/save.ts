import type { CorporationEvent } from "@jalon/contract";
import { type RowChanges, writeRowChanges } from "../db/bulk.ts";
import type { Database } from "../db/database.ts";
import type { CorporationRow, ObligationRow } from "../db/tables.ts";
import { updateReminders } from "../reminders/schedule.ts";
import type { Recalculation } from "./recalculate.ts";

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

/** Writes what changed in any number of locked calendars, with a fixed number of statements. */
export async function saveCalendars(
  transaction: Database,
  recalculations: readonly Pick<Recalculation, "before" | "after">[],
  now: Date,
): Promise<void> {
  const corporations: RowChanges<CorporationRow> = {
    table: "corporations",
    inserted: [],
    updated: [],
    deletedIds: [],
  };
  const events: RowChanges<CorporationEvent> = { table: "events", inserted: [], updated: [], deletedIds: [] };
  const obligations: RowChanges<ObligationRow> = {
    table: "obligations",
    inserted: [],
    updated: [],
    deletedIds: [],
  };
  for (const { before, after } of recalculations) {
    if (before === after) continue;
    const { events: eventRows, obligations: obligationRows, ...corporation } = after;
    (before ? corporations.updated : corporations.inserted).push(corporation);
    collectRowChanges(events, after.id, before?.events ?? [], eventRows);
    collectRowChanges(obligations, after.id, before?.obligations ?? [], obligationRows);
  }
  await writeRowChanges(transaction, [corporations, events, obligations]);
  await updateReminders(transaction, recalculations, now);
}
