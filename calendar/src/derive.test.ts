import { countDaysBetween, MAX_TAX_YEAR_SPAN_DAYS, shiftDate } from "@jalon/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { eventLists, generateDate, profiles, SEED } from "../../test/support/arbitraries.ts";
import { findRow, listDueDates } from "../../test/support/obligations.ts";
import { buildProfile, TODAY } from "../../test/support/profiles.ts";
import { deriveUpcomingDeadlines, MAX_LAG_DAYS } from "./derive.ts";
import { collectFacts } from "./facts.ts";
import { getRule } from "./library.ts";
import { listPrompts } from "./prompts.ts";
import { RULE_DEFINITIONS } from "./rules/index.ts";
import {
  EACH_CALENDAR_MONTH,
  EACH_FISCAL_MONTH,
  EACH_FISCAL_QUARTER,
  EACH_FISCAL_YEAR,
  EACH_HALF_MONTH,
  EACH_QUARTER_MONTH,
} from "./vocabulary/index.ts";

function assertForAllFacts(check) {
  const property = fc.property(profiles, eventLists, generateDate(0, 1500), (profile, events, today) => {
    check(collectFacts(profile, events, today));
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
}

function deriveDeadlines(overrides, events = [], today = TODAY) {
  return deriveUpcomingDeadlines(RULE_DEFINITIONS, collectFacts(buildProfile(overrides), events, today));
}

describe("for any profile, events and day", () => {
  function assertForAllDeadlines(isValid) {
    assertForAllFacts((facts) =>
      expect(
        deriveUpcomingDeadlines(RULE_DEFINITIONS, facts).filter((deadline) => !isValid(deadline)),
      ).toEqual([]),
    );
  }

  test("opening day <= statutory date <= due date", () => {
    assertForAllDeadlines(
      ({ openDate, anchorDate, statutoryDate, dueDate }) =>
        (openDate ?? anchorDate) <= statutoryDate && statutoryDate <= dueDate,
    );
  });

  test("the last step of the explanation gives the due date", () => {
    assertForAllDeadlines(({ explanation, dueDate }) => explanation.steps.at(-1).date === dueDate);
  });

  test("no recurring deadline falls further from its period than the engine searches", () => {
    assertForAllDeadlines(({ ruleCode, eventId, periodEnd, dueDate }) => {
      const { frequency } = getRule(ruleCode);
      const maxLagDays = frequency === "yearly" ? MAX_LAG_DAYS.yearly : MAX_LAG_DAYS.shorter;
      return eventId !== null || frequency === "once" || countDaysBetween(periodEnd, dueDate) <= maxLagDays;
    });
  });

  test("a T2 and a registry's annual filing are always ahead", () => {
    assertForAllFacts((facts) => {
      const ruleCodes = deriveUpcomingDeadlines(RULE_DEFINITIONS, facts).map((deadline) => deadline.ruleCode);
      expect(ruleCodes).toContain("cra.t2-return");
      expect(ruleCodes).toContainEqual(expect.stringMatching(/\.annual-(return|report|statement|update)$/));
    });
  });

  test.for(
    Object.entries({
      EACH_FISCAL_YEAR,
      EACH_FISCAL_QUARTER,
      EACH_FISCAL_MONTH,
      EACH_CALENDAR_MONTH,
      EACH_HALF_MONTH,
      EACH_QUARTER_MONTH,
    }),
  )("%s leaves no gap or overlap, also across a year-end change", ([, schedule]) => {
    assertForAllFacts((facts) => {
      const periods = [schedule.findOccurrence(facts, "2024-01-01")];
      while (periods.length < 50)
        periods.push(schedule.findOccurrence(facts, shiftDate(periods.at(-1).end, 1)));
      expect(periods.slice(1).map(({ start }) => start)).toEqual(
        periods.slice(0, -1).map(({ end }) => shiftDate(end, 1)),
      );
      expect(
        periods.filter(
          ({ start, end }) => end < start || countDaysBetween(start, end) > MAX_TAX_YEAR_SPAN_DAYS,
        ),
      ).toEqual([]);
    });
  });
});

test("the steps show both limits of a federal meeting and the one chosen", () => {
  const events = [{ id: "meeting", type: "annual_meeting", date: "2026-06-15", forYearEnd: null }];
  expect(findRow(deriveDeadlines({}, events), "fed.annual-meeting").explanation.steps).toEqual([
    { kind: "anchor", anchorIndex: 0, date: "2026-06-15" },
    { kind: "add_months", count: 15, counting: "same_day", date: "2027-09-15" },
    { kind: "anchor", anchorIndex: 1, date: "2026-12-31" },
    { kind: "add_months", count: 6, counting: "same_day", date: "2027-06-30" },
    { kind: "earliest_limit", date: "2027-06-30" },
  ]);
});

test("a first year that would skip a calendar year is cut at 31 December", () => {
  const profile = {
    incorporationDate: "2026-12-30",
    fiscalYearEndMonth: 1,
    fiscalYearEndDay: 2,
    firstYearEnd: "2028-01-02",
  };
  expect(findRow(deriveDeadlines(profile), "cra.t2-return").anchorDate).toBe("2027-12-31");
});

test("the sales tax quarters of a short first year are aligned with its year end", () => {
  const profile = { incorporationDate: "2026-05-20", taxAccounts: ["GST_HST"], gstPeriod: "quarterly" };
  expect(listDueDates(deriveDeadlines(profile, [], "2026-05-20"), "cra.gst-quarterly")[0]).toBe("2026-07-31");
});

describe("assumptions", () => {
  test.for([
    ["cra.tax-balance", {}, { field: "balanceDueMonths", value: 2 }],
    ["cra.gst-annual", { taxAccounts: ["GST_HST"] }, { field: "gstPeriod", value: "annual" }],
    ["cra.payroll-regular", { taxAccounts: ["PAYROLL"] }, { field: "payrollRemitter", value: "regular" }],
    ["rq.co17-return", { neq: "1171234567" }, { field: "establishments", value: "QC" }],
    ["rq.cnesst-wages", { headOffice: "QC", taxAccounts: ["PAYROLL"] }, { field: "extras", value: "CNESST" }],
    ["cra.t2-return", { incorporationDate: "2026-12-29" }, { field: "firstYearEnd", value: "2026-12-31" }],
  ])("%s shows the default that it rests on for %j", ([ruleCode, overrides, assumption]) => {
    expect(findRow(deriveDeadlines(overrides), ruleCode).explanation.assumptions).toContainEqual(assumption);
  });

  test("an answered question is no assumption", () => {
    const deadlines = deriveDeadlines({ balanceDueMonths: 2, incomeTaxInstalments: "none" });
    expect(findRow(deadlines, "cra.tax-balance").explanation.assumptions).toEqual([]);
  });
});

test.for([
  [{ incorporationDate: "2019-03-15" }, [{ kind: "last_meeting" }]],
  [{ headOffice: undefined }, [{ kind: "head_office" }]],
  [{ headOffice: "AB" }, [{ kind: "registration_date", jurisdiction: "AB" }]],
  [{ establishments: ["QC"] }, [{ kind: "registration_date", jurisdiction: "QC" }]],
  [{ jurisdiction: "BC", establishments: ["AB"] }, []],
])("the prompts for %j", ([overrides, expected]) => {
  const facts = collectFacts(buildProfile({ incorporationDate: "2026-03-15", ...overrides }), [], TODAY);
  expect(listPrompts(RULE_DEFINITIONS, facts)).toEqual(expected);
});
