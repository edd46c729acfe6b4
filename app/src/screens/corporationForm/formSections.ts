import type { AssumedField } from "@jalon/contract";
import type { CorporationFormSection } from "../../navigation/types";

export const SECTIONS_BY_ASSUMED_FIELD: Record<AssumedField, CorporationFormSection> = {
  headOffice: "location",
  establishments: "location",
  firstYearEnd: "yearEnd",
  leapYearEndsOn29: "yearEnd",
  balanceDueMonths: "incomeTax",
  incomeTaxInstalments: "incomeTax",
  quebecInstalments: "incomeTax",
  albertaInstalments: "incomeTax",
  gstPeriod: "salesTax",
  gstCalendarYear: "salesTax",
  gstInstalments: "salesTax",
  payrollRemitter: "payroll",
  quebecPayroll: "payroll",
  extras: "payroll",
};
