import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { SettingsRow } from "../../components/common";
import { usePlatformServices } from "../../hooks/usePlatformServices";
import { useToday } from "../../hooks/useToday";
import { useWriteAction } from "../../hooks/useWriteAction";
import { accountService } from "../../services/accountService";
import { downloadFile } from "../../services/files";
import { openUrl } from "../../services/openUrl";

/** The phone app handles no files, so there the row opens the website's Settings. */
export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = usePlatformServices();
  const today = useToday();
  const { runWrite, isBusy, isDisabled } = useWriteAction();
  const rowProps = {
    icon: "download-outline",
    label: t("account.download.label"),
    disabled: isDisabled,
  } as const;

  if (Platform.OS !== "web") {
    return (
      <SettingsRow
        {...rowProps}
        hint={t("account.download.websiteHint")}
        onPress={() => void openUrl(`${serverUrl}/settings`)}
      />
    );
  }

  const downloadData = async (): Promise<void> => {
    downloadFile(`jalon-${today}.json`, await accountService.fetchAccountData());
  };
  return (
    <SettingsRow
      {...rowProps}
      hint={t(isBusy ? "account.download.pending" : "account.download.hint")}
      onPress={() => void runWrite(downloadData)}
    />
  );
}
