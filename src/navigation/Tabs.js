import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { BoardScreen } from "../screens/BoardScreen";
import { CaptureScreen } from "../screens/CaptureScreen";
import { LogScreen } from "../screens/LogScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Capture" getComponent={() => CaptureScreen} />
      <Tab.Screen name="Log" getComponent={() => LogScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
