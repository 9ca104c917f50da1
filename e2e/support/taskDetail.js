import { ZONE_LABELS } from "../../src/domain/zones";
import { LONG_PRESS_MS, getTaskCard, openApp, openTab, seedTasks } from "./app";

/** Starts the app with `task` and shows its zone. Returns the task's id. */
export async function openBoardWithTask(page, task, options) {
  const { zone = 1 } = task;
  await openApp(page, options);
  const [taskId] = await seedTasks(page, [{ ...task, zone }]);
  await openTab(page, ZONE_LABELS[zone].shortName);
  return taskId;
}

/** Starts the app with `task` and opens it from its card. Returns the task's id. */
export async function openNewTask(page, task, options) {
  const taskId = await openBoardWithTask(page, task, options);
  await getTaskCard(page, task.title).tap();
  return taskId;
}

/** Opens Task Detail as a reminder does. */
export function navigateToTask(page, taskId) {
  return page.evaluate(
    (id) =>
      globalThis.quadrille.navigation.navigate("TaskDetail", { taskId: id }),
    taskId,
  );
}

export function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

export function getSteps(page) {
  return page.getByTestId("step").getByRole("button", { name: /^Edit / });
}

export function getStepCheckbox(page, name) {
  return page.getByTestId("step").getByRole("checkbox", { name });
}

/** Uses the mouse, because a browser turns a vertical touch movement into scrolling. */
export async function longPressAndDrag(page, locator, offsetY) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + width / 2, y + height / 2 + offsetY, { steps: 10 });
  await page.mouse.up();
}
