import {
  getTab,
  getTaskCard,
  openApp,
  openTab,
  restartApp,
  seedTasks,
  tapButton,
} from "./support/app";
import {
  SAMPLE_CLASSIFICATION,
  SAMPLE_TEXT,
  getDraftInput,
  getReviewItem,
  sortText,
  typeDraft,
} from "./support/capture";
import { expect, test } from "./support/fixtures";
import { queueProviderResponse } from "./support/provider";

test.beforeEach(({ page }) => openApp(page));

test("offline, Add unsorted puts one unsorted task in Strategic without a sign-in", async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await typeDraft(page, "buy milk");
  await tapButton(page, "Add unsorted");

  await expect(getTab(page, "Strategic, 0 of 1 done")).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await expect(getTaskCard(page, "Buy milk")).toContainText("Unsorted");
  await expect(getTaskCard(page, "Buy milk")).toBeInViewport();
  await expect(page.getByText("Sign in")).toBeHidden();
});

for (const sorter of ["device", "provider"]) {
  test(`the ${sorter} puts tax filing in Critical on Friday and scrolling in Drains`, async ({
    page,
  }) => {
    if (sorter === "provider")
      await queueProviderResponse(SAMPLE_CLASSIFICATION, {
        match: SAMPLE_TEXT,
      });

    await sortText(page, SAMPLE_TEXT);

    await expect(getReviewItem(page, "Tax filing")).toContainText(
      /Critical.*Fri 15 Jan/,
    );
    await expect(getReviewItem(page, "Scroll news")).toContainText("Drains");
    await expect(page.getByText("Sorted on this phone")).toBeVisible({
      visible: sorter === "device",
    });
  });
}

test("added tasks survive a restart", async ({ page }) => {
  await sortText(page, SAMPLE_TEXT);
  await tapButton(page, "Add to board");
  await expect(page.getByRole("status")).toHaveText(
    "Added 1 to Critical, 1 to Drains",
  );

  await restartApp(page);

  await expect(getTaskCard(page, "Tax filing")).toBeVisible();
});

test("edits in Review reach the Board", async ({ page }) => {
  await sortText(page, SAMPLE_TEXT);

  await page.getByRole("checkbox", { name: "Include Tax filing" }).tap();
  await getReviewItem(page, "Scroll news").getByRole("button").tap();
  await page
    .getByRole("textbox", { name: "Title" })
    .fill("Read the trade news");
  await page.getByRole("radio", { name: "Strategic" }).tap();
  await tapButton(page, "Deadline, None");
  await tapButton(page, "Tomorrow");
  await tapButton(page, "Tags, None");
  await page
    .getByRole("textbox", { name: "Find or create a tag" })
    .fill("Research");
  await tapButton(page.getByRole("dialog", { name: "Tags" }), "Done");
  await tapButton(page.getByRole("dialog", { name: "Edit task" }), "Done");
  await tapButton(page, "Add to board");

  await expect(page.getByTestId("task-card")).toHaveText([
    /Read the trade news.*Tomorrow.*Research/,
  ]);
  await expect(getTab(page, "Strategic, 0 of 1 done, 1 new")).toBeVisible();
});

test("a question answered with Yes is not asked again", async ({ page }) => {
  await seedTasks(page, [{ title: "Call Sam" }]);
  await sortText(page, "ring Sam re: invoice");
  await page.getByRole("radio", { name: "Yes, same task" }).tap();
  await tapButton(page, "Done");

  await sortText(page, "ring Sam re: invoice");

  await expect(page.getByText("You already have all of this")).toBeVisible();
});

test("a hidden duplicate can be added anyway", async ({ page }) => {
  await seedTasks(page, [{ title: "Learn Spanish" }]);
  await sortText(page, "learn spanish!");

  await page.getByRole("button", { name: "1 duplicate hidden" }).tap();
  await page.getByRole("button", { name: "Add anyway" }).tap();
  await tapButton(page, "Add to board");

  await expect(getTaskCard(page, "Learn Spanish")).toHaveCount(2);
});

test("a new step under a known task is appended to it", async ({ page }) => {
  await seedTasks(page, [{ title: "Pack", zone: 1 }]);
  await sortText(page, "pack\n  find passport");
  await expect(getReviewItem(page, "Pack")).toContainText("1 new step");

  await tapButton(page, "Add to board");

  await expect(getTaskCard(page, "Pack")).toContainText("Next: Find passport");
});

test("an update can be added as a separate task", async ({ page }) => {
  await seedTasks(page, [{ title: "Midterm exam", zone: 1 }]);
  await sortText(page, "midterm exam Friday");

  await getReviewItem(page, "Midterm exam").getByRole("button").tap();
  await tapButton(page, "No, add it separately");
  await tapButton(page, "Add to board");

  await expect(getTaskCard(page, "Midterm exam")).toHaveCount(2);
});

test("unsorted tasks are sorted in one tap", async ({ page }) => {
  await typeDraft(page, SAMPLE_TEXT);
  await tapButton(page, "Add unsorted");

  await tapButton(page, "2 unsorted tasks Sort now");

  await expect(getTab(page, "Critical, 0 of 1 done")).toBeVisible();
  await expect(getTab(page, "Drains, 0 of 1 done")).toBeVisible();
});

test("the draft survives a restart", async ({ page }) => {
  await typeDraft(page, SAMPLE_TEXT);

  await restartApp(page);
  await openTab(page, "Capture");

  await expect(getDraftInput(page)).toHaveValue(SAMPLE_TEXT);
});

for (const [name, text, message] of [
  ["blank", "  \n", "Type, say or scan something first."],
  ["unparseable", "- \n---\n...", "Couldn’t find a task"],
  ["too long", "word ".repeat(4001), "A capture can hold 20,000 characters."],
  ["over 500 items", "buy milk; ".repeat(501), "A capture can hold 500 tasks."],
]) {
  test(`text that is ${name} gets a message and stays`, async ({ page }) => {
    await sortText(page, text);

    await expect(page.getByRole("alert")).toContainText(message);
    await expect(getDraftInput(page)).toHaveValue(text);
  });
}
