import { endYearOn, expectMeasured, expectMoved, GST, PAYROLL } from "./inputs.ts";

export const jurisdiction = "QC";

export const examples = [
  ["rq.co17-return", endYearOn("2026-12-31"), "2027-06-30"],
  ["rq.co17-return", endYearOn("2027-06-30"), "2027-12-31"],
  ["rq.co17-return", { jurisdiction: "CA_FED", headOffice: "ON" }, []],
  ["rq.co17-balance", endYearOn("2026-12-31"), "2027-02-28"],
  ["rq.co17-balance", endYearOn("2027-06-30", { balanceDueMonths: 3 }), "2027-08-31"],
  ["rq.co17-instalment-monthly", { incomeTaxInstalments: "monthly" }, ["2027-01-31", "2027-02-28"]],
  [
    "rq.co17-instalment-quarterly",
    { quebecInstalments: "quarterly" },
    ["2027-03-31", "2027-06-30", "2027-09-30", "2027-12-31"],
  ],
  ["rq.sales-tax-annual", GST, "2027-03-31"],
  ["rq.sales-tax-annual", { jurisdiction: "ON", taxAccounts: ["CIT", "QST"] }, "2027-03-31"],
  [
    "rq.sales-tax-quarterly",
    { ...GST, gstPeriod: "quarterly", today: "2027-06-30" },
    expectMoved("2027-07-31", "2027-08-02"),
  ],
  ["rq.sales-tax-monthly", { ...GST, gstPeriod: "monthly", today: "2027-09-01" }, "2027-09-30"],
  ["rq.sales-tax-instalment", { ...GST, gstInstalments: true, today: "2027-03-31" }, "2027-04-30"],
  ["rq.sales-tax-instalment", { ...GST, gstInstalments: true, today: "2027-12-31" }, "2028-01-31"],
  ["rq.payroll-monthly", { ...PAYROLL, today: "2027-04-30" }, expectMoved("2027-05-15", "2027-05-17")],
  [
    "rq.payroll-quarterly",
    { ...PAYROLL, payrollRemitter: "quarterly" },
    ["2027-01-15", "2027-04-15", "2027-07-15"],
  ],
  ["rq.payroll-annual", { ...PAYROLL, quebecPayroll: "annual" }, "2027-01-15"],
  [
    "rq.payroll-twice-monthly",
    { ...PAYROLL, quebecPayroll: "twice_monthly", today: "2027-01-15" },
    ["2027-01-25", "2027-02-10"],
  ],
  ["rq.payroll-weekly", { ...PAYROLL, quebecPayroll: "weekly" }, expectMeasured("2027-01-07", "2027-01-12")],
  ["rq.rl1", PAYROLL, "2027-02-28"],
  ["rq.rl1", { ...PAYROLL, today: "2028-12-31" }, "2029-02-28"],
  ["rq.rl3", { extras: ["DIVIDENDS"] }, "2027-02-28"],
  ["rq.rl3", { extras: ["DIVIDENDS"], today: "2028-12-31" }, "2029-02-28"],
  ["rq.cnesst-wages", PAYROLL, "2027-03-14"],
  ["rq.cnesst-wages", { ...PAYROLL, today: "2028-12-31" }, "2029-03-14"],
];
