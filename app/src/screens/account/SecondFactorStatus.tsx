import type { MfaMethod, MfaStatusResponse } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow, showToast } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { useGoBack } from "../../hooks/useGoBack";
import { useAppDispatch } from "../../hooks/useStore";
import { accountService } from "../../services/accountService";
import { sendUserWrite } from "../../store";
import { PasswordDialog } from "./PasswordDialog";

interface SecondFactorStatusProps {
  method: MfaMethod;
  status: MfaStatusResponse;
  onChangeMethod: () => void;
  onRecoveryCodes: (recoveryCodes: string[]) => void;
}

function formatPhoneNumber(digits: string): string {
  return digits.replace(/(\d{3})(\d{3})(\d{4})/, "$1 $2-$3");
}

export function SecondFactorStatus({
  method,
  status,
  onChangeMethod,
  onRecoveryCodes,
}: SecondFactorStatusProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const [openDialog, setOpenDialog] = useState<"replace" | "disable" | null>(null);
  const methodName = t(`secondFactor.methods.${method}`);

  const replaceRecoveryCodes = async (password: string): Promise<void> => {
    onRecoveryCodes((await accountService.replaceRecoveryCodes(password)).recoveryCodes);
  };

  const disableSecondFactor = async (password: string): Promise<void> => {
    await dispatch(sendUserWrite(() => accountService.disableMfa(password)));
    goBack();
    showToast({ message: t("secondFactor.disable.done") });
  };

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="shield-checkmark-outline"
          tone="success"
          label={t("secondFactor.on")}
          hint={status.phone ? `${methodName} · ${formatPhoneNumber(status.phone)}` : methodName}
        />
        <SettingsRow
          icon="swap-horizontal-outline"
          label={t("secondFactor.changeMethod")}
          disabled={!isOnline}
          onPress={onChangeMethod}
        />
        <SettingsRow
          icon="key-outline"
          label={t("secondFactor.recovery.replace")}
          hint={t("secondFactor.recovery.remaining", { count: status.recoveryCodeCount })}
          disabled={!isOnline}
          onPress={() => setOpenDialog("replace")}
        />
        <SettingsRow
          icon="lock-open-outline"
          tone="danger"
          label={t("secondFactor.disable.label")}
          disabled={!isOnline}
          onPress={() => setOpenDialog("disable")}
        />
      </SettingsGroup>
      {openDialog === "replace" && (
        <PasswordDialog
          icon="key-outline"
          title={t("secondFactor.recovery.replace")}
          message={t("secondFactor.recovery.replaceMessage")}
          confirmLabel={t("secondFactor.continue")}
          onConfirm={replaceRecoveryCodes}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === "disable" && (
        <PasswordDialog
          icon="lock-open-outline"
          tone="danger"
          title={t("secondFactor.disable.title")}
          message={t("secondFactor.disable.message")}
          confirmLabel={t("secondFactor.disable.label")}
          onConfirm={disableSecondFactor}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
