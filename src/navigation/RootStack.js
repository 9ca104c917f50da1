import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { AnalyticsScreen } from "../screens/AnalyticsScreen";
import { BackupScreen } from "../screens/BackupScreen";
import { BinScreen } from "../screens/BinScreen";
import { CapturesScreen } from "../screens/CapturesScreen";
import { ClosedWeekScreen } from "../screens/ClosedWeekScreen";
import { FocusScreen } from "../screens/FocusScreen";
import { LaterScreen } from "../screens/LaterScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { PrivacyScreen } from "../screens/PrivacyScreen";
import { RemindersScreen } from "../screens/RemindersScreen";
import { ReviewScreen } from "../screens/ReviewScreen";
import { SearchScreen } from "../screens/SearchScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { TagsScreen } from "../screens/TagsScreen";
import { TaskDetailScreen } from "../screens/TaskDetailScreen";
import { WrapUpScreen } from "../screens/WrapUpScreen";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

/** With Metro's inline requires, `getComponent` loads a screen's modules when it first opens. */
export function RootStack() {
  // A native modal presentation would cover the sheets and the toast, so only the animation differs.
  const [pushAnimation, modalAnimation] = useReducedMotion()
    ? ["fade", "fade"]
    : ["default", "slide_from_bottom"];

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: pushAnimation }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Analytics" getComponent={() => AnalyticsScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Bin" getComponent={() => BinScreen} />
      <Stack.Screen name="Captures" getComponent={() => CapturesScreen} />
      <Stack.Screen name="ClosedWeek" getComponent={() => ClosedWeekScreen} />
      <Stack.Screen name="Later" getComponent={() => LaterScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Tags" getComponent={() => TagsScreen} />
      <Stack.Screen name="TaskDetail" getComponent={() => TaskDetailScreen} />
      <Stack.Group screenOptions={{ animation: modalAnimation }}>
        <Stack.Screen name="Focus" getComponent={() => FocusScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen name="WrapUp" getComponent={() => WrapUpScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
