import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { type TextVariant, type Tone, TYPOGRAPHY } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** "neutral" is muted text. */
  tone?: Tone;
  isCentered?: boolean;
  /** Gives the text the heading role. */
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = "body",
  tone,
  isCentered,
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].main : colors.text;
  const headingProps = headingLevel && ({ role: "heading", "aria-level": headingLevel } as const);
  return (
    <Text
      {...headingProps}
      {...textProps}
      style={[styles.text, styles[variant], { color }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
