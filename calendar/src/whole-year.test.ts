import { expect, test } from "vitest";
import { buildProfile, TODAY } from "../../test/support/profiles.ts";
import { evaluateLine } from "./evaluate-line.ts";

// The expected years are written out from the rules, not recorded from the engine. A date in brackets is the
// statutory date where the due date differs.
function listYear(overrides, events) {
  const { obligations } = evaluateLine(
    JSON.stringify({ corporation: buildProfile(overrides), events }),
    TODAY,
  );
  return obligations
    .map(
      ({ dueDate, statutoryDate, ruleCode }) =>
        `${dueDate} ${ruleCode}${dueDate === statutoryDate ? "" : ` (${statutoryDate})`}`,
    )
    .sort();
}

test("a federal corporation based in Québec with quarterly GST/QST, payroll and dividends", () => {
  const profile = {
    headOffice: "QC",
    neq: "1171234567",
    taxAccounts: ["CIT", "GST_HST", "QST", "PAYROLL"],
    gstPeriod: "quarterly",
    payrollRemitter: "quarterly",
    extras: ["DIVIDENDS", "CNESST"],
  };
  expect(listYear(profile, [{ type: "annual_meeting", date: "2026-06-15" }])).toEqual([
    "2027-01-15 cra.payroll-quarterly",
    "2027-01-15 rq.payroll-quarterly",
    "2027-02-01 rq.sales-tax-quarterly (2027-01-31)",
    "2027-02-28 qc.annual-fee",
    "2027-02-28 rq.co17-balance",
    "2027-02-28 rq.rl1",
    "2027-02-28 rq.rl3",
    "2027-03-01 cra.t4 (2027-02-28)",
    "2027-03-01 cra.t5 (2027-02-28)",
    "2027-03-01 cra.tax-balance (2027-02-28)",
    "2027-03-14 rq.cnesst-wages",
    "2027-04-15 cra.payroll-quarterly",
    "2027-04-15 rq.payroll-quarterly",
    "2027-04-30 rq.sales-tax-quarterly",
    "2027-05-14 fed.annual-return",
    "2027-06-30 cra.t2-return",
    "2027-06-30 fed.annual-meeting",
    "2027-06-30 qc.annual-update",
    "2027-06-30 rq.co17-return",
    "2027-07-15 cra.payroll-quarterly",
    "2027-07-15 rq.payroll-quarterly",
    "2027-08-02 rq.sales-tax-quarterly (2027-07-31)",
    "2027-10-15 cra.payroll-quarterly",
    "2027-10-15 rq.payroll-quarterly",
    "2027-11-01 rq.sales-tax-quarterly (2027-10-31)",
    "2027-12-31 fed.isc-review",
  ]);
});

test("a new Ontario corporation", () => {
  expect(
    listYear({
      jurisdiction: "ON",
      incorporationDate: "2026-12-01",
      fiscalYearEndMonth: 11,
      fiscalYearEndDay: 30,
    }),
  ).toEqual([
    "2027-01-30 on.initial-return",
    "2027-11-30 on.isc-review",
    "2028-01-31 cra.tax-balance",
    "2028-05-30 on.financial-statements",
    "2028-05-31 cra.t2-return",
    "2028-05-31 on.annual-return",
    "2028-06-01 on.first-annual-meeting",
  ]);
});

test("an Alberta corporation with a June year end, a third month to pay and GST instalments", () => {
  const profile = {
    jurisdiction: "AB",
    fiscalYearEndMonth: 6,
    fiscalYearEndDay: 30,
    balanceDueMonths: 3,
    taxAccounts: ["CIT", "GST_HST"],
    gstInstalments: true,
  };
  expect(listYear(profile, [{ type: "annual_meeting", date: "2026-11-20" }])).toEqual([
    "2027-02-01 cra.gst-instalment (2027-01-31)",
    "2027-04-30 ab.annual-return",
    "2027-04-30 cra.gst-instalment",
    "2027-08-03 cra.gst-instalment (2027-07-31)",
    "2027-09-30 ab.at1-balance",
    "2027-10-01 cra.gst-annual (2027-09-30)",
    "2027-10-01 cra.tax-balance (2027-09-30)",
    "2027-11-01 cra.gst-instalment (2027-10-31)",
    "2027-12-31 ab.at1-return",
    "2027-12-31 cra.t2-return",
    "2028-02-20 ab.annual-meeting",
  ]);
});
