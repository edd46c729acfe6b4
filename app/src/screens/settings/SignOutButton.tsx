import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/common";
import { Dialog } from "../../components/modals";
import { useIsOnline } from "../../hooks/useAccount";
import { useAppDispatch } from "../../hooks/useStore";
import { signOut } from "../../store";

/** Asks for confirmation only offline, where signing in again is impossible. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t("settings.signOut.label")}
        icon="log-out-outline"
        variant="tinted"
        tone="danger"
        onPress={() => (isOnline ? dispatch(signOut()) : setIsConfirming(true))}
      />
      {isConfirming && (
        <Dialog
          icon="cloud-offline-outline"
          tone="danger"
          title={t("settings.signOut.offlineTitle")}
          message={t("settings.signOut.offlineMessage")}
          confirmLabel={t("settings.signOut.label")}
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
