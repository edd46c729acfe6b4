import type { User } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow } from "../../components/common";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { DownloadDataRow } from "./DownloadDataRow";

export function AccountSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t("settings.account.title")}>
      <SettingsRow icon="person-outline" label={user.email} hint={t("settings.account.hint")} />
      <DownloadDataRow />
      <DeleteAccountRow />
    </SettingsGroup>
  );
}
