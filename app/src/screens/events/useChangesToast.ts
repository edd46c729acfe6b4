import type { DeadlineChange } from "@jalon/contract";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { useLanguage } from "../../hooks/useLanguage";
import { useRuleTitle } from "../../hooks/useRuleTitle";
import { useToday } from "../../hooks/useToday";
import { describeChanges } from "./changeText";

/** Returns a function that shows `message` over the deadlines that a recalculation changed. */
export function useChangesToast(): (message: string, changes: DeadlineChange[]) => void {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const getRuleTitle = useRuleTitle();
  return (message, changes) => {
    const details =
      changes.length > 0
        ? describeChanges(t, language, changes, today, getRuleTitle)
        : [t("events.changes.none")];
    showToast({ message, details });
  };
}
