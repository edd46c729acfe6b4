import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface TextLinkProps {
  label: string;
  onPress: () => void;
  /** Shown after the label. */
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text-only button without side padding, so that it aligns with the text around it. */
export function TextLink({ label, onPress, icon, accessibilityLabel, style }: TextLinkProps): ReactElement {
  const color = useTheme().tones.brand.onTint;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.link, style]}>
      <AppText variant="smallStrong" style={{ color }}>
        {label}
      </AppText>
      {icon && <Icon name={icon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    maxWidth: "100%",
  },
});
