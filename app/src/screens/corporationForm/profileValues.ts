import {
  type Extra,
  type FieldProblems,
  hasEstablishment,
  type IsoDate,
  parseNeq,
  type Profile,
  type ProfileInput,
  profileSchema,
  type Province,
  type ResolvedProfile,
  resolveProfile,
  type TaxAccount,
  validateInput,
  type ValidationResult,
} from "@jalon/contract";

interface RegistrationValues {
  jurisdiction: Province;
  date: IsoDate | null;
}

type NullableField = Exclude<keyof Profile, "taxAccounts" | "registrations">;

/** The form's state. `null` is unanswered. */
export type ProfileValues = { [Field in NullableField]: NonNullable<Profile[Field]> | null } & {
  taxAccounts: TaxAccount[];
  registrations: RegistrationValues[];
  /** Kept apart from `extras`, so that checking another extra does not cancel the CNESST default. */
  hasCnesst: boolean | null;
};

export const CONDITIONAL_FIELDS = [
  "leapYearEndsOn29",
  "balanceDueMonths",
  "incomeTaxInstalments",
  "quebecInstalments",
  "albertaInstalments",
  "gstPeriod",
  "gstCalendarYear",
  "gstInstalments",
  "payrollRemitter",
  "quebecPayroll",
  "hasCnesst",
] as const;
export type ConditionalField = (typeof CONDITIONAL_FIELDS)[number];

export type ResolvedValues = ResolvedProfile & { hasCnesst: boolean };

/** Returns `values` with the default of each unanswered question. A required field can still be undefined. */
export function resolveValues(values: ProfileValues): ResolvedValues {
  const answeredEntries = Object.entries({ ...values, neq: parseNeq(values.neq ?? "") }).filter(
    ([, value]) => value !== null,
  );
  const profile = Object.fromEntries(answeredEntries) as unknown as Profile;
  return { ...resolveProfile(profile), hasCnesst: values.hasCnesst ?? true };
}

/** Returns, for each conditional question, whether its answer can affect the calendar. */
export function getApplicableFields(profile: ResolvedProfile): Record<ConditionalField, boolean> {
  const { taxAccounts, fiscalYearEndMonth: month, fiscalYearEndDay: day } = profile;
  const hasSalesTax = taxAccounts.includes("GST_HST") || taxAccounts.includes("QST");
  const hasPayroll = taxAccounts.includes("PAYROLL");
  const isInQuebec = hasEstablishment(profile, "QC");
  return {
    leapYearEndsOn29: month === 2 && day === 28,
    // Income tax is owed with or without an account.
    balanceDueMonths: true,
    incomeTaxInstalments: true,
    quebecInstalments: isInQuebec,
    albertaInstalments: hasEstablishment(profile, "AB"),
    gstPeriod: hasSalesTax,
    gstCalendarYear: hasSalesTax && !(month === 12 && day === 31),
    gstInstalments: hasSalesTax && profile.gstPeriod === "annual",
    payrollRemitter: hasPayroll,
    quebecPayroll: hasPayroll && isInQuebec,
    hasCnesst: hasPayroll && isInQuebec,
  };
}

/** Returns the form's initial state: that of `profile`, or of a new corporation. */
export function createProfileValues(profile?: Profile): ProfileValues {
  const fields = Object.keys(profileSchema.omit(["id"]).fields) as (keyof Profile)[];
  const values = Object.fromEntries(
    fields.map((field) => [field, profile?.[field] ?? null]),
  ) as ProfileValues;
  const wasCnesstAsked = profile !== undefined && getApplicableFields(resolveProfile(profile)).hasCnesst;
  const isCnesstListed = profile?.extras?.includes("CNESST") ?? null;
  return {
    ...values,
    taxAccounts: profile?.taxAccounts ?? ["CIT"],
    registrations: profile?.registrations ?? [],
    extras: profile?.extras?.filter((extra) => extra !== "CNESST" || !wasCnesstAsked) ?? null,
    hasCnesst: wasCnesstAsked ? isCnesstListed : null,
  };
}

function mergeExtras({ extras, hasCnesst }: ProfileValues, isCnesstAsked: boolean): Extra[] | null {
  if (!isCnesstAsked || (extras === null && hasCnesst === null)) return extras;
  const otherExtras = (extras ?? []).filter((extra) => extra !== "CNESST");
  return hasCnesst === false ? otherExtras : [...otherExtras, "CNESST"];
}

/** Validates `values` as the API will, without the answers to questions that no longer apply. */
export function parseProfileValues(values: ProfileValues, today: IsoDate): ValidationResult<ProfileInput> {
  const applicableFields = getApplicableFields(resolveValues(values));
  const prunedValues = { ...values };
  for (const field of CONDITIONAL_FIELDS) {
    if (!applicableFields[field]) prunedValues[field] = null;
  }
  const { hasCnesst, registrations, ...input } = prunedValues;
  return validateInput(
    profileSchema,
    {
      ...input,
      registrations: registrations.length > 0 ? registrations : null,
      extras: mergeExtras(values, applicableFields.hasCnesst),
    },
    { today },
  );
}

/** Adds the two answers that the form requires although the API has defaults for them. */
export function validateProfileValues(values: ProfileValues, today: IsoDate): ValidationResult<ProfileInput> {
  const result = parseProfileValues(values, today);
  const problems: FieldProblems = { ...result.problems };
  if (values.jurisdiction === "CA_FED" && values.headOffice === null) problems.headOffice = "required";
  if (getApplicableFields(resolveValues(values)).gstPeriod && values.gstPeriod === null)
    problems.gstPeriod = "required";
  return Object.keys(problems).length > 0 ? { problems } : result;
}
