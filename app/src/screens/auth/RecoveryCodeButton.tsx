import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/common";
import { TextField } from "../../components/forms";
import { Dialog } from "../../components/modals";
import { useRequest } from "../../hooks/useRequest";
import { hasStatus } from "../../services/apiError";
import { RequestErrorNotice } from "./RequestErrorNotice";

interface RecoveryCodeProps {
  /** Must reject with status 401 for a wrong or used `code`. */
  onSubmit: (code: string) => Promise<void>;
}

function RecoveryCodeDialog({
  onSubmit,
  onCancel,
}: RecoveryCodeProps & { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const submission = useRequest(() => onSubmit(code.trim()));
  const isIncorrect = hasStatus(submission.error, 401);
  return (
    <Dialog
      icon="key-outline"
      title={t("signIn.recovery.title")}
      message={t("signIn.recovery.message")}
      confirmLabel={t("signIn.code.verify")}
      isConfirmDisabled={code.trim() === ""}
      isBusy={submission.isPending}
      onConfirm={submission.send}
      onCancel={onCancel}
    >
      <TextField
        label={t("signIn.recovery.label")}
        value={code}
        error={isIncorrect ? t("signIn.code.incorrect") : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChange={setCode}
        onSubmitEditing={submission.send}
      />
      {!isIncorrect && <RequestErrorNotice error={submission.error} onRetry={submission.send} />}
    </Dialog>
  );
}

export function RecoveryCodeButton({ onSubmit }: RecoveryCodeProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t("signIn.recovery.title")} variant="bare" onPress={() => setIsOpen(true)} />
      {isOpen && <RecoveryCodeDialog onSubmit={onSubmit} onCancel={() => setIsOpen(false)} />}
    </>
  );
}
