import { API_URL } from "./addresses";

export const DEFAULT_TIME = "2027-01-11T09:00:00Z"; // A Monday.

export const LONG_PRESS_MS = 800;

async function waitUntilStarted(page) {
  await page.waitForFunction(() => globalThis.quadrille !== undefined, null, {
    timeout: 60_000,
  });
}

/** Opens the app at `path`, on a running clock that starts at `time`. */
export async function openApp(page, { path = "/", time = DEFAULT_TIME } = {}) {
  await page.addInitScript((url) => (globalThis.E2E_API_URL = url), API_URL);
  await page.clock.setSystemTime(time);
  await page.goto(path);
  await waitUntilStarted(page);
}

/** Starts the app again on the Board with the same data, optionally at a new `time`. */
export async function restartApp(page, { time } = {}) {
  await page.evaluate(() => globalThis.quadrille.app.database.read(() => {}));
  if (time) await page.clock.setSystemTime(time);
  await page.goto("/");
  await waitUntilStarted(page);
}

/** Stores `tasks` (see dev/testing/seedTasks.js) and returns their ids. */
export function seedTasks(page, tasks) {
  return page.evaluate((value) => globalThis.quadrille.seedTasks(value), tasks);
}

export function loadSampleAccount(page) {
  return page.evaluate(() => globalThis.quadrille.loadSampleAccount());
}

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function tapButton(scope, name) {
  return getButton(scope, name).tap();
}

export function getHeading(scope, name) {
  return scope.getByRole("heading", { name });
}

/** Returns a bottom tab ("Log") or a zone tile ("Critical"). */
export function getTab(page, name) {
  return page.getByRole("tab", { name: new RegExp(`^${name}`) });
}

export function openTab(page, name) {
  return getTab(page, name).tap();
}

/** Returns the button of the task card whose text contains `title`. */
export function getTaskCard(scope, title) {
  return scope.getByTestId("task-card").getByRole("button", { name: title });
}

export function longPress(locator) {
  return locator.click({ delay: LONG_PRESS_MS });
}
