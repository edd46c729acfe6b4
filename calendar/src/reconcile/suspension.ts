import type { IsoDate } from "@jalon/contract";
import type { TrackedObligation } from "./tracked-obligation.ts";

export function suspendObligation(row: TrackedObligation, today: IsoDate): TrackedObligation {
  return row.isDone || row.suspendedOn !== null ? row : { ...row, suspendedOn: today };
}

/** Nothing is known of a deadline that passed while its row was suspended. */
export function isLapsedInSuspension({ suspendedOn, dueDate }: TrackedObligation, today: IsoDate): boolean {
  return suspendedOn !== null && suspendedOn <= dueDate && dueDate < today;
}

export function resumeObligation(row: TrackedObligation, today: IsoDate): TrackedObligation {
  if (row.suspendedOn === null) return row;
  return { ...row, suspendedOn: null, isUnconfirmed: row.isUnconfirmed || isLapsedInSuspension(row, today) };
}
