import { useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import type { ColorScheme } from "../constants/theme";
import { useAppSelector } from "./useStore";

/** Returns the colour scheme to draw in, and applies it to the platform's own controls. */
export function useColorSchemePreference(): ColorScheme {
  const preference = useAppSelector((state) => state.preferences.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
  }, [preference, scheme]);

  return scheme;
}
