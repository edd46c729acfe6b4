import type { Corporation } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../components/common";
import { TextField } from "../../components/forms";
import { Dialog } from "../../components/modals";
import { useAppDispatch } from "../../hooks/useStore";
import { useWriteAction } from "../../hooks/useWriteAction";
import { deleteCorporation } from "../../store";
import { isSameName } from "./isSameName";

interface DeleteCorporationDialogProps {
  corporation: Corporation;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteCorporationDialog({
  corporation,
  onDeleted,
  onCancel,
}: DeleteCorporationDialogProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { runWrite, isBusy, isDisabled, error } = useWriteAction("inline");
  const [typedName, setTypedName] = useState("");
  const name = corporation.legalName;

  const confirmDelete = async (): Promise<void> => {
    await dispatch(deleteCorporation(corporation.id));
    onDeleted();
    showToast({ message: t("corporation.delete.deleted", { name }) });
  };

  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title={t("corporation.delete.title")}
      message={t("corporation.delete.message")}
      error={error}
      confirmLabel={t("kit.delete")}
      isBusy={isBusy}
      isConfirmDisabled={isDisabled || !isSameName(typedName, name)}
      onConfirm={() => void runWrite(confirmDelete)}
      onCancel={onCancel}
    >
      <TextField
        label={t("corporation.delete.nameLabel")}
        hint={name}
        value={typedName}
        onChange={setTypedName}
        autoCorrect={false}
      />
    </Dialog>
  );
}
