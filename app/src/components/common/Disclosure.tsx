import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface DisclosureButtonProps {
  icon: IconName;
  title: string;
  tone?: Tone;
  count?: number;
  /** Omit for a button that navigates instead of expanding. */
  isExpanded?: boolean;
  onPress: () => void;
  disabled?: boolean;
}

interface DisclosureProps extends Pick<DisclosureButtonProps, "icon" | "title" | "tone" | "count"> {
  children: ReactNode;
}

export function DisclosureButton({
  icon,
  title,
  tone = "brand",
  count,
  isExpanded,
  onPress,
  disabled,
}: DisclosureButtonProps): ReactElement {
  const { tones } = useTheme();
  const expandIcon = isExpanded ? "chevron-up" : "chevron-down";
  return (
    <Touchable aria-expanded={isExpanded} disabled={disabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={tones[tone].main} />
      <AppText variant="smallStrong" style={styles.title}>
        {title}
      </AppText>
      {count !== undefined && <Badge label={String(count)} tone={tone} isSolid />}
      <Icon name={isExpanded === undefined ? "chevron-forward" : expandIcon} size={16} />
    </Touchable>
  );
}

/** One line that expands to show `children`. */
export function Disclosure({ children, ...buttonProps }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <DisclosureButton {...buttonProps} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: 6 },
  title: { flex: 1 },
});
