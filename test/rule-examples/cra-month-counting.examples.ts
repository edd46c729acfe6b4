import { endYearOn, GST } from "./inputs.ts";

export const jurisdiction = "ON";

// Statutory dates. Columns: period end; + 6 months; + 2 months, then by the same day number if that is earlier;
// + 3 months, likewise; + 1 month.
const TABLE = [
  ["2026-12-31", "2027-06-30", "2027-02-28", null, "2027-03-31", null, "2027-01-31"],
  ["2027-02-28", "2027-08-31", "2027-04-30", "2027-04-28", "2027-05-31", "2027-05-28", "2027-03-31"],
  ["2027-06-30", "2027-12-31", "2027-08-31", "2027-08-30", "2027-09-30", null, "2027-07-31"],
  ["2027-09-23", "2028-03-23", "2027-11-23", null, "2027-12-23", null, "2027-10-23"],
  ["2027-11-30", "2028-05-31", "2028-01-31", "2028-01-30", "2028-02-29", null, "2027-12-31"],
  ["2028-02-28", "2028-08-28", "2028-04-28", null, "2028-05-28", null, "2028-03-28"],
  ["2028-02-29", "2028-08-31", "2028-04-30", "2028-04-29", "2028-05-31", "2028-05-29", "2028-03-31"],
];

export const examples = TABLE.flatMap(
  ([periodEnd, sixMonths, twoMonths, twoSameDay, threeMonths, threeSameDay, oneMonth]) => [
    ["cra.t2-return", endYearOn(periodEnd), { anchorDate: periodEnd, statutoryDate: sixMonths }],
    ["cra.t1135", endYearOn(periodEnd, { extras: ["T1135"] }), { statutoryDate: sixMonths }],
    ["cra.tax-balance", endYearOn(periodEnd), { statutoryDate: twoMonths, earlierDate: twoSameDay }],
    [
      "cra.tax-balance",
      endYearOn(periodEnd, { balanceDueMonths: 3 }),
      { statutoryDate: threeMonths, earlierDate: threeSameDay },
    ],
    ["cra.gst-annual", endYearOn(periodEnd, GST), { statutoryDate: threeMonths }],
    [
      "cra.gst-quarterly",
      endYearOn(periodEnd, { ...GST, gstPeriod: "quarterly" }),
      { statutoryDate: oneMonth },
    ],
    [
      "cra.gst-monthly",
      endYearOn(periodEnd, { ...GST, gstPeriod: "monthly", today: oneMonth }),
      { anchorDate: periodEnd, statutoryDate: oneMonth },
    ],
  ],
);
