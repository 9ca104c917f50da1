import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notifier } from "../notifier";

// The mock has no push token function, so a call to one fails the test.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER_TIME = new Date("2027-01-15T16:30").getTime();
const CONTENT = { title: "Pay rent", body: "Due at 17:30" };

const createNotification = (data) => ({ request: { content: { data } } });

afterEach(() => {
  jest.resetAllMocks();
  jest.restoreAllMocks();
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [
    { status: "undetermined", granted: false, canAskAgain: true },
    "requestable",
  ],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("maps the permission %j to %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getPermission()).toBe(expectedPermission);
});

test.each([
  [
    "ios",
    { type: "calendar", year: 2027, month: 1, day: 15, hour: 16, minute: 30 },
  ],
  ["android", { type: "date", date: REMINDER_TIME, channelId: "deadlines" }],
])(
  "schedules a notification under the task's id on %s",
  async (platform, trigger) => {
    jest.replaceProperty(Platform, "OS", platform);

    await notifier.schedule("task1", REMINDER_TIME, CONTENT);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "task1",
      content: { ...CONTENT, sound: true, data: { taskId: "task1" } },
      trigger,
    });
  },
);

test("lists the task ids of the scheduled notifications", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: "task1" },
  ]);

  expect(await notifier.getScheduledTaskIds()).toEqual(["task1"]);
});

test("lists only reminders among the delivered notifications", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification({ taskId: "task1" }),
    createNotification(null),
  ]);

  expect(await notifier.getDeliveredTaskIds()).toEqual(["task1"]);
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  test("creates the channel before the permission prompt", async () => {
    const calls = [];
    Notifications.setNotificationChannelAsync.mockImplementation(() =>
      calls.push("channel"),
    );
    Notifications.requestPermissionsAsync.mockImplementation(() =>
      calls.push("prompt"),
    );

    await notifier.requestPermission();

    expect(calls).toEqual(["channel", "prompt"]);
  });

  test("reports a channel that the user turned off as blocked", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await notifier.getPermission()).toBe("blocked");
  });
});

describe("addTapListener", () => {
  const listener = jest.fn();

  function launchWithData(data) {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: createNotification(data),
    });
    notifier.addTapListener(listener);
  }

  test("reports a tap in the running app", () => {
    notifier.addTapListener(listener);
    const [emitResponse] =
      Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: createNotification({ taskId: "task1" }) });

    expect(listener.mock.calls).toEqual([["task1"]]);
  });

  test("reports the tap that launched the app", () => {
    launchWithData({ taskId: "task1" });

    expect(listener.mock.calls).toEqual([["task1"]]);
  });

  test("clears a reported tap, so that the next listener does not get it", () => {
    launchWithData({ taskId: "task1" });

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("ignores a launch intent that is not a reminder", () => {
    launchWithData({ profile: 0 });

    expect(listener).not.toHaveBeenCalled();
  });

  test("shows a banner while the app is open", async () => {
    notifier.addTapListener(listener);
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
    });
  });
});
