import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { createStyleHook } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import type { Option } from "./option";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="smallStrong"
              tone="neutral"
              isCentered
              style={isSelected && styles.selectedLabel}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: SPACING.xs,
    paddingHorizontal: 12,
    borderRadius: RADIUS.md,
  },
  selectedSegment: { backgroundColor: tones.brand.main },
  selectedLabel: { color: colors.onMain },
}));
