import { formatDate, type User } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon, Notice, SettingsGroup, SettingsRow } from "../../components/common";
import { useLanguage } from "../../hooks/useLanguage";
import { usePlatformServices } from "../../hooks/usePlatformServices";
import { useTheme } from "../../hooks/useTheme";
import { LeadDaysRow } from "./LeadDaysRow";
import { PushRow } from "./PushRow";

export function RemindersSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { push } = usePlatformServices();
  return (
    <SettingsGroup title={t("settings.reminders.title")}>
      <EmailRow user={user} />
      {push ? (
        <PushRow user={user} push={push} />
      ) : (
        <SettingsRow
          icon="notifications-outline"
          tone="neutral"
          label={t("push.label")}
          hint={t("push.phoneOnly")}
        />
      )}
      <LeadDaysRow user={user} />
    </SettingsGroup>
  );
}

function EmailRow({ user: { email, emailFailedOn } }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { tones } = useTheme();
  return (
    <SettingsRow
      icon="mail-outline"
      label={t("settings.reminders.email")}
      hint={t("settings.reminders.alwaysOn")}
      accessory={
        emailFailedOn ? (
          <Icon name="alert-circle" size={24} color={tones.danger.main} />
        ) : (
          <Icon name="checkmark-circle" size={24} color={tones.success.main} />
        )
      }
    >
      {emailFailedOn && (
        <Notice
          tone="danger"
          title={t("settings.reminders.failedTitle", { date: formatDate(emailFailedOn, language) })}
          message={t("settings.reminders.failedMessage", { email })}
        />
      )}
    </SettingsRow>
  );
}
