import {
  getTaskCard,
  loadSampleAccount,
  longPress,
  openApp,
  seedTasks,
  tapButton,
} from "../support/app";
import { openLater, tapRow, typeSearchQuery } from "../support/planning";
import { blockDatabase, saveScreenshots, test } from "./support";

const TAXES_TASK = {
  title: "File quarterly taxes",
  zone: 1,
  deadline: "2027-01-11T12:30",
  note: "Stopped at the December receipts. The rest are in the blue folder.",
  steps: [
    { text: "Download bank statements", isDone: true },
    { text: "Sort the receipts", isDone: true },
    { text: "Check the totals", minutes: 20 },
    { text: "Submit and pay", minutes: 15 },
  ],
};

const LONG_TEXT = "Compare the three supplier quotes line by line. ".repeat(
  200,
);

const OVERFULL_TASK = {
  title: LONG_TEXT.slice(0, 200),
  zone: 3,
  deadline: "2027-01-04",
  note: `${LONG_TEXT} Ask for a discount.`,
  steps: [{ text: LONG_TEXT.slice(0, 200), minutes: 150 }],
};

const DEFERRED_TASKS = [
  {
    title: "Water the plants",
    zone: 3,
    deadline: "2027-01-22",
    recurrenceRule: "weekly:5",
    deferredUntil: "2027-01-18",
  },
  {
    title: "Plan the spring offsite",
    tagNames: ["Hiring"],
    deferredUntil: "2027-01-18",
  },
  {
    title: "Hand in the history essay",
    zone: 1,
    deadline: "2027-02-12",
    deferredUntil: "2027-02-08",
  },
  { title: "Learn to make sourdough", zone: 4, deferredUntil: "9999-12-31" },
];

test("Focus @main", async ({ page }) => {
  await openApp(page, { path: "/focus" });
  await saveScreenshots(page, "focus-all-clear");
  await seedTasks(page, [TAXES_TASK]);
  await saveScreenshots(page, "focus");
  await seedTasks(page, [OVERFULL_TASK]);
  await saveScreenshots(page, "focus-overfull");
});

test("Focus states", async ({ page }) => {
  await openApp(page, { path: "/focus" });
  await seedTasks(page, [TAXES_TASK, { title: "Write the pricing page" }]);
  await tapButton(page, "Park a note");
  await saveScreenshots(page, "focus-note");
  await tapButton(page, "Park it");
  await tapButton(page, "Step done");
  await saveScreenshots(page, "focus-step-done");
  await tapButton(page, "Not now");
  await saveScreenshots(page, "focus-no-steps");
  await tapButton(page, "Not now");
  await saveScreenshots(page, "focus-skipped");
});

test("Search @main", async ({ page }) => {
  await openApp(page, { path: "/search" });
  await loadSampleAccount(page);
  await seedTasks(page, DEFERRED_TASKS);
  await typeSearchQuery(page, "plan");
  await page.getByTestId("search-result").first().waitFor();
  await saveScreenshots(page, "search");
});

test("Search while loading", async ({ page }) => {
  await openApp(page, { path: "/search" });
  await blockDatabase(page);
  await typeSearchQuery(page, "plan");
  await saveScreenshots(page, "search-loading");
});

test("Search states", async ({ page }) => {
  await openApp(page, { path: "/search" });
  await saveScreenshots(page, "search-start");
  await loadSampleAccount(page);
  await seedTasks(page, [OVERFULL_TASK]);
  await typeSearchQuery(page, "discount quotes");
  await page.getByTestId("search-result").first().waitFor();
  await saveScreenshots(page, "search-overfull");
  await typeSearchQuery(page, [...Array(60).keys()].join(" "));
  await saveScreenshots(page, "search-too-long");
  await page.evaluate(() =>
    globalThis.quadrille.app.stores.premium.setState({ premiumEnabled: true }),
  );
  await typeSearchQuery(page, "xylophone");
  await page.getByText("No matches").waitFor();
  await saveScreenshots(page, "search-no-results-locked");
  await page.evaluate(() => {
    globalThis.quadrille.app.database.read = () =>
      Promise.reject(new Error("disk I/O error"));
  });
  await typeSearchQuery(page, "plan");
  await saveScreenshots(page, "search-error");
});

test("Later @main", async ({ page }) => {
  await openApp(page);
  await openLater(page);
  await saveScreenshots(page, "later-empty");
  await seedTasks(page, DEFERRED_TASKS);
  await saveScreenshots(page, "later");
});

test("Later sheet", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, [
    { title: "Renew passport", zone: 1, deadline: "2027-02-12" },
  ]);
  await longPress(getTaskCard(page, "Renew passport"));
  await tapRow(page, "Later");
  await saveScreenshots(page, "later-sheet");
  await tapRow(page, "A date");
  await page.getByLabel("Pick a date").fill("2027-03-01");
  await saveScreenshots(page, "later-sheet-date");
  await tapButton(page, "Put off");
  await saveScreenshots(page, "later-sheet-deadline");
});

test("Repeat sheet @main", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, [
    { title: "Pay rent", zone: 1, recurrenceRule: "monthly:31" },
  ]);
  await getTaskCard(page, "Pay rent").tap();
  await tapRow(page, "Repeat");
  await saveScreenshots(page, "repeat-monthly");
  await page.getByRole("radio", { name: "Weekly" }).tap();
  await saveScreenshots(page, "repeat-weekly");
});
