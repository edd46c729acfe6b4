import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type ContentWidth, HEADER_HEIGHT, PINNED_TEXT_MAX_SCALE, SPACING } from "../../constants/theme";
import { getColumnStyle } from "../../hooks/useContentStyle";
import { createStyleHook } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** "band" is the blue header of the home screen. */
  variant?: "card" | "band";
  width?: ContentWidth;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Shown below the title, such as tabs. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Header({
  title,
  subtitle,
  variant = "card",
  width = "regular",
  onBack,
  actions,
  children,
  style,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isBand = variant === "band";
  const isCompact = !isBand && subtitle !== undefined;
  return (
    <View style={[styles[variant], { paddingTop: insets.top }, style]}>
      <View style={getColumnStyle(width)}>
        <View style={[styles.bar, isBand && styles.bandBar]}>
          {onBack && (
            <View style={styles.backButton}>
              <IconButton icon="arrow-back" label={t("kit.back")} onPress={onBack} />
            </View>
          )}
          <View style={styles.titles}>
            <AppText
              variant={isCompact ? "heading" : "title"}
              headingLevel={1}
              numberOfLines={3}
              maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
              style={isBand && styles.bandText}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText
                variant={isBand ? "body" : "caption"}
                tone="neutral"
                numberOfLines={3}
                maxFontSizeMultiplier={PINNED_TEXT_MAX_SCALE}
                style={isBand && styles.bandText}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
  band: { backgroundColor: colors.band },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: HEADER_HEIGHT,
    paddingVertical: SPACING.xs,
  },
  bandBar: { paddingVertical: SPACING.lg },
  bandText: { color: colors.onBand },
  backButton: { marginLeft: -10, marginRight: -SPACING.xs },
  titles: { flex: 1 },
}));
