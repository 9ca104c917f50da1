import {
  getTaskCard,
  loadSampleAccount,
  openApp,
  openTab,
  restartApp,
  seedTasks,
  tapButton,
} from "../support/app";
import {
  confirmWrapUp,
  enablePremiumLimits,
  getWeekCards,
  loadGeneratedAccount,
  openAnalytics,
  openFirstWeekLink,
  selectRange,
} from "../support/weeks";
import { blockDatabase, saveScreenshots, test } from "./support";

const FRIDAY = "2027-01-15T16:00:00Z";

const OVERFULL_TASKS = [
  {
    title: "Compare the three supplier quotes line by line "
      .repeat(5)
      .slice(0, 200),
    zone: 1,
    isDone: true,
    deadline: "2027-01-08T09:30",
    recurrenceRule: "monthly:8",
    delegatedTo: "Alexandria Montgomery-Featherstonehaugh",
    note: "Ask each of them for a discount. ".repeat(8),
    tagNames: [
      "Operations and procurement",
      "International expansion plans",
      "Finance",
    ],
    steps: [
      {
        text: "Collect the quotes from the shared drive and the two inboxes",
        minutes: 90,
        isDone: true,
      },
      { text: "Sign", minutes: 5 },
    ],
  },
  ...Array.from({ length: 1300 }, (_, index) => ({
    title: `Review invoice ${index}`,
    zone: 2 + (index % 3),
    isDone: index % 10 === 0,
  })),
];

test("Wrap-Up @main", async ({ page }) => {
  await openApp(page, { time: FRIDAY });
  await loadSampleAccount(page);
  await tapButton(page, "Wrap up");
  await saveScreenshots(page, "wrap-up");
  await page.getByRole("button", { name: "Open, rolling forward" }).tap();
  await saveScreenshots(page, "wrap-up-expanded");
  await confirmWrapUp(page);
  await saveScreenshots(page, "wrap-up-celebration");
  await tapButton(page, "Go to my board");
  await tapButton(page, "Wrap up");
  await saveScreenshots(page, "wrap-up-again");
});

test("Wrap-Up with nothing done", async ({ page }) => {
  await openApp(page, { path: "/wrap-up" });
  await saveScreenshots(page, "wrap-up-quiet-empty");
  await seedTasks(page, [{ title: "Write the pricing page" }]);
  await restartApp(page, { time: "2027-01-18T09:00:00Z" });
  await saveScreenshots(page, "wrap-up-quiet-invitation");
  await restartApp(page, { time: "2027-02-09T09:00:00Z" });
  await tapButton(page, "Wrap up");
  await saveScreenshots(page, "wrap-up-quiet-return");
  await confirmWrapUp(page);
  await saveScreenshots(page, "wrap-up-quiet-finished");
  await tapButton(page, "Go to my board");
  await openTab(page, "Log");
  await saveScreenshots(page, "wrap-up-quiet-log");
});

test("Log @main", async ({ page }) => {
  await openApp(page, { path: "/log" });
  await saveScreenshots(page, "log-empty");
  await loadSampleAccount(page);
  await saveScreenshots(page, "log");
  await tapButton(page, "Export wins");
  await saveScreenshots(page, "log-export");
  await tapButton(page, "Close");
  await getWeekCards(page).first().tap();
  await openTab(page, "Strategic");
  await saveScreenshots(page, "log-week");
  await getTaskCard(page, "Draft the launch announcement").tap();
  await saveScreenshots(page, "log-task");
});

test("locked and missing weeks", async ({ page }) => {
  await enablePremiumLimits(page);
  await openApp(page, { path: "/weeks/unknown" });
  await saveScreenshots(page, "week-missing");
  await tapButton(page, "Open the Log");
  await loadSampleAccount(page);
  await getWeekCards(page).last().scrollIntoViewIfNeeded();
  await saveScreenshots(page, "week-locked-log");
  await tapButton(page, "Analytics");
  await saveScreenshots(page, "week-locked-analytics");
  await openFirstWeekLink(page);
  await saveScreenshots(page, "week-locked");
});

test("loading weeks", async ({ page }) => {
  await openApp(page);
  await blockDatabase(page);
  await tapButton(page, "More");
  await tapButton(page, "Analytics");
  await saveScreenshots(page, "analytics-loading");
  await tapButton(page, "Back");
  await openTab(page, "Log");
  await saveScreenshots(page, "log-loading");
});

test("unreadable Log", async ({ page }) => {
  await openApp(page);
  await page.evaluate(() =>
    globalThis.quadrille.app.database.read((connection) =>
      connection.execAsync("DROP TABLE weekSummaries"),
    ),
  );
  await openTab(page, "Log");
  await saveScreenshots(page, "log-error");
});

test("Analytics @main", async ({ page }) => {
  await openApp(page, { path: "/analytics" });
  await loadSampleAccount(page);
  await saveScreenshots(page, "analytics");
  await selectRange(page, "All");
  await saveScreenshots(page, "analytics-all");
});

test("Analytics in the first week", async ({ page }) => {
  await openApp(page, { path: "/analytics" });
  await saveScreenshots(page, "analytics-first-empty");
  await seedTasks(page, [
    { title: "File taxes", zone: 1 },
    { title: "Plan the launch", zone: 2 },
    { title: "Go running", zone: 2 },
  ]);
  await saveScreenshots(page, "analytics-first-open");
  await seedTasks(page, [
    { title: "Buy milk", zone: 3, isDone: true },
    { title: "Pay the rent", zone: 1, isDone: true },
  ]);
  await saveScreenshots(page, "analytics-first-done");
});

test("Analytics of five years @main", async ({ page }) => {
  await openApp(page, { path: "/analytics" });
  await loadGeneratedAccount(page, { archivedTaskCount: 2500 });
  await selectRange(page, "6 months");
  await saveScreenshots(page, "analytics-long-months");
  await selectRange(page, "All");
  await saveScreenshots(page, "analytics-long-years");
});

test("overfull week", async ({ page }) => {
  await openApp(page, { time: FRIDAY });
  await seedTasks(page, OVERFULL_TASKS);
  await tapButton(page, "Wrap up");
  await page.getByRole("button", { name: "Done, saved to your Log" }).tap();
  await saveScreenshots(page, "week-overfull-wrap-up");
  await confirmWrapUp(page);
  await saveScreenshots(page, "week-overfull-celebration");
  await tapButton(page, "Go to my board");
  await openAnalytics(page);
  await saveScreenshots(page, "week-overfull-analytics");
  await tapButton(page, "Back");
  await getWeekCards(page).tap();
  await saveScreenshots(page, "week-overfull-board");
  await getTaskCard(page, "Compare the three").tap();
  await saveScreenshots(page, "week-overfull-task");
});
