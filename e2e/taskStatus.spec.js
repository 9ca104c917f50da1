import { openApp, tapButton } from "./support/app";
import { expect, test } from "./support/fixtures";
import { navigateToTask, openBoardWithTask } from "./support/taskDetail";
import { wrapUpWeek } from "./support/weeks";

const TASK = { title: "Prepare the meeting" };

for (const [state, fields, action] of [
  ["done", { isDone: true }, "Reopen"],
  ["binned", { deletedAt: Date.parse("2027-01-10") }, "Restore"],
  ["deferred", { deferredUntil: "2027-02-01" }, /Bring back$/],
]) {
  test(`a ${state} task returns to the Board from Task Detail`, async ({
    page,
  }) => {
    await navigateToTask(
      page,
      await openBoardWithTask(page, { ...TASK, ...fields }),
    );

    await tapButton(page, action);
    await tapButton(page, "Back");

    await expect(
      page.getByRole("checkbox", { name: TASK.title }),
    ).not.toBeChecked();
  });
}

test("a link to a missing task leads to the Board", async ({ page }) => {
  await openApp(page, { path: "/tasks/unknown" });
  await expect(page.getByText("This task is no longer here")).toBeVisible();

  await tapButton(page, "Go to my board");

  await expect(page.getByText("A clean page")).toBeVisible();
});

test("a link to an archived task leads to its week", async ({ page }) => {
  const taskId = await openBoardWithTask(page, { ...TASK, isDone: true });
  await wrapUpWeek(page);
  await navigateToTask(page, taskId);

  await tapButton(page, "Open that week");

  await expect(page.getByRole("heading", { name: TASK.title })).toBeVisible();
});
