import type { IsoDate } from "@jalon/contract";
import type { LocalDate } from "@js-joda/core";
import { addDays, getYear, isWeekend, memoize } from "./dates.ts";

/** Computes a holiday's date in `year`. */
export type Holiday = (year: number) => LocalDate;

export interface BusinessCalendar {
  /** Returns `date` if it is a business day, else the next one. */
  findBusinessDayOnOrAfter: (date: IsoDate) => IsoDate;
}

export function createBusinessCalendar(holidays: Holiday[]): BusinessCalendar {
  const listHolidays = memoize((year: number) => holidays.map((getDate) => getDate(year).toString()));
  return {
    findBusinessDayOnOrAfter: memoize((date) => {
      let candidate = date;
      while (isWeekend(candidate) || listHolidays(getYear(candidate)).includes(candidate)) {
        candidate = addDays(candidate, 1);
      }
      return candidate;
    }),
  };
}

export function addBusinessDays(date: IsoDate, dayCount: number, calendar: BusinessCalendar): IsoDate {
  let result = date;
  for (let index = 0; index < dayCount; index++)
    result = calendar.findBusinessDayOnOrAfter(addDays(result, 1));
  return result;
}
