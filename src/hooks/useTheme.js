import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { themes } from "../theme";

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for the style sheet `createStyles(theme)`, which is built once for each theme. */
export function createThemedStyles(createStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme))
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    return stylesByTheme.get(theme);
  };
}
