import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { Dialog } from "../../components/modals";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { regenerateAccountFeedToken, regenerateFeedToken } from "../../store";

interface RegenerateFeedDialogProps {
  /** Omitted for the feed of the whole account. */
  corporationId?: string;
  onClose: () => void;
}

export function RegenerateFeedDialog({ corporationId, onClose }: RegenerateFeedDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWrite, isBusy, isDisabled, error } = useWriteAction("inline");

  const confirmRegenerate = async (): Promise<void> => {
    if (corporationId) await dispatch(regenerateFeedToken(corporationId));
    else await dispatch(regenerateAccountFeedToken());
    onClose();
    showToast({ message: t(corporationId ? "corporation.feed.replaced" : "settings.feed.replaced") });
  };

  return (
    <Dialog
      icon="link-outline"
      title={t("corporation.feed.title")}
      message={t("corporation.feed.message")}
      error={error}
      confirmLabel={t("corporation.feed.confirm")}
      isBusy={isBusy}
      isConfirmDisabled={isDisabled}
      onConfirm={() => void runWrite(confirmRegenerate)}
      onCancel={onClose}
    />
  );
}
