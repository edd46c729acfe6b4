import { countDaysBetween, type IsoDate } from "./date.ts";
import type { Status } from "./obligation.ts";

export const DUE_SOON_DAYS = 7;

/** A measured obligation has no opening day, and counts as open this many days before it is due. */
const MEASURED_OPEN_DAYS = 30;

interface StatusInput {
  openDate: IsoDate | null;
  dueDate: IsoDate;
  /** The last known status. "done" and "unconfirmed" change only by a user's action. */
  status?: Status | null;
}

export function computeStatus({ openDate, dueDate, status }: StatusInput, today: IsoDate): Status {
  if (status === "done" || status === "unconfirmed") return status;
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) return "overdue";
  if (daysLeft <= DUE_SOON_DAYS) return "due_soon";
  const isOpen = openDate === null ? daysLeft <= MEASURED_OPEN_DAYS : openDate <= today;
  return isOpen ? "open" : "upcoming";
}
