import {
  getButton,
  getHeading,
  getTab,
  getTaskCard,
  loadSampleAccount,
  openApp,
  openTab,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { confirmWrapUp, getWeekCards, wrapUpWeek } from "./support/weeks";

const findButton = (page, name) => page.getByRole("button", { name });

test("Wrap-Up states 3, 2 and 1, then logs the week and flags one task", async ({
  page,
}) => {
  await openApp(page, { time: "2027-01-01T09:00:00Z" });
  await seedTasks(page, [{ title: "Write the pricing page" }]);
  await wrapUpWeek(page);
  await restartApp(page, { time: "2027-01-08T09:00:00Z" });
  await wrapUpWeek(page);
  await restartApp(page, { time: "2027-01-15T09:00:00Z" });
  await seedTasks(page, [
    { title: "Record the demo" },
    ...["Pay rent", "Book the venue", "Call Sam"].map((title) => ({
      title,
      isDone: true,
    })),
  ]);

  await tapButton(page, "Wrap up");

  await expect(findButton(page, /^3 Done/)).toBeVisible();
  await expect(findButton(page, /^2 Open/)).toBeVisible();
  await expect(findButton(page, /^1 Flagged/)).toContainText(
    "Write the pricing page",
  );

  await confirmWrapUp(page);
  await tapButton(page, "Go to my board");

  await expect(page.getByTestId("task-card")).toHaveCount(2);
  await expect(getTaskCard(page, "Rolled over")).toHaveText([
    /Write the pricing page.*Rolled over 3×/,
  ]);
  await openTab(page, "Log");
  await expect(findButton(page, "11 – 17 January, 3 done")).toBeVisible();
});

test("a retired tag keeps its chip and color in a closed week", async ({
  page,
}) => {
  await openApp(page);
  await seedTasks(page, [
    { title: "Ship the beta", isDone: true, tagNames: ["Launch"] },
  ]);
  await wrapUpWeek(page);

  await openTab(page, "Settings");
  await findButton(page, /^Tags/).tap();
  await findButton(page, /^Launch/).tap();
  await findButton(page, /^Retire/).tap();
  await expect(getHeading(page, "Retired")).toBeVisible();
  await tapButton(page, "Back");
  await openTab(page, "Log");
  await getWeekCards(page).tap();

  const card = getTaskCard(page, "Ship the beta");
  await expect(card).toContainText("Launch");
  await expect(card.getByTestId("tag-color")).toHaveCSS(
    "background-color",
    "rgb(55, 138, 221)",
  );
});

test.describe("with a done task and an open one", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await seedTasks(page, [
      { title: "Pay rent", isDone: true },
      { title: "Record the demo" },
    ]);
  });

  test("a count expands to its tasks", async ({ page }) => {
    await tapButton(page, "Wrap up");

    await findButton(page, /^1 Done/).tap();

    await expect(page.getByRole("group")).toHaveText([/Pay rent/]);
  });

  test("Cancel leaves the week open", async ({ page }) => {
    await tapButton(page, "Wrap up");

    await tapButton(page, "Cancel");

    await expect(getHeading(page, "This week")).toBeVisible();
    await expect(getTab(page, "Strategic, 1 of 2 done")).toBeVisible();
  });

  test("a double tap on Confirm closes one week", async ({ page }) => {
    await tapButton(page, "Wrap up");

    await findButton(page, "Confirm and start").dblclick();

    await expect(page.getByText("That’s a wrap")).toBeVisible();
    await restartApp(page);
    await openTab(page, "Log");
    await expect(page.getByText("1 week · 1 done")).toBeVisible();
  });

  test("the celebration shares the week's wins", async ({ page }) => {
    await tapButton(page, "Wrap up");
    await confirmWrapUp(page);

    await tapButton(page, "Share my wins");

    await expect(page.getByTestId("shared-text")).toContainText("✓ Pay rent");
  });

  test("a second Wrap-Up says that the week has not begun, and is allowed", async ({
    page,
  }) => {
    await wrapUpWeek(page);

    await tapButton(page, "Wrap up");

    await expect(page.getByRole("alert")).toContainText(
      "This week hasn’t begun",
    );
    await confirmWrapUp(page);
    await expect(getHeading(page, "A fresh start")).toBeVisible();
  });

  test("the Board invites a Wrap-Up only after the week's last day", async ({
    page,
  }) => {
    await restartApp(page, { time: "2027-01-17T22:00:00Z" });
    await expect(getButton(page, "Wrap up")).toBeVisible();
    await expect(findButton(page, "A new week is here")).toBeHidden();

    await restartApp(page, { time: "2027-01-18T07:00:00Z" });

    await expect(findButton(page, "A new week is here")).toBeVisible();
    await expect(getTab(page, "Strategic, 1 of 2 done")).toBeVisible();
  });

  test("after three weeks one Wrap-Up opens the current week", async ({
    page,
  }) => {
    await restartApp(page, { time: "2027-02-09T09:00:00Z" });

    await findButton(page, "It’s been a while").tap();
    await confirmWrapUp(page);
    await tapButton(page, "Go to my board");

    await expect(page.getByText("8 – 14 February")).toBeVisible();
    await expect(getTaskCard(page, "Record the demo")).not.toContainText(
      "Rolled over",
    );
  });
});

test("a week that closes while Wrap-Up is open cannot be confirmed", async ({
  page,
}) => {
  await openApp(page, { path: "/wrap-up" });
  await expect(findButton(page, "Confirm and start")).toBeVisible();

  // Stores closed weeks, as a pull does.
  await loadSampleAccount(page);

  await expect(getHeading(page, "Already wrapped up")).toBeVisible();
  await expect(findButton(page, "Confirm and start")).toBeHidden();
});
