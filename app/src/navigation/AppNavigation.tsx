import { NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import type { ReactElement } from "react";
import { useLanguageSync } from "../hooks/useLanguageSync";
import { useAppSelector } from "../hooks/useStore";
import { TodayContext, useTorontoClock } from "../hooks/useToday";
import { linking } from "./linking";
import { RootNavigator } from "./RootNavigator";

export function AppNavigation(): ReactElement | null {
  const isRestored = useAppSelector((state) => state.session.isRestored);
  const today = useTorontoClock();
  useLanguageSync();

  if (!isRestored) return null;
  return (
    <TodayContext value={today}>
      <NavigationContainer linking={linking} onReady={SplashScreen.hide}>
        <RootNavigator />
      </NavigationContainer>
    </TodayContext>
  );
}
