import { collectFacts } from "@jalon/calendar";
import { type CorporationEvent, type EventInput, MAX_EVENTS } from "@jalon/contract";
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

function isValidYearEnd(
  calendar: StoredCalendar,
  events: CorporationEvent[],
  event: CorporationEvent,
): boolean {
  const storedYearEnd = calendar.events.find(({ id }) => id === event.id)?.forYearEnd;
  if (event.forYearEnd === null || (event.forYearEnd === storedYearEnd && event.forYearEnd < event.date))
    return true;
  const { meetings } = collectFacts(calendar.profile, events, event.date);
  return meetings.some(({ eventId, yearEnd }) => eventId === event.id && yearEnd === event.forYearEnd);
}

/** Adds `event`, or replaces the one with its id. */
export function recordEvent(calendar: StoredCalendar, event: CorporationEvent): CalendarPatch {
  const events = [...calendar.events.filter(({ id }) => id !== event.id), event];
  if (events.length > MAX_EVENTS)
    throw new HttpError(409, "event_limit", `A corporation holds at most ${MAX_EVENTS} events`);
  if (event.date < calendar.profile.incorporationDate)
    throw new InvalidInputError({ date: "date_before_incorporation" });
  if (!isValidYearEnd(calendar, events, event))
    throw new InvalidInputError({ forYearEnd: "invalid_meeting_year_end" });
  return { events, changedEventId: event.id };
}

export function removeEvent(calendar: StoredCalendar, eventId: string): CalendarPatch {
  return { events: calendar.events.filter(({ id }) => id !== eventId), changedEventId: eventId };
}
