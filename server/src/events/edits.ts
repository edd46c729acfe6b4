import { collectFacts } from "@jalon/calendar";
import { type CorporationEvent, type EventInput, type FieldProblems, MAX_EVENTS } from "@jalon/contract";
import type { StoredCalendar } from "../calendars/queries.ts";
import type { CalendarPatch } from "../calendars/recalculate.ts";
import { HttpError, InvalidInputError } from "../http/errors.ts";

export function buildEvent(
  id: string,
  corporationId: string,
  { type, date, note, forYearEnd }: EventInput,
): CorporationEvent {
  return {
    id: id.toLowerCase(),
    corporationId: corporationId.toLowerCase(),
    type,
    date,
    note: note?.trim() ?? "",
    forYearEnd: type === "annual_meeting" ? (forYearEnd ?? null) : null,
  };
}

type EventHistory = Pick<StoredCalendar, "profile" | "events">;

function upsertEvent(events: CorporationEvent[], event: CorporationEvent): CorporationEvent[] {
  return [...events.filter(({ id }) => id !== event.id), event];
}

function isValidYearEnd({ profile, events }: EventHistory, event: CorporationEvent): boolean {
  const storedYearEnd = events.find(({ id }) => id === event.id)?.forYearEnd;
  if (event.forYearEnd === null || (event.forYearEnd === storedYearEnd && event.forYearEnd < event.date))
    return true;
  const { meetings } = collectFacts(profile, upsertEvent(events, event), event.date);
  return meetings.some(({ eventId, yearEnd }) => eventId === event.id && yearEnd === event.forYearEnd);
}

/** Returns the recorded meeting that has the date of `event` and deals with the same year end. */
export function findDuplicateMeeting(
  { profile, events }: EventHistory,
  event: CorporationEvent,
): CorporationEvent | undefined {
  const { meetings } = collectFacts(profile, upsertEvent(events, event), event.date);
  const meeting = meetings.find(({ eventId }) => eventId === event.id);
  const duplicate = meetings.find(
    (other) => other !== meeting && other.date === event.date && other.yearEnd === meeting?.yearEnd,
  );
  return events.find(({ id }) => id === duplicate?.eventId);
}

/** Checks `event` against the corporation's profile and its other events. */
export function findEventProblems(history: EventHistory, event: CorporationEvent): FieldProblems | undefined {
  if (event.date < history.profile.incorporationDate) return { date: "date_before_incorporation" };
  return isValidYearEnd(history, event) ? undefined : { forYearEnd: "invalid_meeting_year_end" };
}

/** Adds `event`, or replaces the one with its id. */
export function recordEvent(calendar: StoredCalendar, event: CorporationEvent): CalendarPatch {
  const events = upsertEvent(calendar.events, event);
  if (events.length > MAX_EVENTS)
    throw new HttpError(409, "event_limit", `A corporation holds at most ${MAX_EVENTS} events`);
  const problems = findEventProblems(calendar, event);
  if (problems) throw new InvalidInputError(problems);
  const stored = calendar.events.find(({ id }) => id === event.id);
  // A note affects no deadline, so editing it must not count as recording the event again.
  const isNoteEdit =
    stored?.type === event.type && stored.date === event.date && stored.forYearEnd === event.forYearEnd;
  return isNoteEdit ? { events } : { events, changedEventId: event.id };
}

export function removeEvent(calendar: StoredCalendar, eventId: string): CalendarPatch {
  return { events: calendar.events.filter(({ id }) => id !== eventId), changedEventId: eventId };
}
