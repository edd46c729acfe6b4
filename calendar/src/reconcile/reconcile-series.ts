import { getHorizonEnd, type IsoDate, shiftYears } from "@jalon/contract";
import { addDays, getEarlierDate } from "../dates.ts";
import { type Deadline, isSameDeadline } from "../deadline.ts";
import type { Facts } from "../facts.ts";
import { matchObligations } from "./match.ts";
import { completeIfPresented, findPresentingMeeting } from "./meetings.ts";
import type { Series } from "./series.ts";
import { isLapsedInSuspension, resumeObligation, suspendObligation } from "./suspension.ts";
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

/** A recorded meeting completes only a row that is new to its period, so that a user's Undo holds. */
function isSamePeriod(row: TrackedObligation | undefined, deadline: Deadline): boolean {
  return row?.periodEnd === deadline.periodEnd;
}

/** Tells whether "Were these filed?" asks about the past deadline at `index`. */
function needsConfirmation(
  series: Series,
  index: number,
  followingRow: TrackedObligation | undefined,
  today: IsoDate,
): boolean {
  const [deadline, following] = series.deadlines.slice(index, index + 2);
  if (!deadline) return false;
  // Confirming the period before an overdue one detects arrears. Events are independent of each other.
  if (followingRow && isOverdue(followingRow, today) && series.frequency !== "per_event") return true;
  if (following && following.dueDate < today) return false;
  const isPendingMeeting = series.kind === "meeting" && deadline.eventId !== null;
  return isPendingMeeting || deadline.dueDate >= shiftYears(today, -1);
}

/** Moves an open row to `deadline`. A date that moves into the past becomes unconfirmed, not overdue. */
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
function resolveUnmatchedRow(
  row: TrackedObligation,
  series: Series,
  context: ReconcileContext,
): TrackedObligation | undefined {
  if (row.isDone) return row;
  if (isStartedByChangedEvent(row, context)) return undefined;
  if (row.orphanState !== null) return row;
  const { today } = context.facts;
  const isSupersededByMeeting =
    context.changedEventId !== undefined && (series.kind === "meeting" || row.eventId !== null);
  const isKnownOwed = row.periodStart <= today && !row.isUnconfirmed && !isLapsedInSuspension(row, today);
  return isKnownOwed && !isSupersededByMeeting ? { ...row, orphanState: "unanswered" } : undefined;
}

/** A row that a meeting completed never matches the deadline of the next meeting. */
function matchSeries(
  { kind, rows, deadlines, frequency }: Series,
  facts: Facts,
): Map<Deadline, TrackedObligation> {
  const matchableRows = kind === "meeting" ? rows.filter((row) => row.completedByEventId === null) : rows;
  return matchObligations(matchableRows, deadlines, frequency, facts.fiscalCalendar);
}

/** Returns the rows of an archived or delegated rule. None is added or moved, but an edit still withdraws them. */
export function suspendSeries(series: Series, context: ReconcileContext): TrackedObligation[] {
  const matchedRows = new Set(matchSeries(series, context.facts).values());
  return series.rows
    .flatMap((row) => (matchedRows.has(row) ? row : (resolveUnmatchedRow(row, series, context) ?? [])))
    .map((row) => suspendObligation(row, context.facts.today));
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
  const matches = matchSeries(series, facts);
  const openDeadlines = series.deadlines.filter((deadline) => {
    const stored = matches.get(deadline);
    if (deadline.dueDate < today || stored?.isDone) return false;
    return isSamePeriod(stored, deadline) || !findPresentingMeeting(deadline, series, facts);
  });
  const horizonEnd = getHorizonEnd(today);
  // The next open deadline is listed however far out it is.
  const unlistedDeadlines = openDeadlines.slice(1).filter((deadline) => deadline.dueDate > horizonEnd);

  function reconcileDeadline(
    deadline: Deadline,
    index: number,
    followingRow: TrackedObligation | undefined,
  ): TrackedObligation | undefined {
    const stored = matches.get(deadline);
    if (stored?.isDone) return stored;
    if (unlistedDeadlines.includes(deadline)) return undefined;
    if (!stored) {
      const isUnconfirmed =
        deadline.dueDate < context.trackedSince && !isStartedByChangedEvent(deadline, context);
      if (isUnconfirmed && !needsConfirmation(series, index, followingRow, today)) return undefined;
      return completeIfPresented(trackDeadline(deadline, context.createId(), isUnconfirmed), series, facts);
    }
    const row = moveObligation(resumeObligation(stored, today), deadline, context);
    // A lapsed notice is always kept, because no answer about a later event would bring it back.
    const isNewlyUnconfirmed =
      (isLapsedInSuspension(stored, today) && series.frequency !== "per_event") ||
      isStartedByChangedEvent(stored, context) ||
      (stored.isUnconfirmed && stored.dueDate !== row.dueDate);
    if (row.isUnconfirmed && isNewlyUnconfirmed && !needsConfirmation(series, index, followingRow, today))
      return undefined;
    return isSamePeriod(stored, deadline) ? row : completeIfPresented(row, series, facts);
  }

  const rows: TrackedObligation[] = [];
  let followingRow: TrackedObligation | undefined;
  for (const [index, deadline] of [...series.deadlines.entries()].reverse()) {
    followingRow = reconcileDeadline(deadline, index, followingRow);
    if (followingRow) rows.push(followingRow);
  }
  const matchedRows = new Set(matches.values());
  for (const stored of series.rows) {
    const row = matchedRows.has(stored) ? undefined : resolveUnmatchedRow(stored, series, context);
    if (row) rows.push(resumeObligation(row, today));
  }
  return { rows, nextRollDate: findNextRollDate(openDeadlines, unlistedDeadlines[0]) };
}
