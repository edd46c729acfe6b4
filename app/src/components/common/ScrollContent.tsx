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

function measureTop(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** A scrolling column of cards, centred and capped in width. */
export function ScrollContent({
  children,
  width,
  onRefresh,
  contentStyle,
}: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const requestedViews = useRef<View[]>([]);
  const columnStyle = useContentStyle(width);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollIntoView = useCallback((view: View) => {
    requestedViews.current.push(view);
    if (requestedViews.current.length > 1) return;
    requestAnimationFrame(async () => {
      const views = requestedViews.current.splice(0);
      const content = contentRef.current;
      if (!content) return;
      const offsets = await Promise.all(views.map((requestedView) => measureTop(requestedView, content)));
      scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - SPACING.md) });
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
