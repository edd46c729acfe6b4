import { createHash, randomUUID } from "node:crypto";
import { isPending, listChanges, reconcileCalendar, type ReconcileOptions, RULES } from "@jalon/calendar";
import type { DeadlineChange, IsoDate } from "@jalon/contract";
import type { StoredCalendar } from "./queries.ts";
import { isAwaitingConfirmation, toObligation } from "./responses.ts";

/** Changes with any rule's version or wording, which has the roll recalculate every corporation. */
export const LIBRARY_VERSION = createHash("sha256").update(JSON.stringify(RULES)).digest("hex").slice(0, 16);

export type CalendarPatch = Partial<
  Pick<StoredCalendar, "profile" | "feedToken" | "archived" | "delegatedRules" | "events" | "obligations">
> & {
  /** The event that the patch records, edits or deletes. */
  changedEventId?: string;
};

export type CalendarEdit = (calendar: StoredCalendar, today: IsoDate) => CalendarPatch;

type DerivedField =
  | "prompts"
  | "nextRollDate"
  | "nextObligation"
  | "unconfirmedCount"
  | "reconciledOn"
  | "libraryVersion"
  | "revision";

export interface Recalculation {
  /** As stored; undefined for a new corporation. */
  before: StoredCalendar | undefined;
  after: StoredCalendar;
  changes: DeadlineChange[];
}

/** Returns `calendar` with its obligations and derived columns brought up to `options.today`. */
export function reconcileStoredCalendar(
  calendar: Omit<StoredCalendar, DerivedField>,
  options: Omit<ReconcileOptions, "createId">,
): StoredCalendar {
  const { obligations, prompts, nextRollDate } = reconcileCalendar(calendar, {
    ...options,
    createId: randomUUID,
  });
  const nextRow = obligations.find(isPending);
  return {
    ...calendar,
    obligations,
    prompts,
    nextRollDate,
    nextObligation: nextRow ? toObligation(nextRow, calendar.id, options.today) : null,
    unconfirmedCount: obligations.filter(isAwaitingConfirmation).length,
    reconciledOn: options.today,
    libraryVersion: LIBRARY_VERSION,
    revision: randomUUID(),
  };
}

/** Applies the passing of time and any amended rule. Returns `calendar` itself when neither affects it. */
export function rollCalendar(calendar: StoredCalendar, today: IsoDate): StoredCalendar {
  if (calendar.libraryVersion !== LIBRARY_VERSION) return reconcileStoredCalendar(calendar, { today });
  if (calendar.nextRollDate === null || calendar.nextRollDate > today) return calendar;
  return reconcileStoredCalendar(calendar, { today, trackedSince: calendar.reconciledOn });
}

/** Rolls first, so that the result does not depend on whether the daily job has run. */
export function applyEdit(
  before: StoredCalendar,
  edit: CalendarEdit,
  today: IsoDate,
  now: Date,
): Recalculation {
  const rolled = rollCalendar(before, today);
  const { changedEventId, ...patch } = edit(rolled, today);
  const after = reconcileStoredCalendar(
    { ...rolled, ...patch, updatedAt: now },
    { today, changedEventId, previousProfile: patch.profile && rolled.profile },
  );
  return { before, after, changes: listChanges(rolled.obligations, after.obligations) };
}
