import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText, Icon, Touchable } from "../common";

interface ChoiceRowProps {
  role: "checkbox" | "radio";
  label: string;
  hint?: string;
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

const ICONS = {
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
} as const;

export function ChoiceRow({ role, label, hint, isChecked, onPress, disabled }: ChoiceRowProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={disabled} onPress={onPress} style={styles.row}>
      <Icon
        name={ICONS[role][isChecked ? "checked" : "unchecked"]}
        size={24}
        color={isChecked ? tones.brand.main : colors.hint}
      />
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" tone="neutral">
            {hint}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
    paddingVertical: SPACING.xs,
  },
  labels: { flexShrink: 1 },
});
