import type { IsoDate, MonthCounting, Step } from "@jalon/contract";
import { addBusinessDays, type BusinessCalendar } from "../business-days.ts";
import { addDays, addMonths, getYear, LAST_DAY, setDayOfMonth, setYear } from "../dates.ts";
import type { Facts } from "../facts.ts";
import { END_OF_DECEMBER, type Period } from "../fiscal-calendar.ts";
import type { Anchor } from "./anchors.ts";

/** Applies one operation to `date`. The returned step holds the result, so the explanation is the computation. */
export type Offset = (date: IsoDate, facts: Facts, period: Period) => Step;

export interface Limit {
  anchor: Anchor;
  offset: Offset | undefined;
}

/** Without an `offset`, the limit is the anchor day itself. */
export function countFrom(anchor: Anchor, offset?: Offset): Limit {
  return { anchor, offset };
}

/** The anchor day is not counted. */
export function countDays(count: number): Offset {
  return (date) => ({ kind: "add_days", count, date: addDays(date, count) });
}

export function countBusinessDays(count: number, getCalendar: (facts: Facts) => BusinessCalendar): Offset {
  return (date, facts) => ({
    kind: "add_business_days",
    count,
    date: addBusinessDays(date, count, getCalendar(facts)),
  });
}

export function countMonths(count: number, counting: MonthCounting): Offset {
  return (date) => ({ kind: "add_months", count, counting, date: addMonths(date, count, counting) });
}

/** Two months, or three where the profile says that the corporation qualifies. */
export function countBalanceDueMonths(counting: MonthCounting): Offset {
  return (date, facts, period) => countMonths(facts.profile.balanceDueMonths, counting)(date, facts, period);
}

export function moveToDayOfMonth(day: number, monthsLater: number): Offset {
  return (date) => ({
    kind: "day_of_month",
    day,
    monthsLater,
    date: setDayOfMonth(addMonths(date, monthsLater, "same_day"), day),
  });
}

export function moveToEndOfMonth(monthsLater: number): Offset {
  return (date) => ({
    kind: "end_of_month",
    monthsLater,
    date: setDayOfMonth(addMonths(date, monthsLater, "same_day"), LAST_DAY),
  });
}

export const START_OF_SAME_MONTH = moveToDayOfMonth(1, 0);
export const END_OF_SAME_MONTH = moveToEndOfMonth(0);
export const FIFTEENTH_OF_NEXT_MONTH = moveToDayOfMonth(15, 1);
export const END_OF_NEXT_MONTH = moveToEndOfMonth(1);

export const END_OF_NEXT_YEAR: Offset = (date) => ({
  kind: "end_of_next_year",
  date: setYear(END_OF_DECEMBER, getYear(date) + 1),
});

export const END_OF_PERIOD: Offset = (_date, _facts, period) => ({ kind: "end_of_period", date: period.end });
