import {
  getButton,
  getHeading,
  getTab,
  getTaskCard,
  longPress,
  openApp,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import { getReviewItem, sortText } from "./support/capture";
import { expect, test } from "./support/fixtures";
import {
  FOCUS_TASKS,
  openLater,
  tapRow,
  typeSearchQuery,
} from "./support/planning";
import { loadGeneratedAccount, wrapUpWeek } from "./support/weeks";

const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test.beforeEach(({ page }) => openApp(page));

test("Focus leads from the soonest due step to the all-clear state", async ({
  page,
}) => {
  await seedTasks(page, FOCUS_TASKS);
  await tapButton(page, "Focus");
  await expect(getHeading(page, "Check the totals")).toBeVisible();
  await expect(page.getByText("Step 2 of 2 · 20 min")).toBeVisible();
  await expect(getVisibleText(page, "Due tomorrow")).toBeVisible();

  await tapButton(page, "Step done");
  await tapButton(page, "Done");
  await expect(getHeading(page, "Fix the checkout bug")).toBeVisible();

  await tapButton(page, "Not now");
  await tapButton(page, "Look again");
  await tapButton(page, "Done");
  await expect(getHeading(page, "All clear")).toBeVisible();
});

test("Search groups its results and opens each where it lives", async ({
  page,
}) => {
  const results = page.getByTestId("search-result");
  await seedTasks(page, [{ title: "Book the Café", isDone: true }]);
  await wrapUpWeek(page);
  await seedTasks(page, [
    { title: "Plan the party", note: "Ask the CAFE about cake" },
    {
      title: "Learn latte art",
      steps: ["Visit a café"],
      deferredUntil: "2027-03-01",
    },
    {
      title: "Print menus",
      tagNames: ["Cafe"],
      deletedAt: Date.parse("2027-01-11"),
    },
    { title: "Buy milk" },
  ]);

  await tapButton(page, "Search");
  await typeSearchQuery(page, "%");
  await expect(getHeading(page, "No matches")).toBeVisible();

  await typeSearchQuery(page, "cafe");
  await expect(page.getByRole("heading")).toHaveText([
    "Next week · 1",
    "Later · 1",
    "Closed weeks · 1",
    "Bin · 1",
  ]);
  await expect(results).toContainText([
    "Note: Ask the CAFE",
    "Step: Visit a café",
    "Book the Café",
    "Tag: Cafe",
  ]);

  await results.filter({ hasText: "Plan the party" }).tap();
  await expect(page).toHaveURL(/\/tasks\//);
  await tapButton(page, "Back");
  await results.filter({ hasText: "Print menus" }).tap();
  await expect(page).toHaveURL(/\/bin/);
  await tapButton(page, "Back");
  await results.filter({ hasText: "Book the Café" }).tap();
  await expect(page).toHaveURL(/\/weeks\//);
  await expect(getHeading(page, "Book the Café")).toBeVisible();
});

test("Search shows older results on request", async ({ page }) => {
  await loadGeneratedAccount(page, {
    weekCount: 3,
    archivedTaskCount: 21,
    openTaskCount: 0,
  });
  await tapButton(page, "Search");
  await typeSearchQuery(page, "the");
  await page.getByTestId("search-result").nth(9).scrollIntoViewIfNeeded();

  await tapButton(page, "Show older results");

  await expect(page.getByTestId("search-result")).toHaveCount(21);
});

test("a repeating task has one next occurrence, which Undo removes", async ({
  page,
}) => {
  const checkbox = page.getByRole("checkbox", { name: "Pay rent" });
  await seedTasks(page, [
    {
      title: "Pay rent",
      zone: 1,
      steps: [{ text: "Open the bank app", isDone: true }],
    },
  ]);
  await getTaskCard(page, "Pay rent").tap();
  await tapRow(page, "Repeat");
  await page.getByRole("radio", { name: "Monthly" }).tap();
  await page.getByRole("radio", { name: "Day 31" }).tap();
  await tapButton(page, "Set repeat");
  await tapButton(page, "Back");

  await checkbox.tap();
  await expect(page.getByRole("status")).toContainText("Next one: Sun 28 Feb");
  await tapButton(page, "Undo");
  await openLater(page);
  await expect(getHeading(page, "Nothing put off")).toBeVisible();
  await tapButton(page, "Back");

  await checkbox.tap();
  await openLater(page);
  await expect(getTaskCard(page, "Pay rent")).toContainText(
    /Next: Open the bank app.*Sun 28 Feb/,
  );
});

test.describe("Later", () => {
  test.beforeEach(({ page }) =>
    seedTasks(page, [
      { title: "Renew passport", zone: 1, deadline: "2027-01-15" },
      { title: "Call the bank", zone: 1 },
    ]),
  );

  test("a task deferred past its deadline returns next week with a moved deadline", async ({
    page,
  }) => {
    await longPress(getTaskCard(page, "Renew passport"));
    await tapRow(page, "Later");
    await tapRow(page, "Next week");
    await tapRow(page, "Move the deadline too");
    await expect(getTab(page, "Critical")).toContainText("0/1");

    await openLater(page);
    await expect(getHeading(page, "Until Mon 18 Jan")).toBeVisible();

    await restartApp(page, { time: "2027-01-18T09:00:00Z" });
    await expect(getTaskCard(page, "Renew passport")).toContainText("Today");
  });

  test("a task deferred to a date from Task Detail can be brought back", async ({
    page,
  }) => {
    await getTaskCard(page, "Call the bank").tap();
    await tapRow(page, "Later");
    await tapRow(page, "A date");
    await page.getByLabel("Pick a date").fill("2027-02-03");
    await tapButton(page, "Put off");
    await expect(getButton(page, "Later, Until Wed 3 Feb")).toBeVisible();
    await tapButton(page, "Back");

    await openLater(page);
    await tapButton(page, "Bring back");
    await tapButton(page, "Back");
    await expect(getTaskCard(page, "Call the bank")).toBeVisible();
  });
});

test.describe("Review", () => {
  test("shows a captured repeat and adds it with its first deadline", async ({
    page,
  }) => {
    await sortText(page, "water plants every Friday");
    await expect(getReviewItem(page, "Water plants")).toContainText(
      "Every Friday",
    );

    await tapButton(page, "Add to board");

    await expect(getTaskCard(page, "Water plants")).toContainText(
      /Fri 15 Jan.*Every Friday/,
    );
  });

  test("offers Later for the tasks due more than two weeks out", async ({
    page,
  }) => {
    await sortText(
      page,
      "problem set due 15 Jan\nessay due 12 Feb\nfinal exam 14 May",
    );
    await page.getByRole("switch", { name: "Keep 2 tasks in Later" }).check();
    await expect(getReviewItem(page, "Essay")).toContainText("Until Mon 8 Feb");

    await tapButton(page, "Add to board");
    await openLater(page);

    await expect(
      page.getByTestId("task-card").filter({ visible: true }),
    ).toHaveText([/Essay/, /Final exam/]);
  });
});
