import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useApp } from "../hooks/useApp";

/** Opens the task of a tapped reminder, including the one that launched the app. */
export function useReminderNavigation(navigationRef, isReady) {
  const { notifier } = useApp().services;

  useEffect(() => {
    if (!isReady) return;
    return notifier.addTapListener((taskId) => {
      const { name, params } = navigationRef.getCurrentRoute();
      if (name === "TaskDetail" && params.taskId === taskId) return;
      // `navigate` would reuse the open screen of another task, with its form state.
      navigationRef.dispatch(StackActions.push("TaskDetail", { taskId }));
    });
  }, [notifier, navigationRef, isReady]);
}
