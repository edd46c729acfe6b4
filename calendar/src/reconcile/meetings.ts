import type { Deadline } from "../deadline.ts";
import type { Facts, Meeting } from "../facts.ts";
import type { Series } from "./series.ts";
import { reopenObligation, type TrackedObligation } from "./tracked-obligation.ts";

function completeByMeeting(row: TrackedObligation, meeting: Meeting): TrackedObligation {
  return {
    ...row,
    isDone: true,
    filedDate: meeting.date,
    completedByEventId: meeting.eventId,
    suspendedOn: null,
  };
}

function isCompletedBy(meeting: Meeting, row: TrackedObligation, series: Series): boolean {
  if (series.kind === "statements" && row.eventId === null) return meeting.yearEnd === row.periodEnd;
  if (series.frequency === "once") return true;
  const isSetByEarlierMeeting = row.eventId !== meeting.eventId && row.periodEnd <= meeting.date;
  if (row.eventId !== null && !isSetByEarlierMeeting) return false;
  return series.deadlines.every((nextDeadline) => nextDeadline.dueDate > row.dueDate);
}

/**
 * Applies a just-recorded, edited or deleted event to the rows of a meeting or statements rule: reopens those
 * that it no longer completes, and completes those that it does.
 */
export function applyMeetingEvent(series: Series, facts: Facts, eventId: string): TrackedObligation[] {
  if (series.kind !== "meeting" && series.kind !== "statements") return series.rows;
  const meeting = facts.meetings.find((candidate) => candidate.eventId === eventId);
  return series.rows.map((row) => {
    if (row.isDone && row.completedByEventId !== eventId) return row;
    if (meeting && isCompletedBy(meeting, row, series)) return completeByMeeting(row, meeting);
    return row.isDone ? completeIfPresented(reopenObligation(row), series, facts) : row;
  });
}

/** Returns the recorded meeting that dealt with the year of a financial-statements deadline. */
export function findPresentingMeeting(deadline: Deadline, series: Series, facts: Facts): Meeting | undefined {
  if (series.kind !== "statements" || deadline.eventId !== null) return undefined;
  return facts.meetings.find(({ yearEnd }) => yearEnd === deadline.periodEnd);
}

export function completeIfPresented(row: TrackedObligation, series: Series, facts: Facts): TrackedObligation {
  const meeting = findPresentingMeeting(row, series, facts);
  return meeting ? completeByMeeting(row, meeting) : row;
}
