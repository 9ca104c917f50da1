import { API_URL } from "./addresses";
import { getButton, openApp, openTab, tapButton } from "./app";

/** `options` are those of `loadGeneratedAccount` in dev/sampleAccount. */
export function loadGeneratedAccount(page, options) {
  return page.evaluate(
    (value) => globalThis.quadrille.loadGeneratedAccount(value),
    options,
  );
}

export async function confirmWrapUp(page) {
  await page.getByRole("button", { name: "Confirm and start" }).tap();
  await getButton(page, "Go to my board").waitFor();
}

/** Closes the open week from the Board and returns to the Board. */
export async function wrapUpWeek(page) {
  await tapButton(page, "Wrap up");
  await confirmWrapUp(page);
  await tapButton(page, "Go to my board");
}

export function getWeekCards(page) {
  return page.getByTestId("week-card");
}

export async function openAnalytics(page) {
  await openTab(page, "Log");
  await tapButton(page, "Analytics");
}

export function selectRange(page, name) {
  return page.getByRole("radio", { name }).tap();
}

/** Answers the app's configuration request with the premium flag on. Call it before `openApp`. */
export function enablePremiumLimits(page) {
  return page.route(`${API_URL}/config`, (route) =>
    route.fulfill({ json: { premiumEnabled: true } }),
  );
}

/** Restarts the app at the deep link of the oldest closed week. */
export async function openFirstWeekLink(page) {
  const week = await page.evaluate(() =>
    globalThis.quadrille.app.database.read((connection) =>
      connection.getFirstAsync(
        "SELECT id FROM weeks WHERE sequenceNumber = 1",
        [],
      ),
    ),
  );
  await openApp(page, { path: `/weeks/${week.id}` });
}
