import type { Province } from "./jurisdiction.ts";
import type { PayrollRemitter, Profile, QuebecPayrollFrequency } from "./profile.ts";

/** Fields that stay optional after defaults. The default `firstYearEnd` needs the engine's date arithmetic. */
type OptionalField = "neq" | "headOffice" | "firstYearEnd";

/** Fields that affect no date. */
type LabelField = "legalName" | "corpNumber" | "businessNumber";

export type ResolvedProfile = Required<Omit<Profile, OptionalField | LabelField>> &
  Pick<Profile, OptionalField>;

const QUEBEC_PAYROLL_BY_REMITTER: Record<PayrollRemitter, QuebecPayrollFrequency> = {
  regular: "monthly",
  quarterly: "quarterly",
  threshold_1: "twice_monthly",
  threshold_2: "weekly",
};

function getDefaultHeadOffice({ jurisdiction, neq }: Profile): Province | undefined {
  if (jurisdiction !== "CA_FED") return jurisdiction;
  return neq ? "QC" : undefined;
}

/** The head office counts as an establishment, and a Québec corporation always has one in Québec. */
export function hasEstablishment(
  profile: Pick<ResolvedProfile, "jurisdiction" | "headOffice" | "establishments">,
  province: Province,
): boolean {
  if (province === "QC" && profile.jurisdiction === "QC") return true;
  return profile.headOffice === province || profile.establishments.includes(province);
}

/** Fills each unanswered field of `profile` with its default. */
export function resolveProfile(profile: Profile): ResolvedProfile {
  const headOffice = profile.headOffice ?? getDefaultHeadOffice(profile);
  const establishments = profile.establishments ?? (profile.neq ? ["QC"] : []);
  const balanceDueMonths = profile.balanceDueMonths ?? 2;
  const incomeTaxInstalments = profile.incomeTaxInstalments ?? "none";
  const payrollRemitter = profile.payrollRemitter ?? "regular";
  const hasQuebecPayroll =
    profile.taxAccounts.includes("PAYROLL") &&
    hasEstablishment({ jurisdiction: profile.jurisdiction, headOffice, establishments }, "QC");
  // Naming each field is several times faster in V8 than spreading `profile` and adding to it.
  return {
    jurisdiction: profile.jurisdiction,
    incorporationDate: profile.incorporationDate,
    fiscalYearEndMonth: profile.fiscalYearEndMonth,
    fiscalYearEndDay: profile.fiscalYearEndDay,
    taxAccounts: profile.taxAccounts,
    neq: profile.neq,
    firstYearEnd: profile.firstYearEnd,
    headOffice,
    establishments,
    registrations: profile.registrations ?? [],
    anniversaryDate: profile.anniversaryDate ?? profile.incorporationDate,
    leapYearEndsOn29: profile.leapYearEndsOn29 ?? true,
    balanceDueMonths,
    incomeTaxInstalments,
    quebecInstalments: profile.quebecInstalments ?? incomeTaxInstalments,
    albertaInstalments:
      profile.albertaInstalments ?? (incomeTaxInstalments !== "none" && balanceDueMonths === 2),
    gstPeriod: profile.gstPeriod ?? "annual",
    gstCalendarYear: profile.gstCalendarYear ?? false,
    gstInstalments: profile.gstInstalments ?? false,
    payrollRemitter,
    quebecPayroll: profile.quebecPayroll ?? QUEBEC_PAYROLL_BY_REMITTER[payrollRemitter],
    extras: profile.extras ?? (hasQuebecPayroll ? ["CNESST"] : []),
  };
}
