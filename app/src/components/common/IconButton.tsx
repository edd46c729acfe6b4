import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** "band" is for the blue header. */
  variant?: "bare" | "tinted" | "band";
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "bare",
  tone = "neutral",
  disabled,
}: IconButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const { color, backgroundColor } = {
    bare: { color: tones[tone].main, backgroundColor: "transparent" },
    tinted: { color: tones[tone].onTint, backgroundColor: tones[tone].tint },
    band: { color: colors.onBand, backgroundColor: colors.bandButton },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={variant === "tinted" ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
