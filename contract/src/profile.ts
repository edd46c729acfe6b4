import type { IsoDate } from "./date.ts";
import type { Jurisdiction, Province } from "./jurisdiction.ts";

export const TAX_ACCOUNTS = ["CIT", "GST_HST", "QST", "PAYROLL"] as const;
export type TaxAccount = (typeof TAX_ACCOUNTS)[number];

export const INSTALMENT_FREQUENCIES = ["none", "monthly", "quarterly"] as const;
export type InstalmentFrequency = (typeof INSTALMENT_FREQUENCIES)[number];

export const GST_PERIODS = ["annual", "quarterly", "monthly"] as const;
export type GstPeriod = (typeof GST_PERIODS)[number];

export const PAYROLL_REMITTERS = ["regular", "quarterly", "threshold_1", "threshold_2"] as const;
export type PayrollRemitter = (typeof PAYROLL_REMITTERS)[number];

export const QUEBEC_PAYROLL_FREQUENCIES = [
  "monthly",
  "quarterly",
  "annual",
  "twice_monthly",
  "weekly",
] as const;
export type QuebecPayrollFrequency = (typeof QUEBEC_PAYROLL_FREQUENCIES)[number];

export const EXTRAS = ["DIVIDENDS", "T4A", "T5018", "T5018_FISCAL", "T1135", "ON_EHT", "CNESST"] as const;
export type Extra = (typeof EXTRAS)[number];

/** An extra-provincial registration. */
export interface Registration {
  jurisdiction: Province;
  date: IsoDate;
}

/** The user's answers about a corporation. An absent optional field is unanswered and takes its default. */
export interface Profile {
  legalName: string;
  jurisdiction: Jurisdiction;
  incorporationDate: IsoDate;
  /** The original year end; a later one is a `fye_change` event. */
  fiscalYearEndMonth: number;
  fiscalYearEndDay: number;
  taxAccounts: TaxAccount[];
  corpNumber?: string;
  businessNumber?: string;
  neq?: string;
  headOffice?: Province;
  establishments?: Province[];
  registrations?: Registration[];
  anniversaryDate?: IsoDate;
  firstYearEnd?: IsoDate;
  leapYearEndsOn29?: boolean;
  balanceDueMonths?: 2 | 3;
  incomeTaxInstalments?: InstalmentFrequency;
  quebecInstalments?: InstalmentFrequency;
  albertaInstalments?: boolean;
  gstPeriod?: GstPeriod;
  gstCalendarYear?: boolean;
  gstInstalments?: boolean;
  payrollRemitter?: PayrollRemitter;
  quebecPayroll?: QuebecPayrollFrequency;
  extras?: Extra[];
}
