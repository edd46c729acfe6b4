import type { User } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, SettingsGroup, SettingsRow } from "../../components/common";
import { useTheme } from "../../hooks/useTheme";
import { LeadDaysRow } from "./LeadDaysRow";

export function RemindersSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <SettingsGroup title={t("settings.reminders.title")}>
      <SettingsRow
        icon="mail-outline"
        label={t("settings.reminders.email")}
        hint={t("settings.reminders.alwaysOn")}
        accessory={<Icon name="checkmark-circle" size={24} color={tones.success.main} />}
      />
      <LeadDaysRow user={user} />
    </SettingsGroup>
  );
}
