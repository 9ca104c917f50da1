import { useEffect } from "react";
import { useApp } from "../hooks/useApp";

/** Opens the task of a tapped reminder, including the one that launched the app. */
export function useReminderNavigation(navigationRef, isReady) {
  const { notifier } = useApp().services;

  useEffect(() => {
    if (!isReady) return;
    return notifier.addTapListener((taskId) =>
      navigationRef.navigate("TaskDetail", { taskId }),
    );
  }, [notifier, navigationRef, isReady]);
}
