import type { User } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { usePlatformServices } from "../../hooks/usePlatformServices";
import { openUrl } from "../../services/openUrl";
import { RegenerateFeedDialog } from "../profile/RegenerateFeedDialog";

export function FeedSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = usePlatformServices();
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <SettingsGroup title={t("settings.feed.title")}>
        <SettingsRow
          icon="calendar-outline"
          label={t("settings.feed.subscribe")}
          hint={t("settings.feed.subscribeHint")}
          disabled={!isOnline}
          onPress={() => void openUrl(`${serverUrl}/feeds/${user.feedToken}`)}
        />
        <SettingsRow
          icon="link-outline"
          label={t("corporation.feed.action")}
          hint={t("corporation.feed.hint")}
          disabled={!isOnline}
          onPress={() => setIsDialogOpen(true)}
        />
      </SettingsGroup>
      {isDialogOpen && <RegenerateFeedDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
