import fc from "fast-check";
import { Temporal } from "temporal-polyfill";
import { expect, test } from "vitest";
import { generateDate, SEED } from "../../test/support/arbitraries.ts";
import { addDays, addMonths, isWeekend } from "./dates.ts";

const OPTIONS = { seed: SEED, numRuns: 1000 };
const plainDates = generateDate(-40_000, 40_000).map((date) => Temporal.PlainDate.from(date));
const counts = fc.integer({ min: -400, max: 400 });

function getMonthEnd(date) {
  return date.with({ day: date.daysInMonth });
}

test("addDays agrees with Temporal", () => {
  fc.assert(
    fc.property(plainDates, counts, (date, days) => {
      expect(addDays(date.toString(), days)).toBe(date.add({ days }).toString());
    }),
    OPTIONS,
  );
});

test("counting months to the same day agrees with Temporal", () => {
  fc.assert(
    fc.property(fc.oneof(plainDates, plainDates.map(getMonthEnd)), counts, (date, months) => {
      expect(addMonths(date.toString(), months, "same_day")).toBe(date.add({ months }).toString());
    }),
    OPTIONS,
  );
});

test("month-end counting takes a month end to a month end", () => {
  fc.assert(
    fc.property(plainDates.map(getMonthEnd), counts, (date, months) => {
      expect(addMonths(date.toString(), months, "month_end")).toBe(
        getMonthEnd(date.add({ months })).toString(),
      );
    }),
    OPTIONS,
  );
});

test("month-end counting keeps any other day number", () => {
  fc.assert(
    fc.property(
      plainDates.filter((date) => date.day < date.daysInMonth),
      counts,
      (date, months) => {
        expect(addMonths(date.toString(), months, "month_end")).toBe(date.add({ months }).toString());
      },
    ),
    OPTIONS,
  );
});

test("isWeekend agrees with Temporal", () => {
  fc.assert(
    fc.property(plainDates, (date) => {
      expect(isWeekend(date.toString())).toBe(date.dayOfWeek >= 6);
    }),
    OPTIONS,
  );
});
