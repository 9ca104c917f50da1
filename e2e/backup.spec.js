import { openApp, seedTasks } from "./support/app";
import { expect, test } from "./support/fixtures";
import { chooseBackup, openSettingsRow, saveBackup } from "./support/settings";

test.beforeEach(({ page }) => openApp(page));

test("each kind of unusable file gets its own message", async ({ page }) => {
  await openSettingsRow(page, "Back up and restore");
  const backupText = await saveBackup(page);

  for (const [content, expectedMessage] of [
    [backupText.slice(0, -10), "cut short"],
    ['{"lists":[]}', "isn’t a Quadrille backup"],
    [backupText.replace('"version":1', '"version":2'), "newer version"],
  ]) {
    await chooseBackup(page, content);

    await expect(page.getByRole("alert")).toContainText(expectedMessage);
  }
});

test("a damaged record is named before the restore", async ({ page }) => {
  await seedTasks(page, [{ title: "Buy milk", zone: 3 }]);
  await openSettingsRow(page, "Back up and restore");
  const backupText = await saveBackup(page);

  await chooseBackup(page, backupText.replace('"zone":3', '"zone":9'));

  await expect(page.getByRole("dialog")).toContainText(
    "1 damaged item will be left out: “zone” in task 1",
  );
});
