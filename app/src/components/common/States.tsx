import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { CONTENT_WIDTHS, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <Icon name={icon} size={64} color={colors.controlLine} />
      <AppText variant="title" headingLevel={2} isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="neutral" isCentered>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadingState({ caption }: { caption?: string }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={tones.brand.main} />
      <AppText variant="small" tone="neutral" isCentered>
        {caption ?? t("kit.loading")}
      </AppText>
    </View>
  );
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert-circle-outline" title={title ?? t("kit.loadFailed")} message={message}>
      {onRetry && <Button label={t("kit.retry")} icon="refresh" onPress={onRetry} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    width: "100%",
    maxWidth: CONTENT_WIDTHS.narrow,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.md,
  },
  actions: { gap: SPACING.sm, maxWidth: "100%", marginTop: SPACING.sm },
});
