import * as Haptics from "expo-haptics";
import * as Network from "expo-network";
import { AccessibilityInfo, AppState, BackHandler, Share } from "react-native";
import { haptics } from "../haptics";
import { lifecycle } from "../lifecycle";
import { network } from "../network";
import { screenReader } from "../screenReader";
import { textSharing } from "../textSharing";

jest.mock("expo-haptics");
jest.mock("expo-network");

test.each([
  [true, true],
  [undefined, true],
  [false, false],
])("isConnected=%s gives isOnline=%s", async (isConnected, expected) => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected });

  expect(await network.checkIsOnline()).toBe(expected);
});

test.each([
  ["addForegroundListener", "active", 1],
  ["addForegroundListener", "background", 0],
  ["addBackgroundListener", "inactive", 1],
  ["addBackgroundListener", "background", 1],
  ["addBackgroundListener", "active", 0],
])(
  "the listener of %s is called on the state %s %i times",
  (method, state, expectedCount) => {
    const listener = jest.fn();
    lifecycle[method](listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState(state);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test("a back button handler stops the default navigation", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  lifecycle.addBackButtonHandler(() => {});

  const [, pressBackButton] = addEventListener.mock.lastCall;

  expect(pressBackButton()).toBe(true);
});

test("shared text has its title as the email subject", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  await textSharing.shareText({ title: "My wins", text: "Paid rent" });

  expect(share).toHaveBeenCalledWith(
    { title: "My wins", message: "Paid rent" },
    { subject: "My wins" },
  );
});

test("the completion haptic is light", () => {
  haptics.playImpact();

  expect(Haptics.impactAsync).toHaveBeenCalledWith("light");
});

test("focusView sends the accessibility focus event", () => {
  const view = {};

  screenReader.focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
    view,
    "focus",
  );
});
