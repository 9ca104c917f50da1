import {
  DEFAULT_TIME,
  getTaskCard,
  longPress,
  openApp,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { swipeRow } from "./support/swipeRow";

const DELETED_AT = Date.parse(DEFAULT_TIME);

const getBinCards = (page) => page.getByTestId("bin-card");
const getEmptyHeading = (page) =>
  page.getByRole("heading", { name: "The Bin is empty" });

async function openBin(page) {
  await tapButton(page, "More");
  await page.getByRole("button", { name: /^Bin/ }).tap();
}

test("a deleted task is restored with its steps and tags", async ({ page }) => {
  await openApp(page);
  await seedTasks(page, [
    {
      title: "Print the flyers",
      zone: 1,
      steps: ["Export the PDF"],
      tagNames: ["Launch"],
    },
  ]);
  await longPress(getTaskCard(page, "Print the flyers"));
  await tapButton(page, "Delete");
  await openBin(page);

  await tapButton(page, "Restore Print the flyers");
  await tapButton(page, "Back");

  await expect(getTaskCard(page, "Print the flyers")).toHaveText(
    /Next: Export the PDF.*Launch/,
  );
});

test.describe("with two tasks in the Bin", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: "/bin" });
    await seedTasks(page, [
      {
        title: "Print the flyers",
        note: "Use matte paper",
        deletedAt: DELETED_AT,
      },
      { title: "Order badges", deletedAt: DELETED_AT - 1 },
    ]);
  });

  test("the remaining days count down", async ({ page }) => {
    await restartApp(page, { time: "2027-01-17T10:00:00Z" });

    await openBin(page);

    await expect(getBinCards(page)).toHaveText([/1 day left/, /1 day left/]);
  });

  test("tapping a task shows its note", async ({ page }) => {
    await getBinCards(page).getByText("Print the flyers").tap();

    await expect(page.getByText("Use matte paper")).toBeVisible();
  });

  test("a swipe and a confirmation delete one task permanently", async ({
    page,
  }) => {
    await swipeRow(getBinCards(page).first());
    await page.getByLabel("Delete now", { exact: true }).first().tap();

    await tapButton(page, "Delete for good");

    await expect(getBinCards(page)).toHaveText([/Order badges/]);
  });

  test("cancelling Delete now keeps the task", async ({ page }) => {
    await tapButton(page, "Delete now: Print the flyers");

    await tapButton(page, "Cancel");

    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getBinCards(page)).toHaveCount(2);
  });

  test("Empty the Bin deletes every task", async ({ page }) => {
    await tapButton(page, "Empty the Bin");

    await tapButton(page, "Delete for good");

    await expect(getEmptyHeading(page)).toBeVisible();
  });

  test("expired tasks are purged without a restart", async ({ page }) => {
    await page.clock.setSystemTime("2027-01-19T09:00:00Z");

    await page.evaluate(() =>
      document.dispatchEvent(new Event("visibilitychange")),
    );

    await expect(getEmptyHeading(page)).toBeVisible();
  });
});
