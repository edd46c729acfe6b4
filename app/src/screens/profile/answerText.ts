import {
  type AssumedField,
  type Assumption,
  type Extra,
  formatDate,
  type InstalmentFrequency,
  JURISDICTION_NAMES,
  type Language,
  type PayrollRemitter,
  type Province,
  type QuebecPayrollFrequency,
  type ResolvedProfile,
} from "@jalon/contract";
import type { TFunction } from "i18next";

/** The answers whose wording does not depend on the field. */
type CommonAnswer = boolean | InstalmentFrequency | PayrollRemitter | QuebecPayrollFrequency;

/** Lists the establishments outside the head office's province; empty if there is none. */
export function describeOtherEstablishments(
  { establishments, headOffice }: ResolvedProfile,
  language: Language,
): string {
  return establishments
    .filter((province) => province !== headOffice)
    .map((province) => JURISDICTION_NAMES[province][language])
    .join(", ");
}

/** Returns the wording of `value` as an answer to `field`. For a list field, `value` is one member. */
export function describeAnswer(
  t: TFunction,
  language: Language,
  field: AssumedField | "hasCnesst",
  value: Assumption["value"],
): string {
  if (value === null) return t("profile.answers.unknown");
  switch (field) {
    case "headOffice":
    case "establishments":
      return JURISDICTION_NAMES[value as Province][language];
    case "firstYearEnd":
      return formatDate(String(value), language);
    case "leapYearEndsOn29":
      return t(value ? "profile.answers.february29" : "profile.answers.february28");
    case "balanceDueMonths":
      return t("profile.answers.monthsAfterYearEnd", { count: Number(value) });
    case "extras":
      return t(`profile.extras.${value as Extra}`);
    default:
      return t(`profile.answers.${value as CommonAnswer}`);
  }
}
