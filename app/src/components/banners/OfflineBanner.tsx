import { formatDate, type IsoInstant, type Language } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useIsOnline } from "../../hooks/useAccount";
import { useLanguage } from "../../hooks/useLanguage";
import { useAppSelector } from "../../hooks/useStore";
import { Notice } from "../common";
import { fromPickerDate } from "../forms/pickerDate";

/** Returns "8 Jan, 2:05 p.m." or "8 janv., 14 h 05" in the device's time zone. */
function formatSyncTime(syncedAt: IsoInstant, language: Language): string {
  const instant = new Date(syncedAt);
  const time = instant.toLocaleTimeString(`${language}-CA`, { hour: "numeric", minute: "2-digit" });
  return `${formatDate(fromPickerDate(instant), language, { hasYear: false })}, ${time}`;
}

/** Gives the age of the cached data while it cannot be refreshed, and otherwise renders nothing. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const syncedAt = useAppSelector((state) => state.cache.syncedAt);
  const hasSyncFailed = useAppSelector((state) => state.network.hasSyncFailed);
  if (syncedAt === null || (isOnline && !hasSyncFailed)) return null;

  const time = formatSyncTime(syncedAt, language);
  const title = t(isOnline ? "offline.syncFailed" : "offline.lastUpdated", { time });
  return <Notice role="status" tone="neutral" icon="cloud-offline-outline" title={title} style={style} />;
}
