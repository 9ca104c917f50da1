import {
  loadSampleAccount,
  openApp,
  openTab,
  seedTasks,
  tapButton,
} from "../support/app";
import { queueProviderResponse } from "../support/provider";
import { swipeRow } from "../support/swipeRow";
import {
  getField,
  getStepCheckbox,
  getSteps,
  navigateToTask,
  openNewTask,
} from "../support/taskDetail";
import { expect, saveScreenshots, test } from "./support";

const TASK = {
  title: "File quarterly taxes",
  zone: 1,
  deadline: "2027-01-11T17:00",
  tagNames: ["Finance"],
  note: "Stopped at the December receipts. The rest are in the blue folder.",
  steps: [
    { text: "Download bank statements", minutes: 10, isDone: true },
    { text: "Sort the receipts", minutes: 30, isDone: true },
    { text: "Check the totals", minutes: 20 },
    { text: "Submit and pay", minutes: 15 },
  ],
};

const LONG_TEXT = "Compare the three supplier quotes line by line "
  .repeat(5)
  .slice(0, 200)
  .trim();

const OVERFULL_TASK = {
  title: LONG_TEXT,
  deadline: "2026-12-28T09:30",
  delegatedTo: "Alexandria Featherstonehaugh in procurement",
  tagNames: ["Finance", "Launch", "Operations and procurement", "Hiring"],
  note: `${LONG_TEXT}\n\n${LONG_TEXT}`,
  steps: Array.from({ length: 100 }, (_, index) => ({
    text: index % 4 === 2 ? LONG_TEXT : `Review invoice ${index}`,
    minutes: 95,
  })),
};

test("Task Detail and its sheets @main", async ({ page }) => {
  await openNewTask(page, TASK);
  await seedTasks(page, [{ title: "Other", tagNames: ["Launch", "Home"] }]);
  await saveScreenshots(page, "task-detail");
  for (const [name, button] of [
    ["deadline", /^Deadline/],
    ["tags", /^Tags/],
    ["step", /^Edit Check/],
    ["menu", "More"],
  ]) {
    await tapButton(page, button);
    await saveScreenshots(page, `task-sheet-${name}`);
    await tapButton(page, "Close");
  }
});

test("steps", async ({ page }) => {
  await openNewTask(page, { ...TASK, note: null });
  await swipeRow(getSteps(page).first());
  await saveScreenshots(page, "task-steps-swipe");
  await getStepCheckbox(page, "Check the totals").tap();
  await getStepCheckbox(page, "Submit and pay").tap();
  await saveScreenshots(page, "task-steps-finished");
});

test("Generate plan", async ({ page, context }) => {
  await openNewTask(page, { title: "Plan the offsite", zone: 2 });
  await saveScreenshots(page, "task-plan-empty");
  await queueProviderResponse({}, { delaySeconds: 25 });
  await tapButton(page, "Generate plan");
  await saveScreenshots(page, "task-plan-loading");
  await tapButton(page, "Cancel");
  await context.setOffline(true);
  await tapButton(page, "Generate plan");
  await saveScreenshots(page, "task-plan-offline");
});

test("Something changed @main", async ({ page }) => {
  await openNewTask(page, TASK);
  await tapButton(page, "Something changed");
  await saveScreenshots(page, "task-revise-ask");
  await getField(page, "What changed?").fill("My accountant wants to check it");
  await tapButton(page, "Revise plan");
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshots(page, "task-revise-failure");
  await queueProviderResponse({
    steps: [
      { text: "Email the totals to the accountant", minutes: 5 },
      { text: "Go through their corrections", minutes: 25 },
      { text: "Submit and pay", minutes: 10 },
    ],
  });
  await tapButton(page, "Try again");
  await expect(page.getByText("Your revised plan")).toBeVisible();
  await saveScreenshots(page, "task-revise-diff");
});

test("task states", async ({ page }) => {
  await openApp(page);
  const changesByState = {
    done: { isDone: true },
    binned: { deletedAt: Date.parse("2027-01-09T08:00Z") },
    later: { deadline: null, deferredUntil: "2027-01-25" },
    delegated: { zone: 3, delegatedTo: "Priya" },
  };
  for (const [state, changes] of Object.entries(changesByState)) {
    const [taskId] = await seedTasks(page, [{ ...TASK, ...changes }]);
    await navigateToTask(page, taskId);
    await saveScreenshots(page, `task-state-${state}`);
  }
  await navigateToTask(page, "unknown");
  await saveScreenshots(page, "task-state-missing");
});

test("suggestions @main", async ({ page }) => {
  await openApp(page);
  await loadSampleAccount(page);
  await seedTasks(page, [
    { title: "Prepare the workshop", zone: 2, deadline: "2027-01-12" },
  ]);
  await openTab(page, "Strategic");
  const flag = page.getByText(/^Rolled over/).first();
  await flag.scrollIntoViewIfNeeded();
  await saveScreenshots(page, "task-flag-board");
  await flag.tap();
  await saveScreenshots(page, "task-flag-detail");
  await tapButton(page, "Delegate");
  await saveScreenshots(page, "task-flag-delegate");
});

test("overfull Task Detail @main", async ({ page }) => {
  await openNewTask(page, OVERFULL_TASK);
  await expect(getSteps(page)).toHaveCount(100);
  await saveScreenshots(page, "task-overfull-top");
  await getField(page, "Add step").fill("One more\n");
  await page.getByRole("alert").scrollIntoViewIfNeeded();
  await saveScreenshots(page, "task-overfull-end");
});
