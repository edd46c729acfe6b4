import {
  type CorporationEvent,
  type IsoDate,
  type Profile,
  type ResolvedProfile,
  resolveProfile,
} from "@jalon/contract";
import { addDays, compareDates, getEarlierDate } from "./dates.ts";
import {
  createFiscalCalendar,
  findYearEndBefore,
  findYearEndOnOrAfter,
  type FiscalCalendar,
} from "./fiscal-calendar.ts";

export type RecordedEvent = Pick<CorporationEvent, "id" | "type" | "date" | "forYearEnd">;

export interface Meeting {
  eventId: string;
  date: IsoDate;
  /** The year end that the meeting dealt with; undefined for a meeting held in the first year. */
  yearEnd: IsoDate | undefined;
}

/** Everything that rules are evaluated against. */
export interface Facts {
  /** The profile as answered, which tells an answer from a default. */
  answers: Profile;
  profile: ResolvedProfile;
  /** Ascending by date. */
  events: RecordedEvent[];
  /** Ascending by date, then by year end. */
  meetings: Meeting[];
  fiscalCalendar: FiscalCalendar;
  today: IsoDate;
}

const HALF_YEAR_DAYS = 183;

function resolveMeetingYearEnd(
  calendar: FiscalCalendar,
  { date, forYearEnd }: RecordedEvent,
): IsoDate | undefined {
  const lastYearEnd = findYearEndBefore(calendar, date);
  if (lastYearEnd === undefined || forYearEnd === null) return lastYearEnd;
  // After the profile's year end is corrected, `forYearEnd` stands for the nearest actual year end.
  const isYearEnd = findYearEndOnOrAfter(calendar, forYearEnd) === forYearEnd;
  const yearEnd = isYearEnd
    ? forYearEnd
    : findYearEndOnOrAfter(calendar, addDays(forYearEnd, -HALF_YEAR_DAYS));
  return getEarlierDate(yearEnd, lastYearEnd);
}

export function collectFacts(
  answers: Profile,
  recordedEvents: readonly RecordedEvent[],
  today: IsoDate,
): Facts {
  const profile = resolveProfile(answers);
  // Correcting the incorporation date can leave events from before the corporation existed.
  const events = recordedEvents
    .filter((event) => event.date >= profile.incorporationDate)
    .sort((first, second) => compareDates(first.date, second.date));
  const changeDates = events.filter((event) => event.type === "fye_change").map((event) => event.date);
  const fiscalCalendar = createFiscalCalendar(profile, changeDates);
  const meetings = events
    .filter((event) => event.type === "annual_meeting")
    .map((event) => ({
      eventId: event.id,
      date: event.date,
      yearEnd: resolveMeetingYearEnd(fiscalCalendar, event),
    }))
    .sort(
      (first, second) =>
        compareDates(first.date, second.date) || compareDates(first.yearEnd ?? "", second.yearEnd ?? ""),
    );
  return { answers, profile, events, meetings, fiscalCalendar, today };
}

/** Returns up to `count` year ends, ascending and ending with the next one. */
export function listRecentYearEnds({ fiscalCalendar, today }: Facts, count: number): IsoDate[] {
  const yearEnds: IsoDate[] = [];
  let yearEnd: IsoDate | undefined = findYearEndOnOrAfter(fiscalCalendar, today);
  while (yearEnd !== undefined && yearEnds.length < count) {
    yearEnds.unshift(yearEnd);
    yearEnd = findYearEndBefore(fiscalCalendar, yearEnd);
  }
  return yearEnds;
}
