import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Dialog } from "../modals";

interface DiscardGuard {
  /** Render inside the form's screen. */
  discardDialog: ReactElement | null;
  /** Call before navigating away after a save or a delete. */
  disableGuard: () => void;
}

/** Asks for confirmation before the screen is left while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isGuardDisabled.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== "web" || !hasChanges) return undefined;
    const confirmUnload = (event: Event): void => event.preventDefault();
    window.addEventListener("beforeunload", confirmUnload);
    return () => window.removeEventListener("beforeunload", confirmUnload);
  }, [hasChanges]);

  const disableGuard = (): void => {
    isGuardDisabled.current = true;
  };

  const discardDialog = blockedAction && (
    <Dialog
      icon="alert-circle-outline"
      tone="danger"
      title={t("kit.discard.title")}
      message={t("kit.discard.message")}
      cancelLabel={t("kit.discard.cancel")}
      confirmLabel={t("kit.discard.confirm")}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
  return { discardDialog, disableGuard };
}
