import type { ReactElement } from "react";
import { View } from "react-native";
import { PINNED_TEXT_MAX_SCALE, SPACING } from "../../constants/theme";
import { createStyleHook } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import type { Option } from "./option";
import { Touchable } from "./Touchable";

interface TabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ options, value, onChange }: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="smallStrong"
              tone={isSelected ? "brand" : "neutral"}
              isCentered
              maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  list: { flexDirection: "row", flexWrap: "wrap", maxWidth: 480 },
  tab: {
    flexGrow: 1,
    justifyContent: "center",
    minWidth: "33%",
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  selectedTab: { borderBottomColor: tones.brand.main },
}));
