import { getTaskCard, openTab, tapButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import { queueProviderResponse } from "./support/provider";
import { getField, getSteps, openBoardWithTask } from "./support/taskDetail";
import { wrapUpWeek } from "./support/weeks";

const TITLE = "Write the pricing page";
const PLAN = { steps: [{ text: "List the tiers" }] };

test.beforeEach(async ({ page }) => {
  await openBoardWithTask(page, { title: TITLE, zone: 2 });
  await wrapUpWeek(page);
  await wrapUpWeek(page);
  await expect(getTaskCard(page, TITLE)).toContainText("Rolled over 2×");
});

test("Break down on the card opens the task and generates a plan", async ({
  page,
}) => {
  await queueProviderResponse(PLAN);

  await tapButton(page, "Break down");

  await expect(getSteps(page)).toHaveText(["List the tiers"]);
});

test("Break down in Task Detail generates a plan on the same screen", async ({
  page,
}) => {
  await queueProviderResponse(PLAN);
  await getTaskCard(page, TITLE).tap();

  await tapButton(page, "Break down");
  await expect(getSteps(page)).toHaveCount(1);
  await tapButton(page, "Back");

  await expect(getTaskCard(page, TITLE)).toContainText("Next: List the tiers");
});

test("Break down starts manual steps while offline", async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await tapButton(page, "Break down");

  await expect(page.getByText("You’re offline")).toBeVisible();
  await expect(getField(page, "Add step")).toBeFocused();
});

test("Delegate asks who and moves the task to Demands", async ({ page }) => {
  await tapButton(page, "Delegate");
  await getField(page, "Who is taking it on?").fill("Priya");
  await tapButton(page.getByRole("dialog"), "Delegate");
  await openTab(page, "Demands");

  await expect(getTaskCard(page, TITLE).getByText("Priya")).toBeInViewport();
});

test("Undo returns a dropped task with its flag", async ({ page }) => {
  await tapButton(page, "Drop");
  await expect(getTaskCard(page, TITLE)).toBeHidden();

  await tapButton(page, "Undo");

  await expect(getTaskCard(page, TITLE)).toContainText("Rolled over 2×");
});
