import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { AppContext } from "../../hooks/useApp";
import { ThemeContext } from "../../hooks/useTheme";
import { themes } from "../../theme";

/** `appearance` is "system", "light" or "dark". */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const theme = themes[appearance] ?? themes[systemScheme] ?? themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function AppProvider({ app, children }) {
  const appearance = useStore(
    app.stores.preferences,
    (state) => state.appearance,
  );

  // The status bar, pickers and share sheet follow the native color scheme.
  useEffect(() => {
    app.services.setNativeAppearance(appearance);
  }, [app, appearance]);

  return (
    <AppContext value={app}>
      <ThemeProvider appearance={appearance}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </AppContext>
  );
}
