import { getButton, openTab, tapButton } from "./app";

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
