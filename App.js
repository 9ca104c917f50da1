import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from "react-native-safe-area-context";
import {
  AppProvider,
  ThemeProvider,
} from "./src/components/common/AppProviders";
import { ErrorBoundary } from "./src/components/common/ErrorBoundary";
import { useStartedApp } from "./src/hooks/useStartedApp";
import { Navigation } from "./src/navigation/Navigation";

const FONT_SOURCES = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_600SemiBold,
  DMSerifDisplay_400Regular,
  ...Feather.font,
};

SplashScreen.preventAutoHideAsync();

function AppLoader({ services, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { app, error } = useStartedApp(services);
  const isSettled = Boolean((app || error) && (areFontsLoaded || fontError));

  useEffect(() => {
    // The cleanup also runs when the error boundary replaces this component.
    if (!isSettled) return () => SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  if (error) throw error;
  return (
    <AppProvider app={app}>
      <Navigation>{children}</Navigation>
    </AppProvider>
  );
}

/** `services` are the device adapters. `children` render above the screens. */
export function App({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance="system">
            <ErrorBoundary>
              <AppLoader services={services}>{children}</AppLoader>
            </ErrorBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
