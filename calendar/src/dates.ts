import { type IsoDate, type MonthCounting, splitDate } from "@jalon/contract";
import { DayOfWeek, LocalDate } from "@js-joda/core";

const MAX_CACHE_SIZE = 20_000;

/** Caches `compute` by its argument. Corporations share few distinct dates, so nearly every call is a hit. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

export const parseDate = memoize((date: IsoDate): LocalDate => {
  const { year, month, day } = splitDate(date);
  return LocalDate.of(year, month, day);
});

/** Returns one shared string per date, so that a cache lookup compares references instead of characters. */
const internDate = memoize((date: IsoDate) => date);

type DateOperation = (date: IsoDate, count: number) => IsoDate;

/** Adapts a js-joda operation to `IsoDate` arguments and caches its results. */
function defineOperation(apply: (date: LocalDate, count: number) => LocalDate): DateOperation {
  const getOperation = memoize((count: number) =>
    memoize((date: IsoDate) => internDate(apply(parseDate(date), count).toString())),
  );
  return (date, count) => getOperation(count)(date);
}

function clampDayOfMonth(date: LocalDate, day: number): LocalDate {
  return date.withDayOfMonth(Math.min(day, date.lengthOfMonth()));
}

/** As a day number, clamps to the last day of any month. */
export const LAST_DAY = 31;

export const addDays = defineOperation((date, dayCount) => date.plusDays(dayCount));

/** Returns day `day` of the month of `date`, or the last day of a shorter month. */
export const setDayOfMonth = defineOperation(clampDayOfMonth);

/** Returns the same month and day in another year; 29 February maps to 28 February in a common year. */
export const setYear = defineOperation((date, year) => date.withYear(year));

const addMonthsKeepingDay = defineOperation((date, monthCount) => date.plusMonths(monthCount));

const addMonthsKeepingMonthEnd = defineOperation((date, monthCount) => {
  const isMonthEnd = date.dayOfMonth() === date.lengthOfMonth();
  return clampDayOfMonth(date.plusMonths(monthCount), isMonthEnd ? LAST_DAY : date.dayOfMonth());
});

/** Both ways of counting clamp to the last day of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number, counting: MonthCounting): IsoDate {
  return counting === "same_day"
    ? addMonthsKeepingDay(date, monthCount)
    : addMonthsKeepingMonthEnd(date, monthCount);
}

export const getYear = memoize((date: IsoDate) => splitDate(date).year);

/** Returns the first day on or after `date` that has the month and day of `pattern`. */
export function findRecurrenceOnOrAfter(pattern: IsoDate, date: IsoDate): IsoDate {
  const year = getYear(date);
  const recurrence = setYear(pattern, year);
  return recurrence >= date ? recurrence : setYear(pattern, year + 1);
}

export function isWeekend(date: IsoDate): boolean {
  const dayOfWeek = parseDate(date).dayOfWeek();
  return dayOfWeek === DayOfWeek.SATURDAY || dayOfWeek === DayOfWeek.SUNDAY;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first <= second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first >= second ? first : second;
}

export function compareDates(first: IsoDate, second: IsoDate): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
