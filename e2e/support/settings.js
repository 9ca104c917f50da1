import { readFile, writeFile } from "node:fs/promises";
import { openTab, tapButton } from "./app";
import { expect, test } from "./fixtures";

export const TRIAL_BUTTON = "Start 7-day free trial";

/** Returns the Settings row whose label starts with `name`. */
export function getSettingsRow(page, name) {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

export async function openSettingsRow(page, name) {
  await openTab(page, "Settings");
  await getSettingsRow(page, name).tap();
}

/** Taps the developer menu's control with `label`, and closes the menu. */
export async function tapDeveloperControl(page, label) {
  const menu = page.getByRole("dialog", { name: "Developer menu" });
  await openSettingsRow(page, "Developer menu");
  await menu.getByText(label, { exact: true }).tap();
  await tapButton(menu, "Close");
  await expect(menu).toBeHidden();
}

export async function enableLimits(page) {
  await tapDeveloperControl(page, "Premium flag");
  await expect(getSettingsRow(page, "Premium")).toContainText("left");
}

/** Changes the fake billing's state without leaving the current screen. */
export function setBillingState(page, state) {
  return page.evaluate(
    (value) => globalThis.quadrille.app.services.billing.store.setState(value),
    state,
  );
}

/** Saves a backup from the Backup screen and returns its text. */
export async function saveBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tapButton(page, "Save a backup"),
  ]);
  return readFile(await download.path(), "utf8");
}

/** Picks a file with `content` on the Backup screen. */
export async function chooseBackup(page, content) {
  const path = test.info().outputPath("backup.json");
  await writeFile(path, content);
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, "Choose a backup"),
  ]);
  await fileChooser.setFiles(path);
}
