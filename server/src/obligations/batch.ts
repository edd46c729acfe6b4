import { getRule, reopenObligation, type TrackedObligation } from "@jalon/calendar";
import type { BatchAction, IsoDate, ObligationBatch, ObligationBatchResponse } from "@jalon/contract";
import { editCalendars } from "../calendars/edit.ts";
import type { Dependencies } from "../dependencies.ts";
import { NotFoundError } from "../http/errors.ts";
import { listOwningCorporationIds } from "./queries.ts";

interface ActionHandler {
  isApplicable: (row: TrackedObligation) => boolean;
  /** Returns the new row, or undefined to remove it. */
  apply: (row: TrackedObligation, filedDate: IsoDate) => TrackedObligation | undefined;
}

/** A meeting needs its own date, so no batch marks one as held. */
function isFileable(row: TrackedObligation): boolean {
  return !row.isDone && getRule(row.ruleCode).kind !== "meeting";
}

function isOpenOrphan(row: TrackedObligation): boolean {
  return row.orphanState !== null && !row.isDone;
}

/** A row that is already done is skipped: undoing the batch's `updatedIds` would erase its date and note. */
const ACTION_HANDLERS: Record<BatchAction, ActionHandler> = {
  done: {
    isApplicable: isFileable,
    apply: (row, filedDate) => ({ ...row, isDone: true, filedDate }),
  },
  // The day on which a past deadline was filed is unknown, so `filedDate` stays null.
  filed: {
    isApplicable: (row) => row.isUnconfirmed && isFileable(row),
    apply: (row) => ({ ...row, isDone: true }),
  },
  not_filed: { isApplicable: (row) => !row.isDone, apply: (row) => ({ ...row, isUnconfirmed: false }) },
  not_required: {
    isApplicable: (row) => !row.isDone,
    apply: (row) => ({ ...row, isDone: true, notRequired: true }),
  },
  undo: { isApplicable: (row) => row.completedByEventId === null, apply: reopenObligation },
  still_owed: { isApplicable: isOpenOrphan, apply: (row) => ({ ...row, orphanState: "still_owed" }) },
  remove: { isApplicable: isOpenOrphan, apply: () => undefined },
};

export async function applyBatch(
  dependencies: Dependencies,
  userId: string,
  batch: ObligationBatch,
): Promise<ObligationBatchResponse> {
  const corporationIds = await listOwningCorporationIds(dependencies.db, userId, batch.ids);
  if (corporationIds.length === 0) throw new NotFoundError("Obligation");
  const { isApplicable, apply } = ACTION_HANDLERS[batch.action];
  const remainingIds = new Set(batch.ids.map((id) => id.toLowerCase()));
  const updatedIds: string[] = [];
  await editCalendars(dependencies, userId, corporationIds, (calendar, today) => ({
    obligations: calendar.obligations.flatMap((row) => {
      if (!remainingIds.has(row.id) || row.suspendedOn !== null || !isApplicable(row)) return row;
      remainingIds.delete(row.id);
      updatedIds.push(row.id);
      return apply(row, batch.filedDate ?? today) ?? [];
    }),
  }));
  return { updatedIds, skippedIds: [...remainingIds] };
}
