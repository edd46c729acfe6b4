import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { HeaderWithBanner } from "../../components/banners";
import { AppText, Screen } from "../../components/common";
import { useUser } from "../../hooks/useAccount";
import { useAppDispatch } from "../../hooks/useStore";
import { SUPPORTS_FILES } from "../../services/files";
import { syncAccount } from "../../store";
import { ImportSettingsSection } from "../import/ImportSettingsSection";
import { AccountSection } from "./AccountSection";
import { DisclaimerSection } from "./DisclaimerSection";
import { DisplaySection } from "./DisplaySection";
import { FeedSection } from "./FeedSection";
import { RemindersSection } from "./RemindersSection";
import { SecuritySection } from "./SecuritySection";
import { SignOutButton } from "./SignOutButton";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  return (
    <Screen
      header={<HeaderWithBanner title={t("settings.title")} />}
      onRefresh={() => dispatch(syncAccount())}
    >
      {user && <RemindersSection user={user} />}
      {user && <FeedSection user={user} />}
      <DisplaySection user={user} />
      {SUPPORTS_FILES && <ImportSettingsSection />}
      {user && <SecuritySection user={user} />}
      {user && <AccountSection user={user} />}
      <DisclaimerSection />
      <SignOutButton />
      <AppText variant="caption" tone="neutral" isCentered>
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
