import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { useRuleTitle } from "../../hooks/useRuleTitle";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { setCorporationArchived, setRuleDelegated } from "../../store";

interface CorporationActions {
  setArchived: (isArchived: boolean) => void;
  setDelegated: (ruleCode: string, isDelegated: boolean, onSaved?: () => void) => void;
  isDisabled: boolean;
}

/** Reversible writes to a corporation. Those that stop reminders offer Undo in their toast. */
export function useCorporationActions(corporationId: string): CorporationActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getRuleTitle = useRuleTitle();
  const { runWrite, isDisabled } = useWriteAction();

  function setArchived(isArchived: boolean): void {
    void runWrite(async () => {
      await dispatch(setCorporationArchived(corporationId, isArchived));
      showToast({
        message: t(isArchived ? "corporation.archive.archived" : "corporation.archive.restored"),
        action: isArchived ? { label: t("kit.undo"), onPress: () => setArchived(false) } : undefined,
      });
    });
  }

  function setDelegated(ruleCode: string, isDelegated: boolean, onSaved?: () => void): void {
    void runWrite(async () => {
      await dispatch(setRuleDelegated(corporationId, ruleCode, isDelegated));
      onSaved?.();
      const title = getRuleTitle(ruleCode);
      showToast({
        message: t(isDelegated ? "corporation.delegation.added" : "corporation.delegation.removed", {
          title,
        }),
        action: isDelegated
          ? { label: t("kit.undo"), onPress: () => setDelegated(ruleCode, false) }
          : undefined,
      });
    });
  }

  return { setArchived, setDelegated, isDisabled };
}
