import type { CorporationEvent } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/modals";
import { useFormatDate } from "../../hooks/useLanguage";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { deleteEvent } from "../../store";
import { useChangesToast } from "./useChangesToast";

interface DeleteEventDialogProps {
  event: CorporationEvent;
  onClose: () => void;
}

export function DeleteEventDialog({ event, onClose }: DeleteEventDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatDate = useFormatDate();
  const showChangesToast = useChangesToast();
  const { runWrite, isBusy, isDisabled, error } = useWriteAction("inline");

  const confirmDelete = async (): Promise<void> => {
    const { changes } = await dispatch(deleteEvent(event));
    onClose();
    showChangesToast(t("events.deleted"), changes);
  };

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t("events.deleteTitle")}
      message={t("events.deleteMessage", {
        title: t(`events.types.${event.type}`),
        date: formatDate(event.date),
      })}
      error={error}
      confirmLabel={t("kit.delete")}
      isBusy={isBusy}
      isConfirmDisabled={isDisabled}
      onConfirm={() => void runWrite(confirmDelete)}
      onCancel={onClose}
    />
  );
}
