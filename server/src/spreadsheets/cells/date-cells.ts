import { formatDate, type IsoDate, type Language, type Localized, splitDate } from "@jalon/contract";
import { describeAmbiguousDate, describeDayOrYear, ROW_MESSAGES } from "../messages.ts";
import { localizeText } from "../text.ts";
import type { CellType, ColumnContext, ParseResult } from "./cell-type.ts";
import {
  buildYearEnd,
  type DateReadings,
  expandYear,
  listDateReadings,
  listYearEndReadings,
  splitDateParts,
} from "./date-readings.ts";

/** A cell whose meaning can depend on its column's date order. */
export interface DateCellType extends CellType<IsoDate> {
  listReadings: (text: string, today: IsoDate) => DateReadings;
  formatInWords: (date: IsoDate, language: Language) => string;
  invalidMessage: Localized;
}

/** Its date depends on whether the workbook counts from 1900 or 1904. */
const SERIAL_NUMBER = /^\d{5}([.,]\d+)?$/;

/** How far back a year end written as a month and a two-digit year plausibly goes. */
const RECENT_YEAR_COUNT = 7;

function selectReading(
  { listReadings, formatInWords, invalidMessage }: DateCellType,
  text: string,
  { today, dateOrders }: ColumnContext,
): ParseResult<IsoDate> {
  if (SERIAL_NUMBER.test(text)) return { problem: ROW_MESSAGES.serialNumber };
  const isColumnMixed = dateOrders.length === 0;
  const readings = [...listReadings(text, today)].filter(
    ([order]) => isColumnMixed || dateOrders.includes(order),
  );
  const dates = [...new Set(readings.map(([, date]) => date))];
  const [value] = dates;
  if (value === undefined) return { problem: invalidMessage };
  if (dates.length === 1) return { value };
  const labels = dates.map((date) => localizeText((language) => formatInWords(date, language)));
  return { problem: describeAmbiguousDate(labels, isColumnMixed) };
}

/** Returns a problem when `text`, read as `yearEnd`, may give only a month and a year. */
function findMissingDayProblem(text: string, yearEnd: IsoDate, today: IsoDate): Localized | undefined {
  const { month, day } = splitDate(yearEnd);
  if (yearEnd === buildYearEnd(month)) return undefined;
  // A spreadsheet stores "Dec 2025" as 1 December 2025.
  if (splitDateParts(text).length === 3) return day === 1 ? ROW_MESSAGES.firstOfMonth : undefined;
  const year = expandYear(day, today);
  const mayBeYear = text.endsWith(String(day)) && year >= splitDate(today).year - RECENT_YEAR_COUNT;
  return mayBeYear ? describeDayOrYear(month, day, year) : undefined;
}

export const dateCell: DateCellType = {
  parse: (text, context) => selectReading(dateCell, text, context),
  format: (date) => date,
  listReadings: listDateReadings,
  formatInWords: (date, language) => formatDate(date, language, { month: "long" }),
  invalidMessage: ROW_MESSAGES.invalidDate,
};

function formatYearEnd(yearEnd: IsoDate, language: Language): string {
  return formatDate(yearEnd, language, { month: "long", hasYear: false });
}

export const yearEndCell: DateCellType = {
  parse(text, context) {
    const result = selectReading(yearEndCell, text, context);
    if (result.problem) return result;
    const problem = findMissingDayProblem(text, result.value, context.today);
    return problem ? { problem } : result;
  },
  format: formatYearEnd,
  listReadings: listYearEndReadings,
  formatInWords: formatYearEnd,
  invalidMessage: ROW_MESSAGES.invalidYearEnd,
};
