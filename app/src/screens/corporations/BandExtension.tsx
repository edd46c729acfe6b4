import type { ReactElement } from "react";
import { Animated, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { createStyleHook } from "../../hooks/useTheme";

const HEIGHT = SPACING.lg;

/** Continues the blue header behind the first card, and retracts into it as `scrollOffset` grows. */
export function BandExtension({ scrollOffset }: { scrollOffset?: Animated.Value }): ReactElement {
  const styles = useStyles();
  const translateY =
    scrollOffset?.interpolate({ inputRange: [0, HEIGHT], outputRange: [0, -HEIGHT], extrapolate: "clamp" }) ??
    0;
  return (
    <View style={styles.frame}>
      <Animated.View style={[styles.band, { transform: [{ translateY }] }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { position: "absolute", width: "100%", overflow: "hidden" },
  band: { height: HEIGHT, backgroundColor: colors.band },
}));
