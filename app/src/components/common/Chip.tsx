import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** "radio" for one choice of a group, "checkbox" for any number. */
  role?: "radio" | "checkbox";
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = "checkbox",
  icon,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? colors.onMain : colors.muted;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="smallStrong" style={{ color }}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  target: { justifyContent: "center", maxWidth: "100%", paddingVertical: SPACING.xs },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: 5,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: tones.brand.main, backgroundColor: tones.brand.main },
}));
