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

/** Completes a financial-statements row whose year a recorded meeting already dealt with. */
export function completeIfPresented(row: TrackedObligation, series: Series, facts: Facts): TrackedObligation {
  if (series.kind !== "statements" || row.eventId !== null) return row;
  const meeting = facts.meetings.find(({ yearEnd }) => yearEnd === row.periodEnd);
  return meeting ? completeByMeeting(row, meeting) : row;
}
