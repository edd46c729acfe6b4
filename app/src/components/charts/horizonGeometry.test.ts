import { expect, test } from "@jest/globals";
import { createScale, getDateX, getMonthColumns, getPeriodBar } from "./horizonGeometry";

// A 22-point gutter, 365 days and 12 points of end padding: one point per day.
const scale = createScale("2027-01-08", 399);

test.each([
  ["today at the end of the gutter", "2027-01-08", 22],
  ["the last day at the end of the track", "2028-01-08", 387],
  ["a past date in the centre of the gutter", "2025-06-30", 11],
  ["a date beyond the horizon at the end of the track", "2029-01-01", 387],
])("getDateX puts %s", (_description, date, expectedX) => {
  expect(getDateX(scale, date)).toBeCloseTo(expectedX);
});

test("the first and last month columns are partial", () => {
  const columns = getMonthColumns(scale);

  expect(columns.map(({ width }) => Math.round(width))).toEqual([
    24, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31, 7,
  ]);
});

test.each([
  ["2027-01-31", "2027-02", "2028-01"],
  ["2027-12-01", "2028-01", "2028-12"],
  ["2028-02-29", "2028-03", "2029-02"],
])("the month columns from %s skip no month", (today, secondMonth, lastMonth) => {
  const months = getMonthColumns(createScale(today, 399)).map(({ month }) => month);

  expect([months.length, months[1], months.at(-1)]).toEqual([13, secondMonth, lastMonth]);
});

test("a stated bar starts on the opening day rather than the anchor", () => {
  const bar = getPeriodBar(scale, {
    anchorDate: "2027-01-28",
    openDate: "2027-01-18",
    dueDate: "2027-02-07",
  });

  expect(bar).toEqual({ startX: expect.closeTo(32), endX: expect.closeTo(52), isClipped: false });
});

test("a measured bar starts on the anchor", () => {
  const bar = getPeriodBar(scale, { anchorDate: "2027-01-28", openDate: null, dueDate: "2027-02-07" });

  expect(bar.startX).toBeCloseTo(42);
});

test("a bar that began before today is clipped at the today line", () => {
  const bar = getPeriodBar(scale, { anchorDate: "2026-12-31", openDate: null, dueDate: "2027-06-30" });

  expect(bar).toMatchObject({ startX: 22, isClipped: true });
});

test("a due date before its anchor gives a bar of zero width", () => {
  const bar = getPeriodBar(scale, { anchorDate: "2027-03-15", openDate: null, dueDate: "2027-02-28" });

  expect(bar.startX).toBe(bar.endX);
});

test("an overdue obligation has no bar", () => {
  expect(getPeriodBar(scale, { anchorDate: "2026-11-08", openDate: null, dueDate: "2027-01-07" })).toBeNull();
});
