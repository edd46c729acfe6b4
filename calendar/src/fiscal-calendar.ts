import { type IsoDate, MAX_TAX_YEAR_SPAN_DAYS, type ResolvedProfile } from "@jalon/contract";
import {
  addDays,
  addMonths,
  findRecurrenceOnOrAfter,
  getEarlierDate,
  getLaterDate,
  getYear,
  parseDate,
  setDayOfMonth,
  setYear,
} from "./dates.ts";

/** A first year end, then each later day with the month and day of `pattern`, until the next series starts. */
interface YearEndSeries {
  firstYearEnd: IsoDate;
  pattern: IsoDate;
}

export interface FiscalCalendar {
  startDate: IsoDate;
  original: YearEndSeries;
  /** One series per year-end change, ascending. */
  changes: YearEndSeries[];
}

/** Both ends are inclusive. */
export interface Period {
  start: IsoDate;
  end: IsoDate;
}

/** Patterns lie in a leap year, so that the end of February can be written as the 29th. */
const PATTERN_YEAR_START = "2000-01-01";
const END_OF_FEBRUARY = "2000-02-29";
export const END_OF_DECEMBER = "2000-12-31";

function getOriginalPattern(profile: ResolvedProfile): IsoDate {
  const { fiscalYearEndMonth: month, fiscalYearEndDay: day } = profile;
  if (month === 2 && day === 28 && profile.leapYearEndsOn29) return END_OF_FEBRUARY;
  return setDayOfMonth(addMonths(PATTERN_YEAR_START, month - 1, "same_day"), day);
}

function createChangedSeries(firstYearEnd: IsoDate, profile: ResolvedProfile): YearEndSeries {
  const isAmbiguous = firstYearEnd.endsWith("-02-28") && !parseDate(firstYearEnd).isLeapYear();
  return { firstYearEnd, pattern: isAmbiguous && profile.leapYearEndsOn29 ? END_OF_FEBRUARY : firstYearEnd };
}

/** A tax year that would skip a whole calendar year is cut at 31 December: Income Tax Act s. 249(3). */
function getFirstYearCutoff(incorporationDate: IsoDate): IsoDate {
  return setYear(END_OF_DECEMBER, getYear(incorporationDate) + 1);
}

/** Returns the one or two lawful ends of the first tax year, ascending. */
export function listFirstYearEndChoices(profile: ResolvedProfile): IsoDate[] {
  const { incorporationDate } = profile;
  const pattern = getOriginalPattern(profile);
  const earlier = findRecurrenceOnOrAfter(pattern, incorporationDate);
  const later = setYear(pattern, getYear(earlier) + 1);
  const limit = getEarlierDate(
    addDays(incorporationDate, MAX_TAX_YEAR_SPAN_DAYS),
    getFirstYearCutoff(incorporationDate),
  );
  return later <= limit ? [earlier, later] : [earlier];
}

function getFirstYearEnd({ firstYearEnd, incorporationDate }: ResolvedProfile, pattern: IsoDate): IsoDate {
  if (firstYearEnd === undefined) return findRecurrenceOnOrAfter(pattern, incorporationDate);
  // Taken literally in a leap year, 28 February would leave a one-day tax year on the 29th.
  if (pattern === END_OF_FEBRUARY && firstYearEnd.endsWith("-02-28"))
    return setYear(pattern, getYear(firstYearEnd));
  return getEarlierDate(firstYearEnd, getFirstYearCutoff(incorporationDate));
}

/** `changeDates` holds the first new year end of each year-end change, ascending. */
export function createFiscalCalendar(profile: ResolvedProfile, changeDates: IsoDate[]): FiscalCalendar {
  const pattern = getOriginalPattern(profile);
  return {
    startDate: profile.incorporationDate,
    original: { firstYearEnd: getFirstYearEnd(profile, pattern), pattern },
    changes: changeDates.map((date) => createChangedSeries(date, profile)),
  };
}

/** Returns the calendar of years that end on 31 December. */
export function createCivilCalendar(startDate: IsoDate): FiscalCalendar {
  const firstYearEnd = setYear(END_OF_DECEMBER, getYear(startDate));
  return { startDate, original: { firstYearEnd, pattern: END_OF_DECEMBER }, changes: [] };
}

/** Returns the latest series that has a year end before `date`, or the original one. */
function findSeriesInEffect(calendar: FiscalCalendar, date: IsoDate): YearEndSeries {
  return calendar.changes.findLast((series) => series.firstYearEnd < date) ?? calendar.original;
}

export function findYearEndOnOrAfter(calendar: FiscalCalendar, date: IsoDate): IsoDate {
  const { firstYearEnd, pattern } = findSeriesInEffect(calendar, date);
  const yearEnd = date <= firstYearEnd ? firstYearEnd : findRecurrenceOnOrAfter(pattern, date);
  const nextSeries = calendar.changes.find((series) => series.firstYearEnd >= date);
  return nextSeries ? getEarlierDate(yearEnd, nextSeries.firstYearEnd) : yearEnd;
}

/** Returns undefined when `date` is in the first year. */
export function findYearEndBefore(calendar: FiscalCalendar, date: IsoDate): IsoDate | undefined {
  const { firstYearEnd, pattern } = findSeriesInEffect(calendar, date);
  if (firstYearEnd >= date) return undefined;
  const nextRecurrence = findRecurrenceOnOrAfter(pattern, date);
  return getLaterDate(firstYearEnd, setYear(pattern, getYear(nextRecurrence) - 1));
}

/** Returns the fiscal year that contains `date`, or the first one for a date before the calendar starts. */
export function findFiscalYear(calendar: FiscalCalendar, date: IsoDate): Period {
  const previousYearEnd = findYearEndBefore(calendar, date);
  return {
    start: previousYearEnd === undefined ? calendar.startDate : addDays(previousYearEnd, 1),
    end: findYearEndOnOrAfter(calendar, date),
  };
}

/**
 * Returns the fiscal month (`monthCount` 1) or quarter (3) that contains `date`. `isPartial` marks the
 * remainder that a year-end change leaves at the end of a short year.
 */
export function findFiscalPeriod(
  calendar: FiscalCalendar,
  monthCount: number,
  date: IsoDate,
): Period & { isPartial: boolean } {
  const year = findFiscalYear(calendar, date);
  const firstDate = getLaterDate(date, year.start);
  // A first year starts on any day, so its periods are aligned with its original end, which no change moves.
  const origin =
    year.start === calendar.startDate
      ? addMonths(calendar.original.firstYearEnd, -24, "month_end")
      : addDays(year.start, -1);
  let elapsedMonths = monthCount;
  while (addMonths(origin, elapsedMonths, "month_end") < firstDate) elapsedMonths += monthCount;
  const previousEnd = addMonths(origin, elapsedMonths - monthCount, "month_end");
  const end = addMonths(origin, elapsedMonths, "month_end");
  return {
    start: getLaterDate(addDays(previousEnd, 1), year.start),
    end: getEarlierDate(end, year.end),
    // The twelfth month is whole even where a year ends on 28 February of a leap year.
    isPartial: year.end < addMonths(origin, elapsedMonths, "same_day"),
  };
}

/** Tells whether `period` consists of whole fiscal months that follow a year-end change. */
export function isFiscalPeriodAfterChange(calendar: FiscalCalendar, period: Period): boolean {
  return (
    findSeriesInEffect(calendar, period.start) !== calendar.original &&
    findFiscalPeriod(calendar, 1, period.start).start === period.start &&
    findFiscalPeriod(calendar, 1, period.end).end === period.end
  );
}
