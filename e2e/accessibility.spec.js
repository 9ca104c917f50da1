import { loadSampleAccount, openApp, openTab, tapButton } from "./support/app";
import { findSeriousViolations } from "./support/axe";
import { expect, test } from "./support/fixtures";
import { getWeekCards } from "./support/weeks";

// The text that each route shows once it has loaded.
const TAB_TEXTS = {
  Board: "Critical & Immediate",
  Capture: "Empty your head",
  Log: "Export wins",
  Settings: "Week starts on",
};
const STACK_ROUTE_TEXTS = {
  Analytics: "Done per week",
  Backup: "Save a backup",
  Bin: "Deleted tasks wait here",
  Captures: "Waiting captures",
  Focus: "Park a note",
  Later: "Change day",
  Paywall: "Lifetime",
  Privacy: "Your tasks live on your phone",
  Reminders: "When they arrive",
  Search: "Find anything",
  SignIn: "Email me a code",
  Tags: "New tag",
  WrapUp: "Confirm and start",
};

async function expectNoViolations(page, loadedText) {
  await page.getByText(loadedText).filter({ visible: true }).first().waitFor();
  expect.soft(await findSeriousViolations(page), loadedText).toEqual([]);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadSampleAccount(page);
});

test("no tab has a serious violation", async ({ page }) => {
  for (const [name, loadedText] of Object.entries(TAB_TEXTS)) {
    await openTab(page, name);

    await expectNoViolations(page, loadedText);
  }
});

test("no route without parameters has a serious violation", async ({
  page,
}) => {
  for (const [name, loadedText] of Object.entries(STACK_ROUTE_TEXTS)) {
    await page.evaluate(
      (routes) => globalThis.quadrille.navigation.reset({ routes }),
      [{ name }],
    );

    await expectNoViolations(page, loadedText);
  }
});

test("Task Detail has no serious violation", async ({ page }) => {
  await page.getByTestId("task-card").getByRole("button").first().tap();

  await expectNoViolations(page, "Parked note");
});

test("a closed week has no serious violation", async ({ page }) => {
  await openTab(page, "Log");
  await getWeekCards(page).first().tap();

  await expectNoViolations(page, /^Closed /);
});

test("Review has no serious violation", async ({ page }) => {
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Always sort on this phone" }).tap();
  await openTab(page, "Capture");
  await page.getByLabel("Brain dump").fill("* tax filing due Fri\nscroll news");
  await tapButton(page, "Sort");

  await expectNoViolations(page, "Add to board");
});
