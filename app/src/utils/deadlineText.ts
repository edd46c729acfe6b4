import { countDaysBetween, type IsoDate, type Prompt } from "@jalon/contract";
import type { TFunction } from "i18next";

/** Returns "12 days left", "Due today" or "3 days late". */
export function describeDaysLeft(t: TFunction, dueDate: IsoDate, today: IsoDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount === 0) return t("kit.dueToday");
  return dayCount > 0 ? t("kit.daysLeft", { count: dayCount }) : t("kit.daysLate", { count: -dayCount });
}

export function describePrompt(t: TFunction, prompt: Prompt): string {
  if (prompt.kind !== "registration_date") return t(`kit.prompt.${prompt.kind}`);
  return t("kit.prompt.registration_date", { inProvince: t(`kit.inProvince.${prompt.jurisdiction}`) });
}
