import { getHorizonEnd, type IsoDate, shiftYears } from "@jalon/contract";
import { addDays, getEarlierDate } from "../dates.ts";
import { type Deadline, isSameDeadline } from "../deadline.ts";
import type { Facts } from "../facts.ts";
import { matchObligations } from "./match.ts";
import { completeIfPresented, findPresentingMeeting } from "./meetings.ts";
import type { Series } from "./series.ts";
import { isLapsedInSuspension, resumeObligation } from "./suspension.ts";
import { isOverdue, trackDeadline, type TrackedObligation } from "./tracked-obligation.ts";

export interface ReconcileContext {
  facts: Facts;
  /** A deadline due since this day would have been on the calendar before it passed. */
  trackedSince: IsoDate;
  /** The event that was just recorded, edited or deleted. */
  changedEventId: string | undefined;
  createId: () => string;
}

export interface SeriesResult {
  rows: TrackedObligation[];
  /** The first day on which the passing of time adds a row. */
  nextRollDate: IsoDate | undefined;
}

function isStartedByChangedEvent({ eventId }: Deadline, context: ReconcileContext): boolean {
  return eventId === context.changedEventId;
}

/** Tells whether "Were these filed?" asks about the past deadline at `index`. */
function isWorthAsking(
  series: Series,
  index: number,
  followingRow: TrackedObligation | undefined,
  today: IsoDate,
): boolean {
  const [deadline, following] = series.deadlines.slice(index, index + 2);
  if (!deadline) return false;
  // Asking about the period before an overdue one brings arrears out. Events are independent of each other.
  if (followingRow && isOverdue(followingRow, today) && series.frequency !== "per_event") return true;
  if (following && following.dueDate < today) return false;
  const isPendingMeeting = series.kind === "meeting" && deadline.eventId !== null;
  return isPendingMeeting || deadline.dueDate >= shiftYears(today, -1);
}

/** Moves an open row to `deadline`. A date that moves into the past is not called overdue on a guess. */
function moveObligation(
  row: TrackedObligation,
  deadline: Deadline,
  context: ReconcileContext,
): TrackedObligation {
  const { today } = context.facts;
  // A row is no longer known to be overdue once the event that made it so is withdrawn.
  const isKnownOverdue = isOverdue(row, today) && !isStartedByChangedEvent(row, context);
  const isUnconfirmed =
    deadline.dueDate < today && !isKnownOverdue && !isStartedByChangedEvent(deadline, context);
  const isUnchanged =
    row.isUnconfirmed === isUnconfirmed && row.orphanState === null && isSameDeadline(row, deadline);
  return isUnchanged ? row : { ...row, ...deadline, isUnconfirmed, orphanState: null };
}

/** Returns what becomes of a row that no deadline matches; undefined removes it. */
function retainUnmatched(
  stored: TrackedObligation,
  series: Series,
  context: ReconcileContext,
): TrackedObligation | undefined {
  if (stored.isDone) return stored;
  const { today } = context.facts;
  const row = resumeObligation(stored, today);
  if (isStartedByChangedEvent(row, context)) return undefined;
  if (row.orphanState !== null) return row;
  const isSupersededByMeeting =
    context.changedEventId !== undefined && (series.kind === "meeting" || row.eventId !== null);
  if (isSupersededByMeeting || stored.isUnconfirmed || row.periodStart > today) return undefined;
  return { ...row, orphanState: "unanswered" };
}

/** A deadline is listed once it is twelve months away, or once the open one before it has passed. */
function findNextRollDate(
  openDeadlines: Deadline[],
  firstUnlisted: Deadline | undefined,
): IsoDate | undefined {
  const lastListed = firstUnlisted && openDeadlines[openDeadlines.indexOf(firstUnlisted) - 1];
  return lastListed && getEarlierDate(shiftYears(firstUnlisted.dueDate, -1), addDays(lastListed.dueDate, 1));
}

/** Brings the rows of one active rule in line with its deadlines. */
export function reconcileSeries(series: Series, context: ReconcileContext): SeriesResult {
  const { facts } = context;
  const { today } = facts;
  const matchableRows =
    series.kind === "meeting" ? series.rows.filter((row) => row.completedByEventId === null) : series.rows;
  const matches = matchObligations(matchableRows, series.deadlines, series.frequency);
  const openDeadlines = series.deadlines.filter(
    (deadline) =>
      deadline.dueDate >= today &&
      !(matches.get(deadline)?.isDone ?? findPresentingMeeting(deadline, series, facts)),
  );
  const horizonEnd = getHorizonEnd(today);
  // The next open deadline is listed however far out it is.
  const unlisted = openDeadlines.slice(1).filter((deadline) => deadline.dueDate > horizonEnd);

  function reconcileDeadline(
    deadline: Deadline,
    index: number,
    followingRow: TrackedObligation | undefined,
  ): TrackedObligation | undefined {
    const stored = matches.get(deadline);
    if (stored?.isDone) return stored;
    if (unlisted.includes(deadline)) return undefined;
    if (!stored) {
      const isUnconfirmed =
        deadline.dueDate < context.trackedSince && !isStartedByChangedEvent(deadline, context);
      if (isUnconfirmed && !isWorthAsking(series, index, followingRow, today)) return undefined;
      return completeIfPresented(trackDeadline(deadline, context.createId(), isUnconfirmed), series, facts);
    }
    const row = moveObligation(resumeObligation(stored, today), deadline, context);
    const isNewQuestion =
      isLapsedInSuspension(stored, today) ||
      isStartedByChangedEvent(stored, context) ||
      (stored.isUnconfirmed && stored.dueDate !== row.dueDate);
    return row.isUnconfirmed && isNewQuestion && !isWorthAsking(series, index, followingRow, today)
      ? undefined
      : row;
  }

  const rows: TrackedObligation[] = [];
  let followingRow: TrackedObligation | undefined;
  for (const [index, deadline] of [...series.deadlines.entries()].reverse()) {
    followingRow = reconcileDeadline(deadline, index, followingRow);
    if (followingRow) rows.push(followingRow);
  }
  const matchedRows = new Set(matches.values());
  for (const stored of series.rows) {
    const row = matchedRows.has(stored) ? undefined : retainUnmatched(stored, series, context);
    if (row) rows.push(row);
  }
  return { rows, nextRollDate: findNextRollDate(openDeadlines, unlisted[0]) };
}
