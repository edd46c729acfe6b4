import { normalizeProfile } from "@jalon/contract";
import { expect, test } from "@jest/globals";
import {
  createProfileValues,
  getApplicableFields,
  resolveValues,
  validateProfileValues,
} from "./profileValues";

const TODAY = "2027-01-08";

const ONTARIO_PROFILE = {
  legalName: "Maple Works Inc.",
  jurisdiction: "ON",
  incorporationDate: "2019-03-15",
  fiscalYearEndMonth: 12,
  fiscalYearEndDay: 31,
  taxAccounts: ["CIT"],
};
const QUEBEC_PAYROLL = { jurisdiction: "QC", taxAccounts: ["CIT", "PAYROLL"] };

function createValues(changes) {
  return { ...createProfileValues(ONTARIO_PROFILE), ...changes };
}

function getSavedProfile(values) {
  return normalizeProfile(validateProfileValues(values, TODAY).value);
}

test("untouched questions are saved as unanswered", () => {
  expect(getSavedProfile(createValues({}))).toEqual(ONTARIO_PROFILE);
});

test.each([
  [
    "every answer",
    {
      jurisdiction: "CA_FED",
      fiscalYearEndMonth: 2,
      fiscalYearEndDay: 28,
      taxAccounts: ["CIT", "GST_HST", "QST", "PAYROLL"],
      corpNumber: "1234567-8",
      businessNumber: "123456782",
      neq: "1234567890",
      headOffice: "QC",
      establishments: ["AB"],
      registrations: [{ jurisdiction: "AB", date: "2020-01-15" }],
      anniversaryDate: "2021-06-01",
      firstYearEnd: "2020-02-28",
      leapYearEndsOn29: false,
      balanceDueMonths: 3,
      incomeTaxInstalments: "quarterly",
      quebecInstalments: "none",
      albertaInstalments: false,
      gstPeriod: "annual",
      gstCalendarYear: true,
      gstInstalments: true,
      payrollRemitter: "threshold_1",
      quebecPayroll: "weekly",
      extras: ["DIVIDENDS", "CNESST"],
    },
  ],
  ["Québec payroll without the CNESST", { ...QUEBEC_PAYROLL, extras: [] }],
  ["the CNESST without Québec payroll", { extras: ["CNESST"] }],
])("a profile with %s is unchanged by opening and saving the form", (_description, answers) => {
  const profile = { ...ONTARIO_PROFILE, ...answers };

  expect(getSavedProfile(createProfileValues(profile))).toEqual(profile);
});

test("answers to questions that no longer apply are not saved", () => {
  const values = createValues({
    gstPeriod: "monthly",
    payrollRemitter: "quarterly",
    quebecInstalments: "monthly",
    leapYearEndsOn29: false,
    hasCnesst: true,
  });

  expect(getSavedProfile(values)).toEqual(ONTARIO_PROFILE);
});

test("checking another extra keeps the CNESST default", () => {
  const values = createValues({ ...QUEBEC_PAYROLL, extras: ["DIVIDENDS"] });

  expect(getSavedProfile(values).extras).toEqual(["DIVIDENDS", "CNESST"]);
});

test.each([
  ["leapYearEndsOn29", { fiscalYearEndMonth: 2, fiscalYearEndDay: 28 }, true],
  ["quebecInstalments", { neq: "1234 567 890" }, true],
  ["quebecInstalments", { neq: "1234" }, false],
  ["quebecInstalments", { neq: "1234567890", establishments: [] }, false],
  ["albertaInstalments", { establishments: ["AB"] }, true],
  ["gstPeriod", { taxAccounts: ["QST"] }, true],
  ["gstCalendarYear", { taxAccounts: ["GST_HST"] }, false],
  ["gstCalendarYear", { taxAccounts: ["GST_HST"], fiscalYearEndMonth: 3 }, true],
  ["gstInstalments", { taxAccounts: ["GST_HST"], gstPeriod: "quarterly" }, false],
  ["quebecPayroll", { taxAccounts: ["PAYROLL"] }, false],
  ["quebecPayroll", QUEBEC_PAYROLL, true],
])("whether %s applies with %j is %s", (field, changes, expected) => {
  expect(getApplicableFields(resolveValues(createValues(changes)))[field]).toBe(expected);
});

test.each([
  ["headOffice", { jurisdiction: "CA_FED" }],
  ["gstPeriod", { taxAccounts: ["GST_HST"] }],
  ["registrations[0].date", { registrations: [{ jurisdiction: "AB", date: null }] }],
])("%s is required with %j", (path, changes) => {
  expect(validateProfileValues(createValues(changes), TODAY).problems).toEqual({ [path]: "required" });
});
