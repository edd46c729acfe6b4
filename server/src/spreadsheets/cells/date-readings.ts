import {
  DATE_ORDERS,
  type DateOrder,
  foldText,
  formatMonth,
  type IsoDate,
  isIsoDate,
  LANGUAGES,
  MONTH_LENGTHS,
  splitDate,
} from "@jalon/contract";

/** The date that a cell means in each order that can apply to it. Empty when it is not a date. */
export type DateReadings = Map<DateOrder, IsoDate>;

/** A year end is represented as its date in this common year. */
const YEAR_END_YEAR = "2001";
const LEAP_YEAR = "2000";

const TIME_OF_DAY = /[t\s]\d{1,2}:\d\d.*$/s;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const FOUR_DIGIT_YEAR = /^\d{4}$/;

/** A spreadsheet stores "31.10" as the number 31.1. */
const TRUNCATED_DECIMAL = /^\d+[.,]\d$/;

const IGNORED_WORDS = new Set(
  `st nd rd th er the of le de d end fin mon tue wed thu fri sat sun
  monday tuesday wednesday thursday friday saturday sunday
  lundi mardi mercredi jeudi vendredi samedi dimanche`.split(/\s+/),
);

const MONTHS = MONTH_LENGTHS.map((_length, index) => ({
  month: index + 1,
  names: LANGUAGES.map((language) => foldText(formatMonth(index + 1, language, "long"))),
}));

/** Reads a month's number, or three or more letters of its English or French name. */
export function parseMonth(text: string): number | undefined {
  if (/^\d{1,2}$/.test(text)) return MONTHS[Number(text) - 1]?.month;
  const prefix = foldText(text).replace(/\.$/, "");
  const matches = MONTHS.filter(({ names }) => names.some((name) => name.startsWith(prefix)));
  return prefix.length >= 3 && matches.length === 1 ? matches[0]?.month : undefined;
}

/** Returns the numbers and the month name in `text`. */
export function splitDateParts(text: string): string[] {
  const dateText = foldText(text).replace(TIME_OF_DAY, "").replace(COMPACT_DATE, "$1-$2-$3");
  return (dateText.match(/\p{L}+|\d+/gu) ?? []).filter((part) => !IGNORED_WORDS.has(part));
}

/** Returns the latest year up to next year that ends in `twoDigits`. */
export function expandYear(twoDigits: number, today: IsoDate): number {
  const nextYear = splitDate(today).year + 1;
  return nextYear - ((nextYear - twoDigits) % 100);
}

function isMonthName(part: string): boolean {
  return /^\p{L}/u.test(part);
}

function buildDate(year: string, month: string, day: string): IsoDate | undefined {
  const date = `${year}-${String(parseMonth(month) ?? 0).padStart(2, "0")}-${day.padStart(2, "0")}`;
  return isIsoDate(date) ? date : undefined;
}

function createReadings(getDate: (order: DateOrder) => IsoDate | undefined): DateReadings {
  const readings: DateReadings = new Map();
  for (const order of DATE_ORDERS) {
    const date = getDate(order);
    if (date !== undefined) readings.set(order, date);
  }
  return readings;
}

/** Reads "19/03/15" as 15 March 2019. A leading 30 or 31 is a day, not a year of the last century. */
function buildShortYearFirstDate(
  [year = "", month = "", day = ""]: string[],
  today: IsoDate,
): IsoDate | undefined {
  if (!/^\d\d$/.test(year)) return undefined;
  const fullYear = expandYear(Number(year), today);
  return fullYear > 1931 ? buildDate(String(fullYear), month, day) : undefined;
}

/** Reads `first` and `second` as a day and a month. A month name makes their order irrelevant. */
function buildYearLastDate(
  first: string,
  second: string,
  year: string,
  order: DateOrder,
): IsoDate | undefined {
  const isMonthFirst = isMonthName(first) || (order === "month_first" && !isMonthName(second));
  return isMonthFirst ? buildDate(year, first, second) : buildDate(year, second, first);
}

function listYearLastReadings(first: string, second: string, year: string): DateReadings {
  const hasMonthName = isMonthName(first) || isMonthName(second);
  return createReadings((order) =>
    order === "year_first" && !hasMonthName ? undefined : buildYearLastDate(first, second, year, order),
  );
}

export function listDateReadings(text: string, today: IsoDate): DateReadings {
  const parts = splitDateParts(text);
  const [first = "", second = "", third = ""] = parts;
  if (parts.length !== 3) return new Map();
  if (FOUR_DIGIT_YEAR.test(first)) {
    const date = buildDate(first, second, third);
    return createReadings(() => date);
  }
  if (!/^\d\d$/.test(third)) return listYearLastReadings(first, second, third);
  const year = String(expandYear(Number(third), today));
  return createReadings((order) =>
    order === "year_first"
      ? buildShortYearFirstDate(parts, today)
      : buildYearLastDate(first, second, year, order),
  );
}

export function parseUnambiguousDate(text: string, today: IsoDate): IsoDate | undefined {
  const [date, ...otherDates] = new Set(listDateReadings(text, today).values());
  return otherDates.length === 0 ? date : undefined;
}

/** Without a `day`, the year ends with the month. The profile writes the end of February as the 28th. */
export function buildYearEnd(month: number, day = Infinity): IsoDate {
  const lastDay = MONTH_LENGTHS[month - 1] ?? day;
  return [YEAR_END_YEAR, month, Math.min(day, lastDay)]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

/** Reads a month alone, a month with a year or a day, or a full date. */
export function listYearEndReadings(text: string, today: IsoDate): DateReadings {
  if (TRUNCATED_DECIMAL.test(text)) return new Map();
  const parts = splitDateParts(text);
  const [first = "", second] = parts.filter((part) => !FOUR_DIGIT_YEAR.test(part));
  if (second === undefined) {
    const month = parseMonth(first);
    return createReadings(() => (month === undefined ? undefined : buildYearEnd(month)));
  }
  const readings =
    parts.length === 2 ? listYearLastReadings(first, second, LEAP_YEAR) : listDateReadings(text, today);
  return createReadings((order) => {
    const date = readings.get(order);
    return date && buildYearEnd(splitDate(date).month, splitDate(date).day);
  });
}
