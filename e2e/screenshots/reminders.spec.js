import { openApp, seedTasks, tapButton } from "../support/app";
import { configureNotifier } from "../support/notifier";
import { saveScreenshots, test } from "./support";

const TASKS = [
  { title: "File quarterly taxes", deadline: "2027-01-11T17:00" },
  { title: "Fix the checkout bug", deadline: "2027-01-12" },
  { title: "Send the investor update", deadline: "2027-01-15" },
];

test.beforeEach(({ page }) => openApp(page, { path: "/reminders" }));

test("Reminders @main", async ({ page }) => {
  await seedTasks(page, TASKS);
  await page.getByText("Today, 16:00").waitFor();
  await saveScreenshots(page, "reminders");
});

test("Reminders states", async ({ page }) => {
  await page.getByText("Reminders need your OK").waitFor();
  await saveScreenshots(page, "reminders-permission");
  await tapButton(page, "Allow notifications");
  await page.getByText("Nothing yet").waitFor();
  await saveScreenshots(page, "reminders-empty");
  await page.getByRole("switch").tap();
  await saveScreenshots(page, "reminders-off");
});

test("denied Reminders", async ({ page }) => {
  await configureNotifier(page, { promptResult: "blocked" });
  await tapButton(page, "Allow notifications");
  await page.getByText("Notifications are turned off").waitFor();
  await saveScreenshots(page, "reminders-denied");
});

test("failed Reminders", async ({ page }) => {
  await seedTasks(page, TASKS);
  await page.getByText("Today, 16:00").waitFor();
  await page.evaluate(() => {
    const { app } = globalThis.quadrille;
    // A real failure logs an error, which fails the test. `stop` prevents the automatic retry.
    app.stop();
    app.stores.reminders.setState({ hasFailed: true });
  });
  await saveScreenshots(page, "reminders-failed");
});

test("overfull Reminders", async ({ page }) => {
  const title =
    "Compare the three supplier quotes line by line and send a summary";
  await seedTasks(page, Array(100).fill({ title, deadline: "2027-01-15" }));
  await page.getByText("And 59 more").scrollIntoViewIfNeeded();
  await saveScreenshots(page, "reminders-overfull");
});
