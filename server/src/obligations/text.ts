import { getRule } from "@jalon/calendar";
import {
  formatDate,
  formatPeriodLabel,
  type IsoDate,
  type Language,
  type Localized,
  type Obligation,
  type Rule,
} from "@jalon/contract";

const EARLIER_DATE_LABEL: Localized = {
  en: "Another official source gives an earlier date:",
  fr: "Une autre source officielle donne une date antérieure\u00a0: le",
};

/** Returns "Annual return (2027)". */
export function formatObligationTitle(
  { ruleCode, periodLabel }: Pick<Obligation, "ruleCode" | "periodLabel">,
  language: Language,
): string {
  return `${getRule(ruleCode).title[language]} (${formatPeriodLabel(periodLabel, language)})`;
}

export function formatAuthority({ authority }: Rule, language: Language): string {
  return `${authority.name[language]} · ${authority.channel[language]}`;
}

export function formatEarlierDate(earlierDate: IsoDate, language: Language): string {
  return `${EARLIER_DATE_LABEL[language]} ${formatDate(earlierDate, language)}`;
}

export function getObligationUrl(publicUrl: string, obligationId: string): string {
  return `${publicUrl}/obligations/${obligationId}`;
}
