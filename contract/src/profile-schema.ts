import {
  array,
  boolean,
  type InferType,
  mixed,
  object,
  string,
  type TestContext,
  type ValidationError,
} from "yup";
import { countDaysBetween, isIsoDate, splitDate } from "./date.ts";
import {
  createChoiceListSchema,
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  pastDateSchema,
} from "./field-schemas.ts";
import { parseBusinessNumber, parseNeq } from "./identifiers.ts";
import { JURISDICTIONS, PROVINCES } from "./jurisdiction.ts";
import {
  EXTRAS,
  GST_PERIODS,
  INSTALMENT_FREQUENCIES,
  PAYROLL_REMITTERS,
  type Profile,
  QUEBEC_PAYROLL_FREQUENCIES,
  TAX_ACCOUNTS,
} from "./profile.ts";

export const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Days from the first to the last day of a 53-week tax year: Income Tax Act s. 249.1(1)(a). */
export const MAX_TAX_YEAR_SPAN_DAYS = 370;

function checkYearEndDay(day: number, context: TestContext): true | ValidationError {
  const { fiscalYearEndMonth: month } = context.parent as Record<string, unknown>;
  const monthLength = typeof month === "number" ? MONTH_LENGTHS[month - 1] : undefined;
  if (monthLength === undefined || day <= monthLength) return true;
  return context.createError({
    message: month === 2 && day === 29 ? "leap_day_year_end" : "invalid_year_end",
  });
}

/** Returns the days from the profile's `incorporationDate` to `date`, or 0 while either is invalid. */
function countDaysSinceIncorporation(date: string | null | undefined, context: TestContext): number {
  const ancestors = context.from?.map(({ value }) => value as Record<string, unknown>) ?? [];
  const incorporationDate = ancestors.find((ancestor) => "incorporationDate" in ancestor)?.incorporationDate;
  if (!date || !isIsoDate(date) || typeof incorporationDate !== "string" || !isIsoDate(incorporationDate))
    return 0;
  return countDaysBetween(incorporationDate, date);
}

function isSinceIncorporation(date: string | null | undefined, context: TestContext): boolean {
  return countDaysSinceIncorporation(date, context) >= 0;
}

/** A `firstYearEnd` left over from before the year end was corrected would make the first T2 late. */
function isFirstYearEnd(date: string | null | undefined, context: TestContext): boolean {
  if (!date || !isIsoDate(date)) return true;
  const { fiscalYearEndMonth, fiscalYearEndDay } = context.parent as Record<string, unknown>;
  const { month, day } = splitDate(date.replace("-02-29", "-02-28"));
  return (
    month === fiscalYearEndMonth &&
    day === fiscalYearEndDay &&
    countDaysSinceIncorporation(date, context) <= MAX_TAX_YEAR_SPAN_DAYS
  );
}

const registrationSchema = object({
  jurisdiction: string().oneOf(PROVINCES).required(),
  date: pastDateSchema.required().test("order", "date_before_incorporation", isSinceIncorporation),
}).required();

/** The body of `POST /corporations` and `PUT /corporations/:id`. `null` means unanswered. */
export const profileSchema = object({
  /** Client-generated, so that a retried request saves once. */
  id: idSchema.nullable(),
  legalName: createTextSchema(200).required().matches(/\S/, "required"),
  jurisdiction: string().oneOf(JURISDICTIONS).required(),
  incorporationDate: pastDateSchema.required(),
  fiscalYearEndMonth: createIntegerSchema(1, 12).required(),
  fiscalYearEndDay: createIntegerSchema(1, 31).required().test("year-end", checkYearEndDay),
  taxAccounts: createChoiceListSchema(TAX_ACCOUNTS).nullable(),
  corpNumber: createTextSchema(50).nullable(),
  businessNumber: createTextSchema(50)
    .nullable()
    .test(
      "digits",
      "invalid_business_number",
      (text) => !text?.trim() || parseBusinessNumber(text) !== undefined,
    ),
  neq: createTextSchema(50)
    .nullable()
    .test("digits", "invalid_neq", (text) => !text?.trim() || parseNeq(text) !== undefined),
  headOffice: string().oneOf(PROVINCES).nullable(),
  establishments: createChoiceListSchema(PROVINCES).nullable(),
  registrations: array(registrationSchema)
    .nullable()
    // yup validates every item even after `max` fails, so an oversized list gets a schema without an item type.
    .when(".", ([list], schema) =>
      Array.isArray(list) && list.length > PROVINCES.length
        ? array().max(PROVINCES.length, "too_many")
        : schema,
    )
    .test(
      "unique",
      "duplicate_choice",
      (list) => list == null || new Set(list.map((item) => item?.jurisdiction)).size === list.length,
    ),
  anniversaryDate: pastDateSchema.nullable().test("order", "date_before_incorporation", isSinceIncorporation),
  firstYearEnd: dateSchema
    .nullable()
    .test("order", "date_before_incorporation", isSinceIncorporation)
    .test("length", "invalid_first_year_end", isFirstYearEnd),
  leapYearEndsOn29: boolean().nullable(),
  balanceDueMonths: mixed<2 | 3>().oneOf([2, 3]).nullable(),
  incomeTaxInstalments: string().oneOf(INSTALMENT_FREQUENCIES).nullable(),
  quebecInstalments: string().oneOf(INSTALMENT_FREQUENCIES).nullable(),
  albertaInstalments: boolean().nullable(),
  gstPeriod: string().oneOf(GST_PERIODS).nullable(),
  gstCalendarYear: boolean().nullable(),
  gstInstalments: boolean().nullable(),
  payrollRemitter: string().oneOf(PAYROLL_REMITTERS).nullable(),
  quebecPayroll: string().oneOf(QUEBEC_PAYROLL_FREQUENCIES).nullable(),
  extras: createChoiceListSchema(EXTRAS).nullable(),
}).required();

export type ProfileInput = InferType<typeof profileSchema>;

const PROFILE_FIELDS = Object.keys(profileSchema.fields).filter(
  (field) => field !== "id",
) as (keyof Profile)[];

/** Converts validated `input` to its stored form: text trimmed, numbers as digits, unanswered and unknown fields omitted. */
export function normalizeProfile(input: ProfileInput): Profile {
  const normalized: ProfileInput = {
    ...input,
    legalName: input.legalName.trim().normalize("NFC"),
    taxAccounts: input.taxAccounts ?? ["CIT"],
    corpNumber: input.corpNumber?.trim() || undefined,
    businessNumber: parseBusinessNumber(input.businessNumber ?? ""),
    neq: parseNeq(input.neq ?? ""),
  };
  const answeredFields = PROFILE_FIELDS.filter((field) => normalized[field] != null);
  return Object.fromEntries(answeredFields.map((field) => [field, normalized[field]])) as unknown as Profile;
}
