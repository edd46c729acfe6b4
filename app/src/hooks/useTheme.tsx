import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet } from "react-native";
import { type ColorScheme, type Theme, THEMES } from "../constants/theme";

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
