import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from "react";
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type ContentWidth, SPACING } from "../../constants/theme";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useRefreshControl } from "../../hooks/useRefreshControl";

export interface ScrollContentProps {
  children: ReactNode;
  width?: ContentWidth;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls a descendant into view. Of the views requested in one frame, the topmost wins. */
export const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** A scrolling column of cards, centred and capped in width. */
export function ScrollContent({
  children,
  width,
  onRefresh,
  contentStyle,
}: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const requestedOffsets = useRef<number[]>([]);
  const columnStyle = useContentStyle(width);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollIntoView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) => {
      requestedOffsets.current.push(top);
      if (requestedOffsets.current.length > 1) return;
      requestAnimationFrame(() => {
        const topmostOffset = Math.min(...requestedOffsets.current);
        requestedOffsets.current = [];
        scrollViewRef.current?.scrollTo({ y: Math.max(0, topmostOffset - SPACING.md) });
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[columnStyle, styles.content, contentStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: SPACING.md },
});
