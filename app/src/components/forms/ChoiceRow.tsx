import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppText, Touchable } from "../common";
import { CheckMark } from "./CheckMark";

interface ChoiceRowProps {
  role: "checkbox" | "radio";
  label: string;
  hint?: string;
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

export function ChoiceRow({ role, label, hint, isChecked, onPress, disabled }: ChoiceRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={disabled} onPress={onPress} style={styles.row}>
      <CheckMark shape={role} isChecked={isChecked} />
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
