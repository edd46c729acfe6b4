import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import { AppText, Icon, type IconName } from "../common";

interface InputBoxProps {
  icon?: IconName;
  hasError: boolean;
  isFocused: boolean;
  children: ReactNode;
}

interface PickerValueProps {
  text: string | undefined;
  placeholder: string;
}

/** The outlined box of the text, select and date fields. */
export function InputBox({ icon, hasError, isFocused, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} color={hasError ? tones.danger.main : colors.hint} />}
      {children}
    </View>
  );
}

/** The content of an `InputBox` that opens a picker: the current value and a chevron. */
export function PickerValue({ text, placeholder }: PickerValueProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pickerValue}>
      <AppText style={[styles.pickerText, text === undefined && styles.placeholder]}>
        {text ?? placeholder}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 48,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.controlLine,
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: tones.brand.main,
    outlineColor: tones.brand.main,
    outlineStyle: "solid",
    outlineWidth: 1,
  },
  invalid: { borderColor: tones.danger.main, outlineColor: tones.danger.main },
  pickerValue: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.sm,
    paddingRight: 12,
  },
  pickerText: { flex: 1 },
  placeholder: { color: colors.hint },
}));
