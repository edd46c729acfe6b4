import type { BatchAction, Obligation } from "@jalon/contract";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { applyCorporationBatch } from "../../store";
import { canUndoBatch } from "../../utils/canUndoBatch";

type Answer = Exclude<BatchAction, "done">;

interface BatchAnswer {
  sendAnswer: (answer: Answer, obligations: Obligation[]) => void;
  isDisabled: boolean;
}

/** Answers the horizon's questions about rows of `corporationId`, and confirms with a toast. */
export function useBatchAnswer(corporationId: string): BatchAnswer {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWrite, isDisabled } = useWriteAction();

  function sendAnswer(answer: Answer, obligations: Obligation[]): void {
    void runWrite(async () => {
      const ids = obligations.map(({ id }) => id);
      const { updatedIds } = await dispatch(applyCorporationBatch(corporationId, { action: answer, ids }));
      if (updatedIds.length === 0) return showToast({ tone: "neutral", message: t("events.changes.none") });
      const updatedRows = obligations.filter(({ id }) => updatedIds.includes(id));
      const undoAction = { label: t("kit.undo"), onPress: () => sendAnswer("undo", updatedRows) };
      showToast({
        message: t(`horizon.answered.${answer}`, { count: updatedIds.length }),
        tone: answer === "not_filed" ? "warning" : "success",
        action: canUndoBatch(answer, updatedIds) ? undoAction : undefined,
      });
    });
  }

  return { sendAnswer, isDisabled };
}
