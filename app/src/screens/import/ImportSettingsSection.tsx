import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow } from "../../components/common";

export function ImportSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="cloud-upload-outline"
        label={t("spreadsheets.title")}
        hint={t("spreadsheets.settingsHint")}
        onPress={() => navigation.navigate("Import")}
      />
    </SettingsGroup>
  );
}
