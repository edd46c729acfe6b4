import { formatDate, formatPeriodLabel, type IsoDate, splitDate } from "@jalon/contract";
import { useTranslation } from "react-i18next";
import { describeDaysLeft } from "../utils/deadlineText";
import type { ObligationWithRule } from "../utils/obligationWithRule";
import { useLanguage } from "./useLanguage";
import { useToday } from "./useToday";

/** The "short" variants omit the year when it is the current one. */
interface ObligationText {
  title: string;
  period: string;
  status: string;
  daysLeft: string;
  dueDate: string;
  shortDueDate: string;
  /** "Open from 15 Mar 2027" or "Measured from 31 Dec 2026 (tax year end)". */
  opening: string;
  /** Without the anchor's name. */
  shortOpening: string;
  /** The whole obligation, for a screen reader. */
  sentence: string;
}

export function useObligationText(obligation: ObligationWithRule): ObligationText {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { rule, openKind, dueDate } = obligation;
  const startDate = obligation.openDate ?? obligation.anchorDate;
  const anchor = rule.anchorLabels[obligation.explanation.anchorIndex]?.[language];

  const formatShortDate = (date: IsoDate): string =>
    formatDate(date, language, { hasYear: splitDate(date).year !== splitDate(today).year });
  const formatLongDate = (date: IsoDate): string => formatDate(date, language, { month: "long" });
  const describeOpening = (date: string): string => {
    const opening = t(`obligation.opening.${openKind}`, { date });
    return openKind === "measured" && anchor ? `${opening} (${anchor})` : opening;
  };

  const title = rule.title[language];
  const period = formatPeriodLabel(obligation.periodLabel, language);
  const status = t(obligation.notRequired ? "kit.status.not_required" : `kit.status.${obligation.status}`);
  const daysLeft = describeDaysLeft(t, dueDate, today);
  return {
    title,
    period,
    status,
    daysLeft,
    dueDate: formatDate(dueDate, language),
    shortDueDate: formatShortDate(dueDate),
    opening: describeOpening(formatDate(startDate, language)),
    shortOpening: t(`obligation.opening.${openKind}`, { date: formatShortDate(startDate) }),
    sentence: t("obligation.sentence", {
      title,
      period,
      date: formatLongDate(dueDate),
      status: obligation.status === "done" ? status : `${status}, ${daysLeft}`,
      opening: describeOpening(formatLongDate(startDate)),
    }),
  };
}
