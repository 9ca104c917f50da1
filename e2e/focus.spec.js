import {
  getButton,
  getHeading,
  getTaskCard,
  openApp,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { FOCUS_TASKS } from "./support/planning";

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedTasks(page, FOCUS_TASKS);
});

test("shows a parked note after a restart", async ({ page }) => {
  await tapButton(page, "Focus");
  await tapButton(page, "Park a note");
  await expect(page.getByRole("textbox")).toBeFocused();
  await page.keyboard.type("Stopped at December");
  await tapButton(page, "Park it");

  await restartApp(page);
  await tapButton(page, "Focus");

  await expect(page.getByText("Stopped at December")).toBeVisible();
});

test("Undo returns to the step that was just completed", async ({ page }) => {
  await tapButton(page, "Focus");
  await tapButton(page, "Step done");

  await tapButton(page, "Undo step");

  await expect(getHeading(page, "Check the totals")).toBeVisible();
});

test("a double tap on Done completes one task", async ({ page }) => {
  await tapButton(page, "Focus");
  await tapButton(page, "Step done");

  await getButton(page, "Done").dblclick({ delay: 50 });

  await expect(getHeading(page, "Fix the checkout bug")).toBeVisible();
});

test("starts with the task that it was opened from", async ({ page }) => {
  await getTaskCard(page, "Fix the checkout bug").tap();

  await tapButton(page, "Focus");

  await expect(page.getByText("Your pick")).toBeVisible();
  await expect(getHeading(page, "Fix the checkout bug")).toBeVisible();
});

test("applies the Board's tag filter", async ({ page }) => {
  await page.getByRole("button", { name: "Filter" }).tap();
  await page.getByRole("dialog").getByText("Launch").tap();

  await tapButton(page, "Focus");

  await expect(getHeading(page, "Fix the checkout bug")).toBeVisible();
});
