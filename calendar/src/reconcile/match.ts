import { countDaysBetween, type Frequency } from "@jalon/contract";
import type { Deadline } from "../deadline.ts";
import type { TrackedObligation } from "./tracked-obligation.ts";

/** Half a period: how far an occurrence can move and still be the same obligation. */
export const HALF_PERIOD_DAYS: Record<Frequency, number> = {
  once: 183,
  per_event: 0,
  yearly: 183,
  quarterly: 46,
  monthly: 15,
  twice_monthly: 7,
  four_times_monthly: 3,
};

/** Returns how far apart the two are in days, or Infinity if they cannot be the same obligation. */
function measureDistance(row: TrackedObligation, deadline: Deadline, frequency: Frequency): number {
  const isSetByMeeting = frequency === "yearly" && (row.eventId !== null || deadline.eventId !== null);
  // The one open deadline of a one-off rule, or after the latest meeting, is the same however far it moves.
  if (!row.isDone && (isSetByMeeting || frequency === "once"))
    return Math.abs(countDaysBetween(row.dueDate, deadline.dueDate));
  if (isSetByMeeting) return row.dueDate === deadline.dueDate ? 0 : Infinity;
  const distance = Math.abs(countDaysBetween(row.periodEnd, deadline.periodEnd));
  return distance <= HALF_PERIOD_DAYS[frequency] ? distance : Infinity;
}

/** Pairs the stored rows of one rule with its deadlines: by event, then by date, then by the nearest period. */
export function matchObligations(
  rows: readonly TrackedObligation[],
  deadlines: readonly Deadline[],
  frequency: Frequency,
): Map<Deadline, TrackedObligation> {
  const matches = new Map<Deadline, TrackedObligation>();
  const unmatchedRows = new Set(rows);

  function pairIfFree(deadline: Deadline, row: TrackedObligation | undefined): void {
    if (row && !matches.has(deadline) && unmatchedRows.delete(row)) matches.set(deadline, row);
  }

  const rowsByEvent = new Map(rows.map((row) => [row.eventId, row]));
  for (const deadline of deadlines)
    if (deadline.eventId !== null) pairIfFree(deadline, rowsByEvent.get(deadline.eventId));

  const rowsByPeriodEnd = new Map([...unmatchedRows].map((row) => [row.periodEnd, row]));
  for (const deadline of deadlines) pairIfFree(deadline, rowsByPeriodEnd.get(deadline.periodEnd));

  const unmatchedDeadlines = deadlines.filter((deadline) => !matches.has(deadline));
  const candidates = [...unmatchedRows]
    .flatMap((row) =>
      unmatchedDeadlines.map((deadline) => ({
        row,
        deadline,
        distance: measureDistance(row, deadline, frequency),
      })),
    )
    .filter(({ distance }) => distance < Infinity)
    // Done rows choose first, so that a filing is never asked for twice.
    .sort(
      (first, second) =>
        Number(second.row.isDone) - Number(first.row.isDone) || first.distance - second.distance,
    );
  for (const { row, deadline } of candidates) pairIfFree(deadline, row);
  return matches;
}
