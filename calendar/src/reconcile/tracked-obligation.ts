import type { DetailedObligation, IsoDate, Profile } from "@jalon/contract";
import type { Deadline } from "../deadline.ts";
import type { RecordedEvent } from "../facts.ts";

/** A deadline together with what is known about its filing. */
export interface TrackedObligation extends Deadline {
  id: string;
  isDone: boolean;
  filedDate: IsoDate | null;
  notRequired: boolean;
  note: string;
  /** The meeting that made this row done. */
  completedByEventId: string | null;
  /** It was already past when it appeared. The flag outlives being done, so that Undo restores it. */
  isUnconfirmed: boolean;
  orphanState: DetailedObligation["orphanState"];
  /** The day its corporation was archived or its rule delegated. A suspended row is hidden and frozen. */
  suspendedOn: IsoDate | null;
}

/** Everything stored about one corporation that decides its calendar. */
export interface CalendarState {
  profile: Profile;
  events: readonly RecordedEvent[];
  archived: boolean;
  delegatedRules: readonly string[];
  obligations: readonly TrackedObligation[];
}

export function trackDeadline(deadline: Deadline, id: string, isUnconfirmed: boolean): TrackedObligation {
  return {
    id,
    isDone: false,
    filedDate: null,
    notRequired: false,
    note: "",
    completedByEventId: null,
    isUnconfirmed,
    orphanState: null,
    suspendedOn: null,
    ...deadline,
  };
}

/** A pending row is known to be owed and is on the calendar. */
export function isPending(row: TrackedObligation): boolean {
  return !row.isDone && !row.isUnconfirmed && row.suspendedOn === null;
}

export function isOverdue(row: TrackedObligation, today: IsoDate): boolean {
  return isPending(row) && row.dueDate < today;
}

export function reopenObligation(row: TrackedObligation): TrackedObligation {
  return { ...row, isDone: false, filedDate: null, notRequired: false, note: "", completedByEventId: null };
}
