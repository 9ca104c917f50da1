import { getButton, getTaskCard, tapButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import { swipeRow } from "./support/swipeRow";
import {
  getField,
  getStepCheckbox,
  getSteps,
  longPressAndDrag,
  openNewTask,
} from "./support/taskDetail";

const TASK = { title: "Prepare the meeting" };
const STEPS = ["Agenda", "Slides", "Rehearse"];
const PLANNED_TASK = { ...TASK, steps: STEPS };

test("adds several steps in a row, offline too", async ({ page, context }) => {
  await openNewTask(page, TASK);
  await context.setOffline(true);

  await getField(page, "Add step").tap();
  await page.keyboard.type("Agenda 10 min\nSlides 1h 30\nRehearse\n");

  await expect(getSteps(page)).toHaveText([
    "Agenda10 min",
    "Slides1 h 30 min",
    "Rehearse",
  ]);
  await expect(page.getByText("0 of 3 · 1 h 40 min+ left")).toBeVisible();
  await expect(getField(page, "Add step")).toBeFocused();
});

test("a pasted list becomes several steps", async ({ page }) => {
  await openNewTask(page, TASK);
  await page.evaluate(() =>
    navigator.clipboard.writeText("1. Agenda\r\n2. Slides\r\n\r\n3. Rehearse"),
  );

  await getField(page, "Add step").press("ControlOrMeta+v");

  await expect(getSteps(page)).toHaveText(STEPS);
});

test("a list over the limit stays in the input with an error", async ({
  page,
}) => {
  const list = "Step\n".repeat(98).trim();
  await openNewTask(page, PLANNED_TASK);

  await getField(page, "Add step").fill(list);

  await expect(page.getByRole("alert")).toContainText("room for 97 more");
  await expect(getField(page, "Add step")).toHaveValue(list);
});

test("a step typed just before leaving is the card's next step", async ({
  page,
}) => {
  await openNewTask(page, TASK);

  await getField(page, "Add step").fill("Agenda");
  await page.goBack();

  await expect(getTaskCard(page, TASK.title)).toContainText("Next: Agenda");
});

test("closing the step sheet saves the text and the estimate", async ({
  page,
}) => {
  await openNewTask(page, PLANNED_TASK);

  await tapButton(page, "Edit Slides");
  await getField(page, "What to do").fill("Five slides");
  await getField(page, "How long").fill("1h 30");
  await tapButton(page, "Close");

  await expect(getButton(page, "Edit Five slides, 1 h 30 min")).toBeVisible();
});

test("an unreadable estimate shows an error", async ({ page }) => {
  await openNewTask(page, PLANNED_TASK);

  await tapButton(page, "Edit Slides");
  await getField(page, "How long").fill("a while");
  await tapButton(page, "Save");

  await expect(page.getByRole("alert")).toContainText("Try a time like");
});

test("moves a step with the buttons of its sheet", async ({ page }) => {
  await openNewTask(page, PLANNED_TASK);

  await tapButton(page, "Edit Rehearse");
  await tapButton(page, "Move up");
  await tapButton(page, "Save");

  await expect(getSteps(page)).toHaveText(["Agenda", "Rehearse", "Slides"]);
});

test("moves a step by long press and drag", async ({ page }) => {
  await openNewTask(page, PLANNED_TASK);

  await longPressAndDrag(page, getSteps(page).first(), 95);

  await expect(getSteps(page)).toHaveText(["Slides", "Rehearse", "Agenda"]);
});

test("Undo returns a step that was swiped away", async ({ page }) => {
  await openNewTask(page, PLANNED_TASK);
  await swipeRow(getSteps(page).nth(1));
  // Chromium drops a tap that directly follows a fling.
  await page.getByTestId("step").nth(1).getByText("Delete").click();
  await expect(getSteps(page)).toHaveText(["Agenda", "Rehearse"]);

  await tapButton(page, "Undo");

  await expect(getSteps(page)).toHaveText(STEPS);
});

test("ticking the last step offers to finish the task", async ({ page }) => {
  await openNewTask(page, { ...TASK, steps: ["Agenda"] });

  await getStepCheckbox(page, "Agenda").tap();
  await tapButton(page, "Finish task");

  await expect(page.getByText("Done · Today")).toBeVisible();
});
