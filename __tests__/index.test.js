import { render, screen, userEvent } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "../index";

// Only native modules are replaced; SQLite is a real in-memory database.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getPresentedNotificationsAsync: async () => [],
  setNotificationHandler() {},
}));
jest.mock("expo-speech-recognition", () => ({}));
jest.mock("expo-sqlite", () => require("../dev/testing/expoSqlite"));

const [ProductionApp] = registerRootComponent.mock.lastCall;

test("the production entry adds a task without a network or an account", async () => {
  render(<ProductionApp />);

  await userEvent.press(
    await screen.findByRole("button", { name: /dump your thoughts/ }),
  );
  await userEvent.paste(screen.getByLabelText("Brain dump"), "buy milk");
  await userEvent.press(screen.getByRole("button", { name: "Add unsorted" }));

  expect(
    await screen.findByRole("checkbox", { name: "Buy milk" }),
  ).toBeOnTheScreen();
});

test.each(["Log", "Settings"])(
  "the production entry opens the %s tab",
  async (name) => {
    render(<ProductionApp />);

    await userEvent.press(await screen.findByRole("tab", { name }));

    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  },
);
