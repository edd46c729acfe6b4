import type { Step } from "@jalon/contract";
import type { TFunction } from "i18next";

/** Describes the operation of `step`. `anchorLabels` are the rule's, in the language of `t`. */
export function describeStep(t: TFunction, step: Step, anchorLabels: string[]): string {
  switch (step.kind) {
    case "anchor":
      return t("obligation.steps.anchor", { anchor: anchorLabels[step.anchorIndex] });
    case "add_days":
      return step.count < 0
        ? t("obligation.steps.subtract_days", { count: -step.count })
        : t("obligation.steps.add_days", { count: step.count });
    case "add_business_days":
      return t("obligation.steps.add_business_days", { count: step.count });
    case "add_months":
      return t(`obligation.steps.${step.counting}`, { count: step.count });
    case "end_of_month":
      return t("obligation.steps.end_of_month", { month: describeRelativeMonth(t, step.monthsLater) });
    case "day_of_month":
      return t("obligation.steps.day_of_month", {
        day: step.day,
        month: describeRelativeMonth(t, step.monthsLater),
      });
    case "next_business_day":
      return t(`obligation.steps.${step.reason}`);
    case "end_of_next_year":
    case "end_of_period":
    case "earliest_limit":
      return t(`obligation.steps.${step.kind}`);
  }
}

function describeRelativeMonth(t: TFunction, monthsLater: number): string {
  return monthsLater === 0
    ? t("obligation.steps.sameMonth")
    : t("obligation.steps.laterMonth", { count: monthsLater });
}
