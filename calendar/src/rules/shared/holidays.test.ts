import { shiftDate } from "@jalon/contract";
import { expect, test } from "vitest";
import { isWeekend } from "../../dates.ts";
import { getCraCalendar } from "./cra.ts";
import { getRevenuQuebecCalendar } from "./revenu-quebec.ts";

function listWeekdayHolidays(calendar, year) {
  const days = Array.from({ length: 365 }, (_, index) => shiftDate(`${year}-01-01`, index));
  const holidays = days.filter((day) => !isWeekend(day) && calendar.findBusinessDayOnOrAfter(day) !== day);
  return holidays.map((day) => day.slice(5)).join(" ");
}

test.for([
  ["ON", 2027, "01-01 03-26 03-29 05-24 07-01 08-02 09-06 09-30 10-11 11-11"],
  ["QC", 2027, "01-01 03-26 03-29 05-24 06-24 07-01 09-06 09-30 10-11 11-11"],
  ["YT", 2027, "01-01 03-26 03-29 05-24 07-01 09-06 09-30 10-11 11-11"],
  ["ON", 2028, "04-14 04-17 05-22 08-07 09-04 10-09 12-25 12-26"],
])("the CRA's weekday holidays in %s in %i", ([headOffice, year, expected]) => {
  expect(listWeekdayHolidays(getCraCalendar({ profile: { headOffice } }), year)).toBe(expected);
});

test("Revenu Québec has its own list", () => {
  expect(listWeekdayHolidays(getRevenuQuebecCalendar(), 2027)).toBe(
    "01-01 03-26 03-29 05-24 06-24 07-01 09-06 10-11",
  );
});

test("Canada Day is 2 July when the 1st is a Sunday", () => {
  expect(getRevenuQuebecCalendar().findBusinessDayOnOrAfter("2029-06-30")).toBe("2029-07-03");
});

// The earliest and latest Easters, and the four years in which Gauss's uncorrected formula is a week late.
test.for([
  "1818-03-22",
  "1954-04-18",
  "1981-04-19",
  "2024-03-31",
  "2025-04-20",
  "2038-04-25",
  "2049-04-18",
  "2076-04-19",
])("Good Friday to Easter Monday is closed around %s", (easterSunday) => {
  expect(getRevenuQuebecCalendar().findBusinessDayOnOrAfter(shiftDate(easterSunday, -2))).toBe(
    shiftDate(easterSunday, 2),
  );
});
