import {
  getHeading,
  getTaskCard,
  loadSampleAccount,
  openApp,
  openTab,
  seedTasks,
  tapButton,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  enablePremiumLimits,
  getWeekCards,
  loadGeneratedAccount,
  openFirstWeekLink,
  selectRange,
} from "./support/weeks";

const getChartPart = (page, name) => page.getByRole("img", { name });

test("a fresh start has an empty Log", async ({ page }) => {
  await openApp(page, { path: "/log" });

  await expect(getHeading(page, "Your weeks will live here")).toBeVisible();
});

test("Analytics describes the first week before any Wrap-Up", async ({
  page,
}) => {
  await openApp(page, { path: "/analytics" });

  await seedTasks(page, [{ title: "Pay rent", zone: 1, isDone: true }]);

  await expect(
    getHeading(page, "All of this week went to Critical work"),
  ).toBeVisible();
});

test("scrolling the Log loads older weeks", async ({ page }) => {
  await openApp(page, { path: "/log" });
  await loadGeneratedAccount(page, { weekCount: 40, archivedTaskCount: 200 });

  await expect(async () => {
    await getWeekCards(page).last().scrollIntoViewIfNeeded();
    expect(await getWeekCards(page).last().textContent()).toMatch(
      "6 – 12 April",
    );
  }).toPass();
});

test.describe("with the sample account", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: "/log" });
    await loadSampleAccount(page);
  });

  test("a closed week's task shows its note and steps, with nothing to edit", async ({
    page,
  }) => {
    await getWeekCards(page).first().tap();
    await openTab(page, "Strategic");
    await expect(page.getByRole("checkbox")).toHaveCount(0);

    await getTaskCard(page, "Draft the launch announcement").tap();

    await expect(page.getByText("Lead with the customer story")).toBeVisible();
    await expect(page.getByText("Write the first draft")).toBeVisible();
    await expect(
      page.getByRole("checkbox").or(page.getByRole("textbox")),
    ).toHaveCount(0);
  });

  test("deleting all data empties a Log that is already open", async ({
    page,
  }) => {
    await expect(getWeekCards(page)).toHaveCount(8);

    await openTab(page, "Settings");
    await tapButton(page, "Delete all data");
    await page.getByRole("textbox").fill("DELETE");
    await tapButton(page, "Delete everything");
    await openTab(page, "Log");

    await expect(getHeading(page, "Your weeks will live here")).toBeVisible();
  });

  test("Export wins shares this week", async ({ page }) => {
    await tapButton(page, "Export wins");

    await tapButton(page, "This week, 6 wins");

    await expect(page.getByTestId("shared-text")).toContainText(
      "✓ Renew the domain",
    );
  });

  test("a closed week exports its own wins", async ({ page }) => {
    await getWeekCards(page).filter({ hasText: "16 – 22 November" }).tap();

    await tapButton(page, "Export wins");

    await expect(page.getByTestId("shared-text")).toContainText(
      "✓ Finish the pitch deck (Finance)",
    );
  });

  test("the range selector changes the Analytics sentence", async ({
    page,
  }) => {
    await tapButton(page, "Analytics");
    await expect(getHeading(page, "of these 8 weeks")).toBeVisible();

    await selectRange(page, "1 week");

    await expect(
      getHeading(page, "Half of this week went to Demands"),
    ).toBeVisible();
  });

  test("each chart has its values in an accessibility label", async ({
    page,
  }) => {
    await tapButton(page, "Analytics");

    await expect(
      getChartPart(
        page,
        "4 – 10 January, 14 done, 4 Critical, 7 Strategic, 2 Demands, 1 Drains",
      ),
    ).toBeVisible();
    await expect(
      getChartPart(page, "Critical 42%, Strategic 46%, Demands 10%, Drains 2%"),
    ).toBeVisible();
    await expect(getChartPart(page, "Launch, 20 done")).toBeVisible();
  });
});

test.describe("on the free plan", () => {
  test.beforeEach(async ({ page }) => {
    await enablePremiumLimits(page);
    await openApp(page, { path: "/log" });
    await loadSampleAccount(page);
  });

  test("the Log locks all but the last four closed weeks", async ({ page }) => {
    await expect(page.getByRole("button", { name: /, locked$/ })).toHaveText([
      /^7 – 13 December/,
      /^30 November/,
      /^23 – 29 November/,
      /^16 – 22 November/,
    ]);
  });

  test("a link to a locked week shows none of its tasks", async ({ page }) => {
    await openFirstWeekLink(page);

    await expect(getHeading(page, "This week is locked")).toBeVisible();
    await expect(page.getByText("Finish the pitch deck")).toBeHidden();
  });

  test("Analytics covers only the open week and the unlocked ones", async ({
    page,
  }) => {
    await tapButton(page, "Analytics");

    await selectRange(page, "All");

    await expect(getHeading(page, "of these 5 weeks")).toBeVisible();
  });
});
