import type { IsoDate } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, showToast } from "../../components/common";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { updateObligation } from "../../store";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { MarkDoneDialog } from "./MarkDoneDialog";

interface PrimaryActionProps {
  obligation: ObligationWithRule;
  yearEnds: IsoDate[];
}

/** "Mark done", or "Undo" once the obligation is closed. */
export function PrimaryAction({ obligation, yearEnds }: PrimaryActionProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWrite, isBusy, isDisabled } = useWriteAction();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const reopenObligation = async (): Promise<void> => {
    await dispatch(updateObligation(obligation, { done: false }));
    const hadMeeting = obligation.rule.kind === "meeting" && !obligation.notRequired;
    showToast({
      tone: "brand",
      message: t(hadMeeting ? "obligation.meetingReopened" : "obligation.reopened"),
    });
  };

  return (
    <>
      {obligation.status === "done" ? (
        <Button
          label={t("obligation.undo")}
          icon="arrow-undo-outline"
          variant="outlined"
          disabled={isDisabled}
          isBusy={isBusy}
          onPress={() => void runWrite(reopenObligation)}
        />
      ) : (
        <Button
          label={t("obligation.markDone.action")}
          icon="checkmark"
          disabled={isDisabled}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      {isDialogOpen && (
        <MarkDoneDialog obligation={obligation} yearEnds={yearEnds} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
