import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SettingsRow, showToast } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { useAppDispatch } from "../../hooks/useStore";
import { deleteAccount } from "../../store";
import { PasswordDialog } from "../account/PasswordDialog";

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDelete = async (password: string): Promise<void> => {
    await dispatch(deleteAccount(password));
    showToast({ message: t("account.delete.deleted") });
  };

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        tone="danger"
        label={t("account.delete.label")}
        hint={t("account.delete.hint")}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PasswordDialog
          icon="trash-outline"
          tone="danger"
          title={t("account.delete.title")}
          message={t("account.delete.message")}
          confirmLabel={t("kit.delete")}
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
