import {
  type CorporationEvent,
  formatDate,
  formatMonthDay,
  JURISDICTION_NAMES,
  type Language,
  type Profile,
  resolveProfile,
} from "@jalon/contract";
import type { TFunction } from "i18next";
import type { IconName } from "../../components/common";
import {
  CONDITIONAL_FIELDS,
  createProfileValues,
  getApplicableFields,
  resolveValues,
} from "../corporationForm/profileValues";
import { describeAnswer, describeOtherEstablishments } from "./answerText";

export interface ProfileFact {
  label: string;
  /** A fact without a value is not shown. */
  value: string | undefined;
  icon?: IconName;
  isAssumed?: boolean;
}

interface ProfileWithEvents {
  corporation: Profile;
  /** Latest first. */
  events: Pick<CorporationEvent, "type" | "date">[];
}

export function getIdentityFacts(t: TFunction, language: Language, profile: Profile): ProfileFact[] {
  const resolvedProfile = resolveProfile(profile);
  const { headOffice, registrations } = resolvedProfile;
  return [
    { icon: "business-outline", label: t("profile.labels.legalName"), value: profile.legalName },
    {
      icon: "flag-outline",
      label: t("profile.labels.jurisdiction"),
      value: JURISDICTION_NAMES[profile.jurisdiction][language],
    },
    {
      icon: "calendar-outline",
      label: t("profile.labels.incorporationDate"),
      value: formatDate(profile.incorporationDate, language),
    },
    {
      icon: "git-merge-outline",
      label: t("profile.labels.anniversaryDate"),
      value: profile.anniversaryDate && formatDate(profile.anniversaryDate, language),
    },
    {
      icon: "location-outline",
      label: t("profile.labels.headOffice"),
      value: describeAnswer(t, language, "headOffice", headOffice ?? null),
      isAssumed: headOffice !== profile.headOffice,
    },
    {
      icon: "storefront-outline",
      label: t("profile.labels.establishments"),
      value: describeOtherEstablishments(resolvedProfile, language) || t("profile.answers.none"),
      isAssumed: profile.establishments === undefined,
    },
    ...registrations.map(({ jurisdiction, date }): ProfileFact => ({
      icon: "map-outline",
      label: t("profile.labels.registration", { inProvince: t(`kit.inProvince.${jurisdiction}`) }),
      value: formatDate(date, language),
    })),
    { icon: "barcode-outline", label: t("profile.labels.corpNumber"), value: profile.corpNumber },
    { icon: "barcode-outline", label: t("profile.labels.businessNumber"), value: profile.businessNumber },
    { icon: "barcode-outline", label: t("profile.labels.neq"), value: profile.neq },
  ];
}

function getYearEndFacts(
  t: TFunction,
  language: Language,
  { corporation, events }: ProfileWithEvents,
): ProfileFact[] {
  const originalYearEnd = formatMonthDay(
    corporation.fiscalYearEndMonth,
    corporation.fiscalYearEndDay,
    language,
    "long",
  );
  const latestChange = events.find(({ type }) => type === "fye_change");
  if (!latestChange) return [{ label: t("profile.labels.yearEnd"), value: originalYearEnd }];
  return [
    {
      label: t("profile.labels.currentYearEnd"),
      value: formatDate(latestChange.date, language, { month: "long", hasYear: false }),
    },
    { label: t("profile.labels.originalYearEnd"), value: originalYearEnd },
  ];
}

export function getTaxFacts(t: TFunction, language: Language, calendar: ProfileWithEvents): ProfileFact[] {
  const { firstYearEnd, taxAccounts } = calendar.corporation;
  const values = createProfileValues(calendar.corporation);
  const resolvedValues = resolveValues(values);
  const applicableFields = getApplicableFields(resolvedValues);
  return [
    ...getYearEndFacts(t, language, calendar),
    { label: t("profile.labels.firstYearEnd"), value: firstYearEnd && formatDate(firstYearEnd, language) },
    {
      label: t("profile.labels.taxAccounts"),
      value:
        taxAccounts.map((account) => t(`profile.accounts.${account}`)).join(", ") ||
        t("profile.answers.none"),
    },
    ...CONDITIONAL_FIELDS.filter((field) => applicableFields[field]).map((field) => ({
      label: t(`profile.labels.${field}`),
      value: describeAnswer(t, language, field, resolvedValues[field]),
      isAssumed: values[field] === null,
    })),
    {
      label: t("profile.labels.extras"),
      value: values.extras?.map((extra) => t(`profile.extras.${extra}`)).join(", "),
    },
  ];
}
