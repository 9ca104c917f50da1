import { act, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { renderApp } from "../../../dev/testing/renderApp";
import { showUndoToast } from "../../store/toastStore";

async function renderWithScreenReader(isEnabled) {
  const app = await createTestApp({
    screenReader: {
      checkIsEnabled: async () => isEnabled,
      focusView: jest.fn(),
    },
  });
  await renderApp(app);
  return app;
}

const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

test("opening a sheet moves the screen reader to its title", async () => {
  const { services } = await renderWithScreenReader(true);

  await userEvent.press(screen.getByRole("button", { name: "More" }));
  await advanceTime(1000);

  const [view] = services.screenReader.focusView.mock.lastCall;
  expect(view.props.role).toBe("heading");
});

test("an open sheet hides the screen behind it", async () => {
  await renderWithScreenReader(true);

  await userEvent.press(screen.getByRole("button", { name: "More" }));

  expect(screen.queryByRole("button", { name: "Search" })).toBeNull();
});

test.each([
  [true, 1],
  [false, 0],
])(
  "after 10 seconds with isEnabled=%s, Undo is shown %i times",
  async (isEnabled, expectedCount) => {
    const app = await renderWithScreenReader(isEnabled);

    await act(async () => showUndoToast(app, "Moved to the Bin", () => {}));
    await advanceTime(10_000);

    expect(screen.queryAllByRole("button", { name: "Undo" })).toHaveLength(
      expectedCount,
    );
  },
);

test("a field's error is announced", async () => {
  await renderWithScreenReader(true);
  await userEvent.press(screen.getByRole("tab", { name: "Settings" }));
  await userEvent.press(
    screen.getByRole("button", { name: "Delete all data" }),
  );

  await userEvent.press(
    screen.getByRole("button", { name: "Delete everything" }),
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Type DELETE to go ahead.",
  );
});
