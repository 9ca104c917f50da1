import {
  NavigationContainer,
  createNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";
import { useState } from "react";
import { createFakeNotifier } from "../../../dev/fakes/notifier";
import { AppContext } from "../../hooks/useApp";
import { useReminderNavigation } from "../useReminderNavigation";

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const EmptyScreen = () => null;

function TestNavigation() {
  const [isReady, setIsReady] = useState(false);
  useReminderNavigation(navigationRef, isReady);
  return (
    <NavigationContainer ref={navigationRef} onReady={() => setIsReady(true)}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="TaskDetail" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function launchFromReminder(taskId) {
  const notifier = createFakeNotifier();
  notifier.launchTaskId = taskId;
  render(
    <AppContext value={{ services: { notifier } }}>
      <TestNavigation />
    </AppContext>,
  );
  return notifier;
}

function getStack() {
  return navigationRef
    .getRootState()
    .routes.map((route) => route.params?.taskId ?? route.name);
}

test("opens the task of the reminder that launched the app above the tabs", () => {
  launchFromReminder("task1");

  expect(getStack()).toEqual(["Tabs", "task1"]);
});

test("replaces another open task with that of a tapped reminder", () => {
  const notifier = launchFromReminder("task1");

  act(() => notifier.tapReminder("task2"));

  expect(getStack()).toEqual(["Tabs", "task2"]);
});

test("opens no second screen for the task that is already open", () => {
  const notifier = launchFromReminder("task1");

  act(() => notifier.tapReminder("task1"));

  expect(getStack()).toEqual(["Tabs", "task1"]);
});
