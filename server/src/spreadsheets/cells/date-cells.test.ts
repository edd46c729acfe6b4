import { DATE_ORDERS } from "@jalon/contract";
import { describe, expect, test } from "vitest";
import { TODAY } from "../../../../test/support/profiles.ts";
import { dateCell, yearEndCell } from "./date-cells.ts";

const CONTEXT = { today: TODAY, dateOrders: DATE_ORDERS };

describe("dateCell", () => {
  test.for([
    "2019-03-15",
    "2019/3/15",
    "20190315",
    "15/03/2019",
    "3/15/2019",
    "15.03.2019",
    "03/15/19",
    "15-Mar-2019",
    "Mar 15, 19",
    "March 15th, 2019",
    "Friday, March 15, 2019",
    "le 15 mars 2019",
    "2019-03-15 00:00:00",
    "2019-03-15T23:30:00-05:00",
    "3/15/2019 12:00:00 AM",
  ])("reads %s", (text) => {
    expect(dateCell.parse(text, CONTEXT)).toEqual({ value: "2019-03-15" });
  });

  test("puts a two-digit year that would be in the future in the last century", () => {
    expect(dateCell.parse("15/03/98", CONTEXT)).toEqual({ value: "1998-03-15" });
  });

  test.for(["2019-02-29", "31/04/2019", "March 2019", "2019", "15 jui 2019", "15/03/219", "soon"])(
    "rejects %s",
    (text) => {
      expect(dateCell.parse(text, CONTEXT).problem.en).toContain("not a real date");
    },
  );

  test.for([
    ["02/01/2014", "2 January 2014 or 1 February 2014"],
    ["15/03/19", "15 March 2019 or 19 March 2015"],
    ["15-Mar-19", "15 March 2019 or 19 March 2015"],
  ])("names both readings of %s", ([text, readings]) => {
    expect(dateCell.parse(text, CONTEXT).problem.en).toContain(readings);
  });

  test("explains a date saved as a serial number", () => {
    expect(dateCell.parse("43539", CONTEXT).problem.en).toContain("Format the column as dates");
  });
});

describe("yearEndCell", () => {
  test.for([
    ["Dec 31", "12-31"],
    ["31 déc.", "12-31"],
    ["31-Dec", "12-31"],
    ["DECEMBER", "12-31"],
    ["12", "12-31"],
    ["12/31", "12-31"],
    ["31/12", "12-31"],
    ["2025-12-31", "12-31"],
    ["31/12/25", "12-31"],
    ["June 2025", "06-30"],
    ["2025-06", "06-30"],
    ["fin août", "08-31"],
    ["Sept.", "09-30"],
    ["June 15", "06-15"],
    ["25 December", "12-25"],
    ["1er juillet", "07-01"],
    ["February", "02-28"],
    ["Feb 29", "02-28"],
    ["2024-02-29", "02-28"],
  ])("reads %s as %s", ([text, monthDay]) => {
    expect(yearEndCell.parse(text, CONTEXT).value.slice("YYYY-".length)).toBe(monthDay);
  });

  test.for([
    ["June 31", "not a real month and day"],
    ["2025", "not a real month and day"],
    ["31.1", "not a real month and day"],
    ["03/04", "3 April or 4 March"],
    ["Dec-25", "25 could be the day or the year 2025"],
    ["2025-12-01", "may mean the month’s end"],
  ])("does not guess %s", ([text, cause]) => {
    expect(yearEndCell.parse(text, CONTEXT).problem.en).toContain(cause);
  });
});
