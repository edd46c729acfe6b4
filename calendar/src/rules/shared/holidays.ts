import { DayOfWeek, LocalDate, TemporalAdjusters } from "@js-joda/core";
import type { Holiday } from "../../business-days.ts";

/** Gregorian computus, in Lichtenberg's form of Gauss's formula. */
function computeEasterSunday(year: number): LocalDate {
  const century = Math.floor(year / 100);
  const leapCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + leapCorrection - Math.floor((8 * century + 13) / 25);
  const metonicIndex = year % 19;
  const moonAge = (19 * metonicIndex + lunarShift) % 30;
  const daysAfterEquinox = moonAge - Math.floor((moonAge + Math.floor(metonicIndex / 11)) / 29);
  return LocalDate.of(year, 3, 21).plusDays(daysAfterEquinox).with(TemporalAdjusters.next(DayOfWeek.SUNDAY));
}

function defineFixedHoliday(month: number, day: number): Holiday {
  return (year) => LocalDate.of(year, month, day);
}

function defineMondayHoliday(month: number, ordinal: number): Holiday {
  return (year) =>
    LocalDate.of(year, month, 1).with(TemporalAdjusters.dayOfWeekInMonth(ordinal, DayOfWeek.MONDAY));
}

const NEW_YEARS_DAY = defineFixedHoliday(1, 1);
const GOOD_FRIDAY: Holiday = (year) => computeEasterSunday(year).minusDays(2);
const EASTER_MONDAY: Holiday = (year) => computeEasterSunday(year).plusDays(1);
const VICTORIA_DAY: Holiday = (year) =>
  LocalDate.of(year, 5, 25).with(TemporalAdjusters.previous(DayOfWeek.MONDAY));
const CANADA_DAY: Holiday = (year) => {
  // Holidays Act s. 2: 2 July when the 1st is a Sunday.
  const date = LocalDate.of(year, 7, 1);
  return date.dayOfWeek() === DayOfWeek.SUNDAY ? date.plusDays(1) : date;
};
const LABOUR_DAY = defineMondayHoliday(9, 1);
const THANKSGIVING = defineMondayHoliday(10, 2);
const CHRISTMAS = defineFixedHoliday(12, 25);

/** The holidays that the CRA, Revenu Québec and Alberta's tax administration all recognize. */
export const COMMON_HOLIDAYS = [
  NEW_YEARS_DAY,
  GOOD_FRIDAY,
  EASTER_MONDAY,
  VICTORIA_DAY,
  CANADA_DAY,
  LABOUR_DAY,
  THANKSGIVING,
  CHRISTMAS,
];

export const FAMILY_DAY = defineMondayHoliday(2, 3);
export const SAINT_JEAN_BAPTISTE_DAY = defineFixedHoliday(6, 24);
export const CIVIC_HOLIDAY = defineMondayHoliday(8, 1);
export const TRUTH_AND_RECONCILIATION_DAY = defineFixedHoliday(9, 30);
export const REMEMBRANCE_DAY = defineFixedHoliday(11, 11);
export const BOXING_DAY = defineFixedHoliday(12, 26);
