import { countDaysBetween, type Frequency, groupBy } from "@jalon/contract";
import type { Deadline } from "../deadline.ts";
import { type FiscalCalendar, isFiscalPeriodAfterChange } from "../fiscal-calendar.ts";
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

function isCountedFromMeeting(row: TrackedObligation, deadline: Deadline, frequency: Frequency): boolean {
  return frequency === "yearly" && (row.eventId !== null || deadline.eventId !== null);
}

/** Tells whether a done `row` cannot be the filing that `deadline` asks for, so that matching would hide it. */
function isDifferentFiling(
  row: TrackedObligation,
  deadline: Deadline,
  frequency: Frequency,
  fiscalCalendar: FiscalCalendar,
): boolean {
  if (!row.isDone) return false;
  // A meeting deals only with periods that ended before it.
  const meetingDate = row.completedByEventId === null ? null : row.filedDate;
  if (meetingDate !== null && deadline.periodEnd >= meetingDate) return true;
  if (isCountedFromMeeting(row, deadline, frequency))
    return Math.abs(countDaysBetween(row.dueDate, deadline.dueDate)) > HALF_PERIOD_DAYS.yearly;
  // Unlike a correction, a year-end change starts new periods, which an earlier period's filing does not cover.
  return (
    deadline.periodEnd > row.periodEnd &&
    isFiscalPeriodAfterChange(fiscalCalendar, { start: deadline.periodStart, end: deadline.periodEnd })
  );
}

/** Done rows are matched first, so that a filing is never asked for twice. */
function compareDoneFirst(first: TrackedObligation, second: TrackedObligation): number {
  return Number(second.isDone) - Number(first.isDone);
}

/** Returns how far apart the two are in days, or Infinity if they cannot be the same obligation. */
function measureDistance(row: TrackedObligation, deadline: Deadline, frequency: Frequency): number {
  const isSetByMeeting = isCountedFromMeeting(row, deadline, frequency);
  // The one open deadline of a one-off rule, or after the latest meeting, is the same however far it moves.
  if (!row.isDone && (isSetByMeeting || frequency === "once"))
    return Math.abs(countDaysBetween(row.dueDate, deadline.dueDate));
  if (isSetByMeeting) return row.dueDate === deadline.dueDate ? 0 : Infinity;
  const distance = Math.abs(countDaysBetween(row.periodEnd, deadline.periodEnd));
  return distance <= HALF_PERIOD_DAYS[frequency] ? distance : Infinity;
}

/** Pairs the stored rows of one rule with its deadlines: by event, by period end, by period start, then by distance. */
export function matchObligations(
  rows: readonly TrackedObligation[],
  deadlines: readonly Deadline[],
  frequency: Frequency,
  fiscalCalendar: FiscalCalendar,
): Map<Deadline, TrackedObligation> {
  const matches = new Map<Deadline, TrackedObligation>();
  const unmatchedRows = new Set(rows);

  function addMatchIfAvailable(deadline: Deadline, row: TrackedObligation | undefined): void {
    if (!row || matches.has(deadline) || isDifferentFiling(row, deadline, frequency, fiscalCalendar)) return;
    if (unmatchedRows.delete(row)) matches.set(deadline, row);
  }

  const eventRows = rows.filter((row) => row.eventId !== null).sort(compareDoneFirst);
  const rowsByEvent = groupBy(eventRows, (row) => row.eventId);
  for (const deadline of deadlines)
    for (const row of rowsByEvent.get(deadline.eventId) ?? []) addMatchIfAvailable(deadline, row);

  const rowsByPeriodEnd = new Map([...unmatchedRows].map((row) => [row.periodEnd, row]));
  for (const deadline of deadlines) addMatchIfAvailable(deadline, rowsByPeriodEnd.get(deadline.periodEnd));

  const unmatchedDeadlines = deadlines.filter((deadline) => !matches.has(deadline));
  // A done row stays with its period when a year-end change shortens it.
  const doneRowsByPeriodStart = new Map(
    [...unmatchedRows].filter((row) => row.isDone).map((row) => [row.periodStart, row]),
  );
  for (const deadline of unmatchedDeadlines) {
    const row = doneRowsByPeriodStart.get(deadline.periodStart);
    if (row && deadline.periodEnd < row.periodEnd) addMatchIfAvailable(deadline, row);
  }

  const candidates = [...unmatchedRows]
    .flatMap((row) =>
      unmatchedDeadlines.map((deadline) => ({
        row,
        deadline,
        distance: measureDistance(row, deadline, frequency),
      })),
    )
    .filter(({ distance }) => distance < Infinity)
    .sort((first, second) => compareDoneFirst(first.row, second.row) || first.distance - second.distance);
  for (const { row, deadline } of candidates) addMatchIfAvailable(deadline, row);
  return matches;
}
