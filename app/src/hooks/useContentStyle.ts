import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTHS, type ContentWidth, SPACING } from "../constants/theme";

/** Returns the bottom safe-area inset, or 0 above a tab bar, which already covers it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : insets.bottom;
}

/** Returns the style of a centred column with gutters, capped at `width`. */
export function getColumnStyle(width: ContentWidth): ViewStyle {
  return {
    width: "100%",
    maxWidth: CONTENT_WIDTHS[width],
    alignSelf: "center",
    paddingHorizontal: SPACING.md,
  };
}

/** Returns the style of a screen's scrolling content, such as a list's `contentContainerStyle`. */
export function useContentStyle(width: ContentWidth = "regular"): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    ...getColumnStyle(width),
    flexGrow: 1,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg + bottomInset,
  };
}
