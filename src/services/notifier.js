import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

const CHANNEL_ID = "deadlines";

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

// Android also reports notifications and launch intents that are not reminders.
const getTaskId = (notification) => notification.request.content.data?.taskId;

/** Returns the Android channel with the user's settings, creating it if needed, or null on iOS. */
async function ensureChannel() {
  if (Platform.OS !== "android") return null;
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: "Deadline reminders",
    importance: AndroidImportance.HIGH,
  });
}

function createTrigger(at) {
  if (Platform.OS === "android")
    return {
      type: SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    };

  // Like a deadline, a calendar trigger keeps its wall-clock time in a new time zone. Android has none.
  const date = new Date(at);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** Local notifications, identified by task id. No push token is requested, so no host is contacted. */
export const notifier = {
  /** Returns "granted", "requestable" or "blocked". */
  async getPermission() {
    // `status` is of no use: Android 13 reports "denied" before the first request.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (!granted) return canAskAgain ? "requestable" : "blocked";
    const channel = await ensureChannel();
    return channel?.importance === AndroidImportance.NONE
      ? "blocked"
      : "granted";
  },

  /** Shows the system's prompt if the permission is "requestable". */
  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    await requestPermissionsAsync();
  },

  /** Replaces the pending notification of `taskId`. `at` is epoch milliseconds. */
  async schedule(taskId, at, { title, body }) {
    await ensureChannel();
    await scheduleNotificationAsync({
      identifier: taskId,
      content: { title, body, sound: true, data: { taskId } },
      trigger: createTrigger(at),
    });
  },

  cancel: (taskId) => cancelScheduledNotificationAsync(taskId),

  async getScheduledTaskIds() {
    const requests = await getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  dismiss: (taskId) => dismissNotificationAsync(taskId),

  async getDeliveredTaskIds() {
    const notifications = await getPresentedNotificationsAsync();
    return notifications.map(getTaskId).filter(Boolean);
  },

  /**
   * Calls `listener(taskId)` for each tapped notification, starting with the one that launched the
   * app, and shows notifications while the app is open. Returns the remove function.
   */
  addTapListener(listener) {
    function handleResponse(response) {
      const taskId = response && getTaskId(response.notification);
      if (!taskId) return;
      clearLastNotificationResponse();
      listener(taskId);
    }

    setNotificationHandler({
      handleNotification: async () => FOREGROUND_BEHAVIOR,
    });
    const subscription =
      addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
