import { createEmail } from "../dev/testing/apiServer";
import {
  getTaskCard,
  openApp,
  openTab,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import { test as baseTest, expect } from "./support/fixtures";
import { confirmDeleteAll, getSyncSwitch, signIn } from "./support/signIn";

const test = baseTest.extend({
  /** A second device, signed in to the same account as `page`. */
  otherPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const otherPage = await context.newPage();
    await openApp(otherPage);
    await signIn(otherPage, email);
    await runTest(otherPage);
    await context.close();
  },
});

let email;

test.beforeEach(async ({ page }) => {
  email = createEmail();
  await openApp(page);
  await seedTasks(page, [{ title: "File taxes", zone: 1 }]);
  await signIn(page, email);
});

async function openTaskDetail(page) {
  await openTab(page, "Board");
  await getTaskCard(page, "File taxes").tap();
}

test("acceptance 12: a task added on one device appears on the other", async ({
  page,
  otherPage,
}) => {
  await openTab(otherPage, "Board");
  await openTab(otherPage, "Strategic");

  await openTab(page, "Capture");
  await page.getByRole("textbox", { name: "Brain dump" }).fill("buy milk");
  await tapButton(page, "Add unsorted");

  await expect(getTaskCard(otherPage, "Buy milk")).toBeVisible();
});

test("a pulled change does not overwrite the note being typed", async ({
  page,
  otherPage,
}) => {
  const getNote = (device) =>
    device.getByRole("textbox", { name: "Parked note" });
  await openTaskDetail(page);
  await openTaskDetail(otherPage);
  await getNote(page).fill("Still typing");
  await expect(getNote(otherPage)).toHaveValue("Still typing");

  await getNote(otherPage).fill("From the other device");
  await page.waitForFunction(() =>
    [
      ...globalThis.quadrille.app.stores.board.getState().tasksById.values(),
    ].some((task) => task.note === "From the other device"),
  );

  await expect(getNote(page)).toHaveValue("Still typing");
});

test("changes wait while offline and sync on reconnect", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await seedTasks(page, [{ title: "Call Sam" }, { title: "Book the venue" }]);
  await expect(getSyncSwitch(page)).toContainText("Offline, 2 changes waiting");

  await context.setOffline(false);

  await expect(getSyncSwitch(page)).toContainText("Up to date");
});

test("sync stays on after a restart", async ({ page }) => {
  await restartApp(page);
  await openTab(page, "Settings");

  await expect(getSyncSwitch(page)).toContainText(`Up to date · ${email}`);
});

test("deleting cloud data signs the other device out and keeps its tasks", async ({
  page,
  otherPage,
}) => {
  await tapButton(page, "Delete cloud data");
  await tapButton(page, "Delete from the cloud");

  await expect(getSyncSwitch(otherPage)).toContainText("Signed out");
  await openTab(otherPage, "Board");
  await expect(getTaskCard(otherPage, "File taxes")).toBeVisible();
});

test.describe("Delete all data", () => {
  test.beforeEach(({ page }) => tapButton(page, "Delete all data"));

  test("leaves nothing on the phone or in the cloud", async ({ page }) => {
    await confirmDeleteAll(page);
    await expect(page.getByText("All data deleted")).toBeVisible();
    await restartApp(page);

    await signIn(page, email);
    await openTab(page, "Board");

    await expect(page.getByText("A clean page")).toBeVisible();
  });

  test("needs the word DELETE", async ({ page }) => {
    await confirmDeleteAll(page, "yes");

    await expect(page.getByText("Type DELETE to go ahead.")).toBeVisible();
  });

  test("says so when the cloud cannot be reached", async ({
    page,
    context,
  }) => {
    await context.setOffline(true);

    await confirmDeleteAll(page);

    await expect(page.getByRole("dialog")).toContainText(
      "Couldn’t reach the cloud",
    );
  });
});
