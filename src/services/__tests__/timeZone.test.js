import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { reloadOnTimeZoneChange } from "../timeZone";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  ["Europe/Berlin", 0],
  ["America/New_York", 1],
])(
  "an app started in Europe/Berlin and resumed in %s reloads %i times",
  (timeZone, expectedCount) => {
    reloadAppAsync.mockClear();
    getCalendars
      .mockReturnValueOnce([{ timeZone: "Europe/Berlin" }])
      .mockReturnValueOnce([{ timeZone }]);
    reloadOnTimeZoneChange();
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    emitState("active");

    expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
  },
);
