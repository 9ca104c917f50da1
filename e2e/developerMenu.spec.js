import { getTaskCard, openApp, openTab } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  getSettingsRow,
  openSettingsRow,
  tapDeveloperControl,
} from "./support/settings";

test.beforeEach(({ page }) => openApp(page));

test("sample data fills the Board", async ({ page }) => {
  await openSettingsRow(page, "Developer menu");

  await getSettingsRow(page, "Load sample data").tap();

  await expect(getTaskCard(page, "File quarterly taxes")).toBeVisible();
});

test("Go offline shows the offline banner", async ({ page }) => {
  await tapDeveloperControl(page, "Go offline");

  await openTab(page, "Board");

  await expect(page.getByRole("button", { name: /^Offline/ })).toBeVisible();
});
