import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useMemo } from "react";
import { ToastHost } from "../components/common";
import { type ColorScheme, THEMES } from "../constants/theme";
import { useColorSchemePreference } from "../hooks/useColorSchemePreference";
import { useLanguageSync } from "../hooks/useLanguageSync";
import { useAppSelector } from "../hooks/useStore";
import { ThemeProvider } from "../hooks/useTheme";
import { TodayContext, useTorontoClock } from "../hooks/useToday";
import { linking } from "./linking";
import { RootNavigator } from "./RootNavigator";

function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const { colors, tones } = THEMES[scheme];
  return {
    dark: scheme === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.brand.main,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: tones.danger.main,
    },
  };
}

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title === undefined ? "Jalon" : `${options.title} · Jalon`;
}

/** Keeps the splash screen up until the persisted state is restored. */
export function AppNavigation(): ReactElement | null {
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const scheme = useColorSchemePreference();
  const navigationTheme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const today = useTorontoClock();
  useLanguageSync();

  if (!isRestored) return null;
  return (
    <ThemeProvider scheme={scheme}>
      <TodayContext value={today}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <NavigationContainer
          linking={linking}
          theme={navigationTheme}
          documentTitle={{ formatter: formatDocumentTitle }}
          onReady={SplashScreen.hide}
        >
          <RootNavigator />
        </NavigationContainer>
        <ToastHost />
      </TodayContext>
    </ThemeProvider>
  );
}
