import {
  endYearOn,
  expectMeasured,
  expectMoved,
  GST,
  PAYROLL,
  recordEvent,
  setIncorporation,
} from "./inputs.ts";

export const jurisdiction = "ON";

export const examples = [
  ["cra.t2-return", { taxAccounts: [] }, "2027-06-30"],
  [
    "cra.t2-return",
    { fiscalYearEndMonth: 2, fiscalYearEndDay: 28, today: "2028-01-01" },
    expectMeasured("2028-02-29", "2028-08-31"),
  ],
  ["cra.t2-return", recordEvent("fye_change", "2027-06-30"), ["2027-06-30", "2027-12-31"]],
  [
    "cra.t2-return",
    endYearOn("2026-03-31", { incorporationDate: "2026-03-28" }),
    expectMoved("2026-09-30", "2026-10-01"),
  ],
  [
    "cra.t2-return",
    endYearOn("2026-03-31", { incorporationDate: "2026-03-28", firstYearEnd: "2027-03-31" }),
    expectMoved("2027-09-30", "2027-10-01"),
  ],
  ["cra.t2-return", endYearOn("2027-01-31"), expectMoved("2027-07-31", "2027-08-03")],
  ["cra.t2-return", endYearOn("2027-01-31", { headOffice: "QC" }), expectMoved("2027-07-31", "2027-08-02")],
  ["cra.t2-return", endYearOn("2027-01-31", { jurisdiction: "YT" }), expectMoved("2027-07-31", "2027-08-02")],
  [
    "cra.t2-return",
    endYearOn("2027-01-31", { jurisdiction: "CA_FED", headOffice: null }),
    expectMoved("2027-07-31", "2027-08-02"),
  ],
  ["cra.tax-balance", {}, expectMoved("2027-02-28", "2027-03-01")],
  [
    "cra.tax-instalment-monthly",
    { incomeTaxInstalments: "monthly" },
    [expectMoved("2027-01-31", "2027-02-01"), expectMoved("2027-02-28", "2027-03-01"), "2027-03-31"],
  ],
  [
    "cra.tax-instalment-monthly",
    { incomeTaxInstalments: "monthly", today: "2027-12-15" },
    expectMeasured("2027-01-01", "2027-12-31"),
  ],
  [
    "cra.tax-instalment-monthly",
    endYearOn("2027-09-23", { incomeTaxInstalments: "monthly" }),
    ["2027-09-23", { statutoryDate: "2027-10-23" }],
  ],
  [
    "cra.tax-instalment-monthly",
    endYearOn("2028-09-23", { incomeTaxInstalments: "monthly" }),
    { statutoryDate: "2028-09-23" },
  ],
  [
    "cra.tax-instalment-monthly",
    setIncorporation("2027-01-05", { incomeTaxInstalments: "monthly" }),
    "2028-01-31",
  ],
  [
    "cra.tax-instalment-quarterly",
    { incomeTaxInstalments: "quarterly" },
    ["2027-03-31", "2027-06-30", expectMoved("2027-09-30", "2027-10-01"), "2027-12-31"],
  ],
  [
    "cra.tax-instalment-quarterly",
    endYearOn("2027-09-23", { incomeTaxInstalments: "quarterly" }),
    ["2027-09-23", "2027-12-23"],
  ],
  [
    "cra.tax-instalment-quarterly",
    recordEvent("fye_change", "2027-05-31", { incomeTaxInstalments: "quarterly" }),
    ["2027-05-31", "2027-08-31"],
  ],
  ["cra.gst-annual", endYearOn("2027-06-30", { ...GST, gstCalendarYear: true }), "2028-03-31"],
  ["cra.gst-annual", { ...GST, headOffice: "QC" }, []],
  [
    "cra.gst-instalment",
    { ...GST, gstInstalments: true, today: "2027-03-31" },
    ["2027-04-30", "2027-08-03", "2027-11-01", "2028-01-31"],
  ],
  ["cra.gst-instalment", endYearOn("2027-04-30", { ...GST, gstInstalments: true }), "2027-05-31"],
  ["cra.gst-instalment", setIncorporation("2026-05-20", { ...GST, gstInstalments: true }), "2027-04-30"],
  ["cra.payroll-regular", PAYROLL, expectMeasured("2026-12-31", "2027-01-15")],
  ["cra.payroll-regular", { ...PAYROLL, today: "2027-04-30" }, expectMoved("2027-05-15", "2027-05-17")],
  ["cra.payroll-quarterly", { ...PAYROLL, payrollRemitter: "quarterly" }, ["2027-01-15", "2027-04-15"]],
  [
    "cra.payroll-threshold-1",
    { ...PAYROLL, payrollRemitter: "threshold_1", today: "2027-01-15" },
    ["2027-01-25", "2027-02-10"],
  ],
  [
    "cra.payroll-threshold-2",
    { ...PAYROLL, payrollRemitter: "threshold_2" },
    expectMeasured("2027-01-07", "2027-01-12"),
  ],
  [
    "cra.payroll-threshold-2",
    { ...PAYROLL, payrollRemitter: "threshold_2", today: "2027-05-21" },
    "2027-05-27",
  ],
  ["cra.t4", PAYROLL, expectMoved("2027-02-28", "2027-03-01")],
  ["cra.t4", { ...PAYROLL, today: "2027-12-31" }, "2028-02-29"],
  ["cra.t4a", { extras: ["T4A"] }, expectMoved("2027-02-28", "2027-03-01")],
  ["cra.t4a", { extras: ["T4A"], today: "2027-12-31" }, "2028-02-29"],
  ["cra.t5", { extras: ["DIVIDENDS"] }, expectMoved("2027-02-28", "2027-03-01")],
  ["cra.t5", { extras: ["DIVIDENDS"], today: "2027-12-31" }, "2028-02-29"],
  ["cra.t5018", { extras: ["T5018"] }, "2027-06-30"],
  ["cra.t5018", endYearOn("2027-06-30", { extras: ["T5018_FISCAL"] }), "2027-12-30"],
];
