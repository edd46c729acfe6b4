import { expect, test } from "vitest";
import { formatDate, formatPeriodLabel } from "./date-format.ts";

test.for([
  ["2027-03-15", "en", "15 Mar"],
  ["2027-08-01", "en", "1 Aug"],
  ["2027-08-01", "fr", "1er août"],
])("%s in %s is %s", ([date, language, expected]) => {
  expect(formatDate(date, language, { hasYear: false })).toBe(expected);
});

test.for([
  ["2027", "2027"],
  ["2027-03", "March 2027"],
  ["2027-03-15", "15 Mar 2027"],
  ["2027-01-01/2027-03-31", "1 Jan – 31 Mar 2027"],
  ["2026-07-01/2027-06-30", "1 Jul 2026 – 30 Jun 2027"],
])("the period %s reads %s", ([periodLabel, expected]) => {
  expect(formatPeriodLabel(periodLabel, "en")).toBe(expected);
});
