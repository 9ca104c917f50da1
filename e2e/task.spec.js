import {
  getButton,
  getTaskCard,
  openApp,
  openTab,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { queueProviderResponse } from "./support/provider";
import {
  getField,
  getStepCheckbox,
  getSteps,
  openBoardWithTask,
  openNewTask,
} from "./support/taskDetail";

const TASK = { title: "Prepare the meeting" };

const getCircle = (page, percent) =>
  page.getByRole("checkbox", { name: `Task, ${percent}% done` });

test("an accepted revision keeps the ticked steps", async ({ page }) => {
  await openNewTask(page, TASK);
  await queueProviderResponse({
    steps: ["Agenda", "Slides", "Print", "Rehearse"].map((text) => ({ text })),
  });
  await tapButton(page, "Generate plan");
  await getStepCheckbox(page, "Agenda").tap();
  await getStepCheckbox(page, "Slides").tap();
  await expect(getCircle(page, 50)).toBeVisible();

  await queueProviderResponse({
    steps: ["Rebook", "Tell Sam", "Rehearse"].map((text) => ({ text })),
  });
  await tapButton(page, "Something changed");
  await getField(page, "What changed?").fill("meeting moved");
  await tapButton(page, "Revise plan");
  await expect(
    page.getByText("2 new · 1 removed · 1 kept · 2 done"),
  ).toBeVisible();
  await tapButton(page, "Accept");

  await expect(getSteps(page)).toHaveText([
    "Agenda",
    "Slides",
    "Rebook",
    "Tell Sam",
    "Rehearse",
  ]);
  await expect(getStepCheckbox(page, "Agenda")).toBeChecked();
  await expect(getStepCheckbox(page, "Slides")).toBeChecked();
  await expect(getCircle(page, 40)).toBeVisible();
});

test("a deleted task stays in the Bin for 7 days", async ({ page }) => {
  await openNewTask(page, TASK);
  await tapButton(page, "More");
  await tapButton(page, "Delete");
  await tapButton(page, "More");
  await tapButton(page, /^Bin/);
  await expect(page.getByTestId("bin-card")).toContainText("7 days left");

  await restartApp(page, { time: "2027-01-19T09:00:00Z" });
  await tapButton(page, "More");
  await tapButton(page, /^Bin/);

  await expect(page.getByText("The Bin is empty")).toBeVisible();
});

test("a tag filter shows coverage and copies a report", async ({ page }) => {
  await openApp(page);
  await seedTasks(
    page,
    ["Book venue", "Write copy", "Record demo", "Fix checkout"].map(
      (title, index) => ({
        title,
        isDone: index === 0,
        tagNames: ["Launch"],
      }),
    ),
  );

  await tapButton(page, "Filter by tag: All");
  await tapButton(page.getByRole("dialog"), /^Launch/);
  await expect(page.getByText("25% covered")).toBeVisible();
  await tapButton(page, "Status report");

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Done \(1\)\s.*Book venue\s+Open \(3\)\s.*Write copy/);
});

test("a title and a note typed just before leaving survive a restart", async ({
  page,
}) => {
  await openNewTask(page, TASK);

  await getField(page, "Title").fill("Prepare the review");
  await getField(page, "Parked note").fill("Stopped at slide 4");
  await page.goBack();
  await expect(getTaskCard(page, "Prepare the review")).toContainText("Note");
  await restartApp(page);
  await getTaskCard(page, "Prepare the review").tap();

  await expect(getField(page, "Parked note")).toHaveValue("Stopped at slide 4");
});

test("an empty title shows an error and is not saved", async ({ page }) => {
  await openNewTask(page, TASK);

  await getField(page, "Title").fill("");
  await expect(page.getByRole("alert")).toHaveText("Give the task a title.");
  await tapButton(page, "Back");

  await expect(getTaskCard(page, TASK.title)).toBeVisible();
});

test("the zone picker moves the task", async ({ page }) => {
  await openNewTask(page, TASK);

  await page.getByRole("radio", { name: "Drains" }).tap();
  await tapButton(page, "Back");
  await openTab(page, "Drains");

  await expect(getTaskCard(page, TASK.title)).toBeInViewport();
});

test("sets a deadline with a date and a time", async ({ page }) => {
  await openNewTask(page, TASK);

  await tapButton(page, "Deadline, None");
  await tapButton(page, /^Date/);
  await page.getByLabel("Pick a date").fill("2027-01-21");
  await page.getByRole("switch", { name: "At a set time" }).tap();
  await page.getByLabel("Pick a time").fill("09:30");
  await tapButton(page, "Set deadline");

  await expect(
    getButton(page, /^Deadline, Thu,? 21 Jan, 0?9:30/),
  ).toBeVisible();
});

for (const [choice, expectedValue] of [
  ["Tomorrow", "Tomorrow, 17:00"],
  ["Clear deadline", "None"],
]) {
  test(`"${choice}" changes a timed deadline to "${expectedValue}"`, async ({
    page,
  }) => {
    await openNewTask(page, { ...TASK, deadline: "2027-01-21T17:00" });

    await tapButton(page, /^Deadline/);
    await tapButton(page, choice);

    await expect(getButton(page, `Deadline, ${expectedValue}`)).toBeVisible();
  });
}

test("creates, reuses and removes tags", async ({ page }) => {
  await openNewTask(page, { ...TASK, tagNames: ["Home"] });
  await seedTasks(page, [{ title: "Other", tagNames: ["Launch"] }]);

  await tapButton(page, "Tags, Home");
  await page.getByRole("checkbox", { name: "Home" }).tap();
  await getField(page, "Find or create a tag").fill("Hiring");
  await tapButton(page, "Create “Hiring”");
  await getField(page, "Find or create a tag").fill("#launch ");
  await tapButton(page, "Done");

  await expect(getButton(page, "Tags, Hiring, Launch")).toBeVisible();
});

test("from midnight a Strategic task offers Move to Critical", async ({
  page,
}) => {
  await page.clock.install();
  await openBoardWithTask(page, { ...TASK, zone: 2, deadline: "2027-01-14" });
  await expect(getTaskCard(page, TASK.title)).toContainText("14 Jan");
  await expect(getButton(page, "Move to Critical")).toBeHidden();

  await page.clock.fastForward("39:00:00");
  await expect(getTaskCard(page, TASK.title)).toContainText("Tomorrow");
  await tapButton(page, "Move to Critical");
  await openTab(page, "Critical");

  await expect(getTaskCard(page, TASK.title)).toBeInViewport();
});

test("a delegate can be changed and cleared", async ({ page }) => {
  await openNewTask(page, { ...TASK, delegatedTo: "Priya" });

  await tapButton(page, "Delegated to, Priya");
  await getField(page, "Who is taking it on?").fill("Sam");
  await tapButton(page, "Save");
  await tapButton(page, "Delegated to, Sam");
  await tapButton(page, "Take it back");

  await expect(page.getByText("Delegated to")).toBeHidden();
});
