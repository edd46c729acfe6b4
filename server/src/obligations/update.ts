import { randomUUID } from "node:crypto";
import { getRule, reopenObligation, type TrackedObligation } from "@jalon/calendar";
import type { IsoDate, ObligationUpdate } from "@jalon/contract";
import type { StoredCalendar } from "../calendars/queries.ts";
import type { CalendarPatch } from "../calendars/recalculate.ts";
import { buildEvent, findDuplicateMeeting, recordEvent, removeEvent } from "../events/edits.ts";
import { InvalidInputError, NotFoundError } from "../http/errors.ts";

function replaceObligation(calendar: StoredCalendar, replacement: TrackedObligation): CalendarPatch {
  return { obligations: calendar.obligations.map((row) => (row.id === replacement.id ? replacement : row)) };
}

/** The event is the only record of a meeting; reconciliation decides which rows it completes. */
function recordMeeting(
  calendar: StoredCalendar,
  row: TrackedObligation,
  { filedDate, note, forYearEnd }: ObligationUpdate,
): CalendarPatch {
  if (!filedDate) throw new InvalidInputError({ filedDate: "required" });
  if (filedDate < calendar.profile.incorporationDate)
    throw new InvalidInputError({ filedDate: "date_before_incorporation" });
  const input = { type: "annual_meeting", date: filedDate, note, forYearEnd } as const;
  const newEvent = buildEvent(randomUUID(), calendar.id, input);
  const existing =
    calendar.events.find(({ id }) => id === row.completedByEventId) ??
    findDuplicateMeeting(calendar, newEvent);
  if (!existing) return recordEvent(calendar, newEvent);
  const event = buildEvent(existing.id, calendar.id, {
    ...input,
    note: note || existing.note,
    forYearEnd: forYearEnd === undefined ? existing.forYearEnd : forYearEnd,
  });
  return recordEvent(calendar, event);
}

/** Marks one obligation done or not required, or undoes that. */
export function updateObligation(
  calendar: StoredCalendar,
  obligationId: string,
  update: ObligationUpdate,
  today: IsoDate,
): CalendarPatch {
  const row = calendar.obligations.find(({ id }) => id === obligationId);
  if (!row || row.suspendedOn !== null) throw new NotFoundError("Obligation");
  const isMeeting = getRule(row.ruleCode).kind === "meeting";
  const notRequired = update.notRequired ?? false;

  if (!update.done && !notRequired) {
    if (isMeeting && row.completedByEventId) return removeEvent(calendar, row.completedByEventId);
    return row.isDone ? replaceObligation(calendar, reopenObligation(row)) : {};
  }
  if (isMeeting && !notRequired) return recordMeeting(calendar, row, update);
  return replaceObligation(calendar, {
    ...row,
    isDone: true,
    notRequired,
    filedDate: notRequired ? null : (update.filedDate ?? row.filedDate ?? today),
    note: update.note?.trim() ?? row.note,
  });
}
