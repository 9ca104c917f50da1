import {
  getButton,
  getTab,
  getTaskCard,
  openApp,
  openTab,
  seedTasks,
  tapButton,
} from "./support/app";
import { getReviewItem, sortText } from "./support/capture";
import { expect, test } from "./support/fixtures";

const getNameInput = (page) => page.getByRole("textbox", { name: "Name" });

async function openTags(page) {
  await openTab(page, "Settings");
  await tapButton(page, /^Tags/);
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await seedTasks(page, [
    { title: "Pay rent", zone: 1 },
    { title: "Book the venue", tagNames: ["Launch"] },
    { title: "Record the demo", tagNames: ["Launch"] },
  ]);
});

test.describe("the Board's filter", () => {
  test.beforeEach(async ({ page }) => {
    await tapButton(page, "Filter by tag: All");
    await tapButton(page, "Launch, 0 of 2 done");
  });

  test("selects a zone that has tasks of the tag", async ({ page }) => {
    await expect(getTab(page, "Strategic")).toHaveAttribute(
      "aria-selected",
      "true",
    );
  });

  test("updates the coverage when a task is completed", async ({ page }) => {
    await page.getByRole("checkbox", { name: "Book the venue" }).tap();

    await expect(page.getByText("50% covered · 1 of 2")).toBeVisible();
  });

  test("hides other tasks until it is cleared", async ({ page }) => {
    await expect(getTab(page, "Critical, 0 of 0 done")).toBeVisible();

    await tapButton(page, "Clear filter: Launch");

    await expect(getTab(page, "Critical, 0 of 1 done")).toBeVisible();
  });
});

test.describe("the Tags screen", () => {
  test.beforeEach(({ page }) => openTags(page));

  test("a new tag's alias tags a line of the next capture", async ({
    page,
  }) => {
    await tapButton(page, "New tag");
    await getNameInput(page).fill("Parent");
    await page.getByLabel("Also written as").fill("kids, school");
    await tapButton(page, "Create tag");
    await tapButton(page, "Back");

    await sortText(page, "sign the school form");

    await expect(getReviewItem(page, "Sign the school form")).toContainText(
      "Parent",
    );
  });

  test("a tag's new name and color appear on its cards", async ({ page }) => {
    await tapButton(page, "Launch, 2 tasks");
    await getNameInput(page).fill("Spring release");
    await page.getByRole("radio", { name: "Teal" }).tap();

    await tapButton(page, "Save");
    await tapButton(page, "Back");
    await openTab(page, "Board");
    await openTab(page, "Strategic");

    const card = getTaskCard(page, "Book the venue");
    await expect(card).toContainText("Spring release");
    await expect(card.getByTestId("tag-color")).toHaveCSS(
      "background-color",
      "rgb(42, 165, 160)",
    );
  });

  test("a tag is listed under its new kind", async ({ page }) => {
    await tapButton(page, "Launch, 2 tasks");
    await page.getByRole("radio", { name: "Deliverable" }).tap();

    await tapButton(page, "Save");

    await expect(
      page.getByRole("heading", { name: "Deliverables" }),
    ).toBeVisible();
  });

  test("a name that differs from an active one only in case is refused", async ({
    page,
  }) => {
    await tapButton(page, "New tag");
    await getNameInput(page).fill("LAUNCH");

    await tapButton(page, "Create tag");

    await expect(page.getByRole("alert")).toHaveText(
      "You already have a tag called “Launch”.",
    );
  });

  test("Keep editing returns to the typed text", async ({ page }) => {
    await tapButton(page, "New tag");
    await getNameInput(page).pressSequentially("Finance");
    await tapButton(page, "Close");

    await tapButton(page, "Keep editing");

    await expect(getNameInput(page)).toHaveValue("Finance");
  });
});

test.describe("a retired tag", () => {
  test.beforeEach(async ({ page }) => {
    await openTags(page);
    await tapButton(page, "Launch, 2 tasks");
    await tapButton(page, "Retire");
    await getButton(page, "Bring back Launch").waitFor();
  });

  test("is reactivated with its tasks", async ({ page }) => {
    await tapButton(page, "Bring back Launch");

    await expect(getButton(page, "Launch, 2 tasks")).toBeVisible();
  });

  test("is reactivated under a new name if its name is taken", async ({
    page,
  }) => {
    await seedTasks(page, [{ title: "Pick a date", tagNames: ["Launch"] }]);
    await tapButton(page, "Bring back Launch");
    await getNameInput(page).fill("Launch 2026");

    await tapButton(page, "Bring back");

    await expect(getButton(page, "Launch 2026, 2 tasks")).toBeVisible();
    await expect(getButton(page, "Launch, 1 task")).toBeVisible();
  });
});
