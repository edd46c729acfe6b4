import type { EventType, Frequency, IsoDate } from "@jalon/contract";
import {
  addDays,
  findRecurrenceOnOrAfter,
  getLaterDate,
  getYear,
  LAST_DAY,
  parseDate,
  setDayOfMonth,
} from "../dates.ts";
import type { Facts, Meeting } from "../facts.ts";
import {
  createCivilCalendar,
  findFiscalPeriod,
  findFiscalYear,
  type FiscalCalendar,
  type Period,
} from "../fiscal-calendar.ts";

/** One instance of a duty: a reporting period, or a single day for an anniversary or an event. */
export interface Occurrence extends Period {
  eventId?: string;
  meeting?: Meeting;
  isPartial?: boolean;
}

interface ScheduleBase {
  frequency: Frequency;
  getLabel: (occurrence: Occurrence, statutoryDate: IsoDate) => string;
}

/** An endless series. */
export interface RecurringSchedule extends ScheduleBase {
  /** Returns the first occurrence that ends on or after `date`. */
  findOccurrence: (facts: Facts, date: IsoDate) => Occurrence;
}

export interface FiniteSchedule extends ScheduleBase {
  listOccurrences: (facts: Facts) => Occurrence[];
}

export type Schedule = RecurringSchedule | FiniteSchedule;

export type DateSelector = (facts: Facts) => IsoDate;
export type CalendarSelector = (facts: Facts) => FiscalCalendar;

export const getIncorporationDate: DateSelector = ({ profile }) => profile.incorporationDate;

/** The date of incorporation, or of a later amalgamation or continuance. */
export const getAnniversaryDate: DateSelector = ({ profile }) => profile.anniversaryDate;

const getFiscalCalendar: CalendarSelector = (facts) => facts.fiscalCalendar;

export const getCivilCalendar: CalendarSelector = ({ profile }) =>
  createCivilCalendar(profile.incorporationDate);

function labelByPeriod({ start, end }: Period): string {
  if (start === end) return start;
  const firstDay = parseDate(start);
  if (firstDay.dayOfMonth() === 1) {
    if (end === setDayOfMonth(start, LAST_DAY)) return start.slice(0, "YYYY-MM".length);
    if (firstDay.monthValue() === 1 && end === `${firstDay.year()}-12-31`) return String(firstDay.year());
  }
  return `${start}/${end}`;
}

function labelByDueYear(_occurrence: Occurrence, statutoryDate: IsoDate): string {
  return String(getYear(statutoryDate));
}

export function occurOnce(getDate: DateSelector): Schedule {
  return {
    frequency: "once",
    getLabel: labelByDueYear,
    listOccurrences: (facts) => [{ start: getDate(facts), end: getDate(facts) }],
  };
}

export function repeatOnEvent(type: EventType): Schedule {
  return {
    frequency: "per_event",
    getLabel: labelByPeriod,
    listOccurrences: ({ events }) =>
      events
        .filter((event) => event.type === type)
        .map(({ id, date }) => ({ start: date, end: date, eventId: id })),
  };
}

export const AFTER_LATEST_MEETING: Schedule = {
  frequency: "yearly",
  getLabel: labelByDueYear,
  listOccurrences: ({ meetings }) => {
    const meeting = meetings.at(-1);
    return meeting ? [{ start: meeting.date, end: meeting.date, eventId: meeting.eventId, meeting }] : [];
  },
};

/** Each anniversary of the selected date, from the first. */
export function repeatOnAnniversary(getDate: DateSelector): Schedule {
  return {
    frequency: "yearly",
    getLabel: ({ end }) => String(getYear(end)),
    findOccurrence: (facts, date) => {
      const origin = getDate(facts);
      const anniversary = findRecurrenceOnOrAfter(origin, date > origin ? date : addDays(origin, 1));
      return { start: anniversary, end: anniversary };
    },
  };
}

export function repeatYearly(getCalendar: CalendarSelector): Schedule {
  return {
    frequency: "yearly",
    getLabel: labelByPeriod,
    findOccurrence: (facts, date) => findFiscalYear(getCalendar(facts), date),
  };
}

export function repeatQuarterly(getCalendar: CalendarSelector): Schedule {
  return {
    frequency: "quarterly",
    getLabel: labelByPeriod,
    findOccurrence: (facts, date) => findFiscalPeriod(getCalendar(facts), 3, date),
  };
}

export function repeatMonthly(getCalendar: CalendarSelector): Schedule {
  return {
    frequency: "monthly",
    getLabel: labelByPeriod,
    findOccurrence: (facts, date) => findFiscalPeriod(getCalendar(facts), 1, date),
  };
}

/** Calendar months, divided after each of `cutoffDays`. */
function divideMonths(frequency: Frequency, cutoffDays: number[]): Schedule {
  return {
    frequency,
    getLabel: labelByPeriod,
    findOccurrence: ({ profile }, date) => {
      const firstDate = getLaterDate(date, profile.incorporationDate);
      const day = parseDate(firstDate).dayOfMonth();
      const startDay = (cutoffDays.findLast((cutoffDay) => cutoffDay < day) ?? 0) + 1;
      const endDay = cutoffDays.find((cutoffDay) => cutoffDay >= day) ?? LAST_DAY;
      return {
        start: getLaterDate(setDayOfMonth(firstDate, startDay), profile.incorporationDate),
        end: setDayOfMonth(firstDate, endDay),
      };
    },
  };
}

export const EACH_ANNIVERSARY = repeatOnAnniversary(getAnniversaryDate);
export const EACH_FISCAL_YEAR = repeatYearly(getFiscalCalendar);
export const EACH_FISCAL_QUARTER = repeatQuarterly(getFiscalCalendar);
export const EACH_FISCAL_MONTH = repeatMonthly(getFiscalCalendar);
export const EACH_CALENDAR_YEAR = repeatYearly(getCivilCalendar);
export const EACH_CALENDAR_QUARTER = repeatQuarterly(getCivilCalendar);
export const EACH_CALENDAR_MONTH = repeatMonthly(getCivilCalendar);
export const EACH_HALF_MONTH = divideMonths("twice_monthly", [15]);
export const EACH_QUARTER_MONTH = divideMonths("four_times_monthly", [7, 14, 21]);
