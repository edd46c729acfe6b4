/** A calendar day as `YYYY-MM-DD`. String order is chronological order. */
export type IsoDate = string;

/** An instant as an ISO 8601 string in UTC. */
export type IsoInstant = string;

/** The time zone in which "today" is defined. */
export const CALENDAR_TIME_ZONE = "America/Toronto";

const MILLISECONDS_PER_DAY = 86_400_000;

const torontoDateFormat = new Intl.DateTimeFormat("en-CA", {
  timeZone: CALENDAR_TIME_ZONE,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

/** Returns the calendar day in America/Toronto at `instant`. */
export function getTorontoDate(instant: Date): IsoDate {
  const parts = Object.fromEntries(
    torontoDateFormat.formatToParts(instant).map((part) => [part.type, part.value]),
  );
  return `${parts.year}-${parts.month}-${parts.day}`;
}

export function isIsoDate(text: string): boolean {
  // Date.parse rolls 31 February over into March, so the round trip is the test.
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(Date.parse(text)) && shiftDate(text, 0) === text;
}

export function splitDate(date: IsoDate): { year: number; month: number; day: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), day: Number(date.slice(8, 10)) };
}

/** Returns the number of days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_DAY;
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the same month and day `yearCount` years from `date`; 29 February maps to 28 February. */
export function shiftYears(date: IsoDate, yearCount: number): IsoDate {
  return `${splitDate(date).year + yearCount}${date.slice(4).replace("-02-29", "-02-28")}`;
}

/** Returns the last day of the twelve-month horizon. A later due date is listed under "Later". */
export function getHorizonEnd(today: IsoDate): IsoDate {
  return shiftYears(today, 1);
}
