import type { User } from "@jalon/contract";
import * as Linking from "expo-linking";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice, SettingsRow, showToast } from "../../components/common";
import { Toggle } from "../../components/forms";
import { useIsOnline } from "../../hooks/useAccount";
import { useForegroundEffect } from "../../hooks/useForegroundEffect";
import type { PushGateway } from "../../services/pushGateway";
import { useSettings } from "./useSettings";

/** The toggle is on only if the account has push enabled and this phone allows notifications. */
export function PushRow({ user, push }: { user: User; push: PushGateway }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { settings, saveSettings } = useSettings(user);
  // Assuming the usual case keeps the toggle from flickering while the permission is read.
  const [hasPermission, setHasPermission] = useState(true);
  const [hasRequested, setHasRequested] = useState(false);

  useEffect(() => void push.hasPermission().then(setHasPermission), [push]);
  useForegroundEffect(() => void push.hasPermission().then(setHasPermission));

  const enablePush = async (): Promise<void> => {
    const isGranted = (await push.requestPermission()) === "granted";
    setHasPermission(isGranted);
    setHasRequested(true);
    if (isGranted) saveSettings({ pushEnabled: true });
  };

  return (
    <SettingsRow
      icon="notifications-outline"
      label={t("push.label")}
      hint={t("push.hint")}
      accessory={
        <Toggle
          label={t("push.label")}
          value={settings.pushEnabled && hasPermission}
          disabled={!isOnline}
          onChange={(isOn) => (isOn ? void enablePush() : saveSettings({ pushEnabled: false }))}
        />
      }
    >
      {hasRequested && !hasPermission && <PermissionDeniedNotice />}
    </SettingsRow>
  );
}

function PermissionDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  const showInstructions = (): void => showToast({ tone: "brand", message: t("push.settingsInstructions") });
  return (
    <>
      <Notice role="alert" tone="warning" message={t("push.denied")} />
      <Button
        label={t("push.openSettings")}
        variant="outlined"
        size="small"
        onPress={() => void Linking.openSettings().catch(showInstructions)}
      />
    </>
  );
}
