import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "solid" | "tinted" | "outlined" | "bare";
  tone?: Tone;
  size?: "small" | "regular";
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "solid",
  tone = "brand",
  size = "regular",
  icon,
  disabled,
  isBusy,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const { main, tint, onTint } = tones[tone];
  const { color, ...surface } = {
    solid: { color: colors.onMain, backgroundColor: main, borderColor: main },
    tinted: { color: onTint, backgroundColor: tint, borderColor: tint },
    outlined: {
      color: main,
      backgroundColor: colors.card,
      borderColor: tone === "neutral" ? colors.controlLine : main,
    },
    bare: { color: onTint, backgroundColor: "transparent", borderColor: "transparent" },
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[size], surface, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isBusy && <Icon name={icon} size={size === "small" ? 16 : 20} color={color} />}
      <AppText variant={size === "small" ? "smallStrong" : "bodyStrong"} isCentered style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  small: { gap: SPACING.xs, paddingHorizontal: 12 },
  regular: { gap: SPACING.sm, minHeight: 48, paddingHorizontal: SPACING.md },
});
