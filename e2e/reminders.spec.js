import {
  getTaskCard,
  openApp,
  openTab,
  seedTasks,
  tapButton,
} from "./support/app";
import { sortText } from "./support/capture";
import { expect, test } from "./support/fixtures";
import {
  configureNotifier,
  getNotifierState,
  tapReminder,
} from "./support/notifier";

const DATED_TASK = { title: "Pay rent", zone: 1, deadline: "2027-01-15" };

async function getReminderCount(page) {
  return (await getNotifierState(page)).reminders.length;
}

async function seedReminder(page) {
  const [taskId] = await seedTasks(page, [DATED_TASK]);
  await expect.poll(() => getReminderCount(page)).toBe(1);
  return taskId;
}

test.beforeEach(({ page }) => openApp(page));

test("the first saved deadline prompts for permission and gets a morning reminder", async ({
  page,
}) => {
  await seedTasks(page, [{ title: "Pay rent", zone: 1 }]);
  await getTaskCard(page, "Pay rent").tap();
  await tapButton(page, /^Deadline/);
  expect((await getNotifierState(page)).promptCount).toBe(0);

  await tapButton(page, /^Tomorrow/);

  await expect
    .poll(() => getNotifierState(page))
    .toEqual({
      promptCount: 1,
      reminders: [
        {
          at: Date.parse("2027-01-12T09:00Z"),
          title: "Pay rent",
          body: "Due today",
        },
      ],
    });
});

test("a captured deadline gets a reminder an hour before", async ({ page }) => {
  await sortText(page, "call the dentist tomorrow at 3pm");

  await tapButton(page, "Add to board");

  await expect
    .poll(() => getNotifierState(page))
    .toMatchObject({
      reminders: [
        {
          at: Date.parse("2027-01-12T14:00Z"),
          title: "Call the dentist",
          body: "Due at 15:00",
        },
      ],
    });
});

test("completing a task cancels its reminder", async ({ page }) => {
  await seedReminder(page);

  await page.getByRole("checkbox", { name: "Pay rent" }).tap();

  await expect.poll(() => getReminderCount(page)).toBe(0);
});

test("tapping a reminder opens its task, also above a sheet", async ({
  page,
}) => {
  const taskId = await seedReminder(page);
  await tapButton(page, "More");

  await tapReminder(page, taskId);

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
    "Pay rent",
  );
});

test("the switch cancels all reminders", async ({ page }) => {
  await seedReminder(page);
  await openTab(page, "Settings");
  await tapButton(page, "Reminders, On");

  await page.getByRole("switch", { name: "Remind me" }).tap();

  await expect.poll(() => getReminderCount(page)).toBe(0);
});

test("after a refusal, Settings says so and links to the system settings", async ({
  page,
}) => {
  await configureNotifier(page, { promptResult: "blocked" });
  await seedTasks(page, [DATED_TASK]);
  await openTab(page, "Settings");

  await tapButton(page, "Reminders, Not allowed");
  await tapButton(page, "Open phone settings");

  await expect(
    page.getByRole("dialog", { name: "System settings" }),
  ).toBeVisible();
});
