import type { BatchAction, Obligation } from "@jalon/contract";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { applyCorporationBatch } from "../../store";

type Answer = Exclude<BatchAction, "done">;

interface BatchAnswer {
  sendAnswer: (answer: Answer, obligations: Obligation[]) => void;
  isDisabled: boolean;
}

const UNDOABLE_ANSWERS: Answer[] = ["filed", "not_required"];

/** Answers the horizon's questions about rows of `corporationId`, and confirms with a toast. */
export function useBatchAnswer(corporationId: string): BatchAnswer {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWrite, isDisabled } = useWriteAction();

  function sendAnswer(answer: Answer, obligations: Obligation[]): void {
    void runWrite(async () => {
      const ids = obligations.map(({ id }) => id);
      await dispatch(applyCorporationBatch(corporationId, { action: answer, ids }));
      const undoAction = { label: t("kit.undo"), onPress: () => sendAnswer("undo", obligations) };
      showToast({
        message: t(`horizon.answered.${answer}`, { count: ids.length }),
        tone: answer === "not_filed" ? "warning" : "success",
        action: UNDOABLE_ANSWERS.includes(answer) ? undoAction : undefined,
      });
    });
  }

  return { sendAnswer, isDisabled };
}
