import { DATE_ORDERS, profileSchema } from "@jalon/contract";
import { expect, test } from "vitest";
import { TODAY } from "../../../test/support/profiles.ts";
import { COLUMNS, FIELDS } from "./columns.ts";
import { mapColumnIndexes } from "./rows/headings.ts";

function parseCell(field, text) {
  return COLUMNS[field].cell.parse(text, { today: TODAY, dateOrders: DATE_ORDERS });
}

test("every profile field has a column", () => {
  expect(FIELDS).toEqual(expect.arrayContaining(Object.keys(profileSchema.omit(["id"]).fields)));
});

test.for(FIELDS)("every heading of %s names that field alone", (field) => {
  const { heading, aliases } = COLUMNS[field];
  for (const text of [field, heading.en, heading.fr, ...(aliases?.split(",") ?? [])]) {
    expect([...mapColumnIndexes([text]).keys()], text).toEqual([field]);
  }
});

test.for([
  ["Incorporation date (YYYY-MM-DD) *", ["incorporationDate"]],
  ["Corporation #", ["corpNumber"]],
  ["Client #", []],
  ["GST Filing", ["gstPeriod"]],
  ["HST/GST Frequency", ["gstPeriod"]],
  ["Sales Tax Frequency", ["gstPeriod"]],
  ["Fréquence taxes", ["gstPeriod"]],
  ["No TPS", ["gstAccount"]],
  ["No TVQ", ["qstAccount"]],
  ["Instalments (GST)", ["gstInstalments"]],
  ["Acomptes provisionnels (Québec)", ["quebecInstalments"]],
  ["Corp Tax Installments", ["incomeTaxInstalments"]],
  ["Charte", ["jurisdiction"]],
  ["Incorporée le", ["incorporationDate"]],
])("maps the heading %s", ([heading, fields]) => {
  expect([...mapColumnIndexes([heading]).keys()]).toEqual(fields);
});

test.for([
  ["jurisdiction", "Ont.", "ON"],
  ["jurisdiction", "Fed", "CA_FED"],
  ["jurisdiction", "CA_FED", "CA_FED"],
  ["jurisdiction", "Federal (CBCA)", "CA_FED"],
  ["jurisdiction", "quebec", "QC"],
  ["jurisdiction", "C.-B.", "BC"],
  ["jurisdiction", "PEI", "PE"],
  ["jurisdiction", "T.N.-O.", "NT"],
  ["jurisdiction", "Newfoundland and Labrador", "NL"],
  ["taxAccounts", "CIT GST_HST PAYROLL", ["CIT", "GST_HST", "PAYROLL"]],
  ["taxAccounts", "T2 + HST and payroll", ["CIT", "GST_HST", "PAYROLL"]],
  ["taxAccounts", "Impôt; TPS/TVQ; DAS", ["CIT", "GST_HST", "QST", "PAYROLL"]],
  ["establishments", "B.C., Nova Scotia", ["BC", "NS"]],
  ["establishments", "none", []],
  ["extras", "T5018_FISCAL, T5", ["T5018_FISCAL", "DIVIDENDS"]],
  ["registrations", "Alberta: 1 May, 2021", [{ jurisdiction: "AB", date: "2021-05-01" }]],
  ["gstPeriod", "Trimestrielle", "quarterly"],
  ["businessNumber", "123,456,782", "123456782"],
  ["businessNumber", "1.23456782E+08", "123456782"],
  ["corpNumber", "2345678.00", "2345678"],
  ["fiscalYearEndMonth", "12.0", 12],
  ["balanceDueMonths", "3,00", 3],
  ["gstAccount", "123456782 RT0001", true],
  ["gstAccount", "Exempt", false],
  ["payrollAccount", "✓", true],
  ["payrollAccount", "FAUX", false],
])("reads %s from %s", ([field, text, value]) => {
  expect(parseCell(field, text)).toEqual({ value });
});

test.for([
  ["jurisdiction", "Delaware", "Choose from: Federal, Alberta"],
  ["jurisdiction", "Federal / Ontario", "not recognized"],
  ["taxAccounts", "T2, no GST", "not recognized"],
  ["taxAccounts", "GST, PST", "not recognized"],
  ["payrollAccount", "Weekly", "Choose from: Yes, No, Regular"],
  ["registrations", "Alberta", "with its registration date"],
  ["registrations", "AB 02/01/2021", "with its registration date"],
  ["businessNumber", "1.23457E+08", "rounded this number"],
])("rejects a %s of %s", ([field, text, cause]) => {
  expect(parseCell(field, text).problem.en).toContain(cause);
});
