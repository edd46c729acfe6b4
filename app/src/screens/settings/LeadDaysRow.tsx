import type { User } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, SettingsRow, showToast } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useAccount";
import { useSettings } from "./useSettings";

const PRESET_LEAD_DAYS = [90, 60, 30, 14, 7, 3, 1, 0];

export function LeadDaysRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { settings, saveSettings } = useSettings(user);
  const selectedDays = settings.reminderLeadDays;
  const choices = [...new Set([...PRESET_LEAD_DAYS, ...selectedDays])].sort((left, right) => right - left);

  const toggleLeadDay = (leadDay: number): void => {
    const reminderLeadDays = selectedDays.includes(leadDay)
      ? selectedDays.filter((day) => day !== leadDay)
      : choices.filter((day) => day === leadDay || selectedDays.includes(day));
    if (reminderLeadDays.length === 0) showToast({ tone: "brand", message: t("settings.reminders.keepOne") });
    else saveSettings({ reminderLeadDays });
  };

  return (
    <SettingsRow
      icon="alarm-outline"
      label={t("settings.reminders.leadDays")}
      hint={t("settings.reminders.leadDaysHint")}
    >
      <View role="group" aria-label={t("settings.reminders.leadDays")} style={styles.chips}>
        {choices.map((leadDay) => (
          <Chip
            key={leadDay}
            label={t("settings.reminders.leadDay", { count: leadDay })}
            isSelected={selectedDays.includes(leadDay)}
            disabled={!isOnline}
            onPress={() => toggleLeadDay(leadDay)}
          />
        ))}
      </View>
    </SettingsRow>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
