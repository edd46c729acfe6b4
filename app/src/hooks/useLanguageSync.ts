import { useLocales } from "expo-localization";
import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { Platform } from "react-native";
import { i18n, resolveLanguage } from "../locales/i18n";
import { updateSettings } from "../store";
import { useIsOnline, useUser } from "./useAccount";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Applies the language preference to the interface and to `user.language`, which mail and feeds use. */
export function useLanguageSync(): void {
  const dispatch = useAppDispatch();
  const preference = useAppSelector((state) => state.preferences.language);
  const language = resolveLanguage(preference, useLocales());
  const user = useUser();
  const isOnline = useIsOnline();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = `${language}-CA`;
  }, [language]);

  // Not reactive to `user.language`: two devices in different languages would overwrite it at every sync.
  const saveLanguage = useEffectEvent(() => {
    if (user === null || user.language === language) return;
    // A failure is retried at the next start or reconnection.
    dispatch(updateSettings({ language })).catch(() => undefined);
  });

  useEffect(() => {
    if (isOnline) saveLanguage();
  }, [language, user?.id, isOnline]);
}
