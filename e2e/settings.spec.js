import { API_URL, APP_URL } from "./support/addresses";
import {
  getButton,
  getTaskCard,
  loadSampleAccount,
  openApp,
  openTab,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import { FIRST_PAGE, scanPage, sortText } from "./support/capture";
import { expect, test } from "./support/fixtures";
import { queueProviderResponse } from "./support/provider";
import {
  TRIAL_BUTTON,
  chooseBackup,
  enableLimits,
  getSettingsRow,
  openSettingsRow,
  saveBackup,
  tapDeveloperControl,
} from "./support/settings";
import { getWeekCards, loadGeneratedAccount } from "./support/weeks";

const getPaywallTitle = (page) =>
  page.getByRole("heading", { name: "Quadrille Premium" });

async function scanPages(page, scanCount) {
  for (let index = 1; index <= scanCount; index += 1) {
    const task = {
      ...FIRST_PAGE.reading.tasks[0],
      title: `Pay invoice ${index}`,
    };
    await scanPage(page, {
      ...FIRST_PAGE,
      reading: { tasks: [task], wins: [], questions: [] },
    });
    await tapButton(page, "Add to board");
    await getTaskCard(page, task.title).waitFor();
  }
}

async function requestPlan(page, title) {
  await seedTasks(page, [{ title, zone: 1 }]);
  await queueProviderResponse({ steps: [{ text: "Draft it", minutes: 10 }] });
  await openTab(page, "Board");
  await getTaskCard(page, title).tap();
  await tapButton(page, "Generate plan");
}

async function generatePlans(page, planCount) {
  for (let index = 1; index <= planCount; index += 1) {
    await requestPlan(page, `Write chapter ${index}`);
    await page.getByRole("checkbox", { name: "Draft it" }).waitFor();
    await tapButton(page, "Back");
  }
}

async function readBoardAndLog(page) {
  await getTaskCard(page, "File quarterly taxes").waitFor();
  const zoneTiles = await page.getByRole("tab").allTextContents();
  const taskCards = await page.getByTestId("task-card").allTextContents();
  await openTab(page, "Log");
  await expect(getWeekCards(page)).toHaveCount(8);
  const weekCards = await getWeekCards(page).allTextContents();
  return { zoneTiles, taskCards, weekCards };
}

test.beforeEach(({ page }) => openApp(page));

test.describe("preferences", () => {
  test("the dark appearance outlasts a restart", async ({ page }) => {
    await openSettingsRow(page, "Appearance");

    await page.getByRole("radio", { name: "Dark" }).tap();
    await restartApp(page);

    await expect(page.getByRole("heading", { name: "This week" })).toHaveCSS(
      "color",
      "rgb(228, 220, 207)",
    );
  });

  test("the first day of the week sets the Board's dates", async ({ page }) => {
    await openSettingsRow(page, "Week starts on");

    await page.getByRole("radio", { name: "Sunday" }).tap();
    await openTab(page, "Board");

    await expect(page.getByText("10 – 16 January")).toBeVisible();
  });

  test("Always sort on this phone sends no capture", async ({ page }) => {
    const requestBodies = [];
    page.on("request", (request) => requestBodies.push(request.postData()));
    await openTab(page, "Settings");

    await page.getByRole("switch", { name: "Always sort on this phone" }).tap();
    await sortText(page, "buy milk");

    await expect(page.getByText("Sorted on this phone")).toBeVisible();
    expect(requestBodies.filter(Boolean)).toEqual([]);
  });
});

test("the app contacts nothing but its own server", async ({ page }) => {
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));

  await restartApp(page);
  await scanPages(page, 1);
  await openSettingsRow(page, "Premium");
  await getButton(page, TRIAL_BUTTON).waitFor();

  expect(origins).toEqual(new Set([APP_URL, API_URL]));
});

test.describe("with the premium flag off", () => {
  test("the sixth scan is sorted", async ({ page }) => {
    test.slow();
    await scanPages(page, 6);

    await expect(getTaskCard(page, "Pay invoice")).toHaveCount(6);
  });

  test("the fourth plan is generated", async ({ page }) => {
    await generatePlans(page, 4);

    await expect(getTaskCard(page, "Draft it")).toHaveCount(4);
  });
});

test.describe("with the premium flag on", () => {
  test.beforeEach(({ page }) => enableLimits(page));

  async function openFifthWeek(page) {
    await loadGeneratedAccount(page, { weekCount: 5, archivedTaskCount: 20 });
    await openTab(page, "Log");
    await expect(getWeekCards(page).nth(3)).toHaveAccessibleName(/done/);
    await getWeekCards(page).nth(4).tap();
  }

  test("a scan lowers the count that Capture shows", async ({ page }) => {
    await scanPages(page, 1);

    await openTab(page, "Capture");

    await expect(page.getByText("4 of 5 free scans left")).toBeVisible();
  });

  test("a failed scan does not count", async ({ page }) => {
    await scanPage(page, {
      ...FIRST_PAGE,
      reading: { tasks: [], wins: [], questions: [] },
    });

    await expect(page.getByRole("dialog")).toContainText(
      "Couldn’t read this page",
    );
    await expect(page.getByText("5 of 5 free scans left")).toBeAttached();
  });

  test("the sixth scan opens the Paywall", async ({ page }) => {
    test.slow();
    await scanPages(page, 5);
    await openTab(page, "Capture");

    await tapButton(page, "Scan page");

    await expect(getPaywallTitle(page)).toBeVisible();
    await expect(page.getByText("this week’s 5 free scans")).toBeVisible();
  });

  test("the fourth plan opens the Paywall", async ({ page }) => {
    await generatePlans(page, 3);

    await requestPlan(page, "Write chapter 4");

    await expect(getPaywallTitle(page)).toBeVisible();
    await expect(page.getByText("this week’s 3 free AI plans")).toBeVisible();
  });

  test("a purchase unlocks the fifth week back", async ({ page }) => {
    await openFifthWeek(page);

    await tapButton(page, TRIAL_BUTTON);
    await tapButton(page, "Done");

    await expect(getWeekCards(page).nth(4)).toHaveAccessibleName(/done/);
  });

  test("a refused purchase changes nothing", async ({ page }) => {
    await tapDeveloperControl(page, "Refuse");
    await openFifthWeek(page);

    await tapButton(page, TRIAL_BUTTON);
    await page.getByText("The payment was declined").waitFor();
    await tapButton(page, "Close");

    await expect(getWeekCards(page).nth(4)).toHaveAccessibleName(/locked/);
    await openTab(page, "Settings");
    await expect(getSettingsRow(page, "Premium")).toContainText("Free plan");
  });
});

test("back up, delete all and restore gives the same Board and Log", async ({
  page,
}) => {
  await loadSampleAccount(page);
  const expectedTexts = await readBoardAndLog(page);
  await openSettingsRow(page, "Back up and restore");
  const backupText = await saveBackup(page);
  await tapButton(page, "Back");
  await getSettingsRow(page, "Delete all data").tap();
  await page.getByRole("textbox", { name: "Type DELETE" }).fill("DELETE");
  await tapButton(page, "Delete everything");
  await page.getByText("All data deleted").waitFor();
  await restartApp(page);

  await openSettingsRow(page, "Back up and restore");
  await chooseBackup(page, backupText);
  await tapButton(page, "Restore");
  await tapButton(page, "Backup restored. Open Board");

  expect(await readBoardAndLog(page)).toEqual(expectedTexts);
});
