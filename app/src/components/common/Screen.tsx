import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { getColumnStyle, useBottomInset } from "../../hooks/useContentStyle";
import { createStyleHook } from "../../hooks/useTheme";
import { ScrollContent, type ScrollContentProps } from "./ScrollContent";

interface ScreenProps extends ScrollContentProps {
  /** Pinned above the content. It must cover the top safe area, as `Header` does. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself; see `useContentStyle` and `useRefreshControl`. */
  isScrollable?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  width = "regular",
  children,
  ...scrollProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    // Android draws edge to edge and does not resize the window for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header ?? <View style={{ height: insets.top }} />}
      <View role="main" style={styles.main}>
        {isScrollable ? (
          <ScrollContent width={width} {...scrollProps}>
            {children}
          </ScrollContent>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[getColumnStyle(width), styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  main: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  footerContent: { gap: SPACING.sm, paddingVertical: SPACING.sm },
}));
