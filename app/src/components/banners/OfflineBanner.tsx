import { formatDate, type IsoInstant, type Language } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useAccount";
import { useLanguage } from "../../hooks/useLanguage";
import { useAppSelector } from "../../hooks/useStore";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import { AppText, Icon } from "../common";
import { fromPickerDate } from "../forms/pickerDate";

/** Returns "8 Jan, 2:05 p.m." or "8 janv., 14 h 05" in the device's time zone. */
function formatSyncTime(syncedAt: IsoInstant, language: Language): string {
  const instant = new Date(syncedAt);
  const time = instant.toLocaleTimeString(`${language}-CA`, { hour: "numeric", minute: "2-digit" });
  return `${formatDate(fromPickerDate(instant), language, { hasYear: false })}, ${time}`;
}

/** A strip to pin under a header. It shows the age of the cache while it cannot be refreshed. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const syncedAt = useAppSelector((state) => state.cache.syncedAt);
  const hasSyncFailed = useAppSelector((state) => state.network.hasSyncFailed);
  if (syncedAt === null || (isOnline && !hasSyncFailed)) return null;

  const time = formatSyncTime(syncedAt, language);
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" size={16} color={colors.onMain} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.4} style={styles.text}>
        {t(isOnline ? "offline.syncFailed" : "offline.lastUpdated", { time })}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: tones.neutral.main,
  },
  text: { color: colors.onMain },
}));
