import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { useMemo, useState } from "react";
import { Screen } from "../components/common/Screen";
import { SheetHost } from "../components/common/SheetHost";
import { useTheme } from "../hooks/useTheme";
import { RootStack } from "./RootStack";
import { RouteToast } from "./RouteToast";
import { useReminderNavigation } from "./useReminderNavigation";

const LINKING = {
  prefixes: ["quadrille://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Board: "",
          // A link from another app must not start the microphone or the camera.
          Capture: { path: "capture", parse: { input: () => undefined } },
          Log: "log",
          Settings: "settings",
        },
      },
      TaskDetail: "tasks/:taskId",
      Review: "captures/:captureId",
      Captures: "captures",
      ClosedWeek: "weeks/:weekId",
      Analytics: "analytics",
      Backup: "backup",
      Bin: "bin",
      Focus: "focus",
      Later: "later",
      Paywall: "premium",
      Privacy: "privacy",
      Reminders: "reminders",
      Search: "search",
      SignIn: "sign-in",
      Tags: "tags",
      WrapUp: "wrap-up",
    },
  },
};

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

export function Navigation({ children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={LINKING}
      fallback={<Screen />}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <RootStack />
        {children}
      </SheetHost>
      <RouteToast navigationRef={navigationRef} />
    </NavigationContainer>
  );
}
