import {
  getButton,
  openApp,
  openTab,
  restartApp,
  tapButton,
} from "./support/app";
import {
  SAMPLE_CLASSIFICATION,
  SAMPLE_TEXT,
  getDraftInput,
  getReviewItem,
  sortText,
} from "./support/capture";
import { expect, test } from "./support/fixtures";
import { queueProviderResponse } from "./support/provider";

test.beforeEach(({ page }) => openApp(page));

test("Cancel during sorting puts the text back", async ({ page }) => {
  await queueProviderResponse(SAMPLE_CLASSIFICATION, {
    match: SAMPLE_TEXT,
    delaySeconds: 10,
  });
  await sortText(page, SAMPLE_TEXT);

  await tapButton(page, "Cancel");

  await expect(getDraftInput(page)).toHaveValue(SAMPLE_TEXT);
});

test("a capture interrupted by a kill is sorted at the next start", async ({
  page,
}) => {
  await page.route("**/ai/sort", () => {}, { times: 1 });
  await Promise.all([
    page.waitForRequest("**/ai/sort"),
    sortText(page, SAMPLE_TEXT),
  ]);

  await restartApp(page);
  await openTab(page, "Capture");

  await expect(getButton(page, "Your list is ready to review")).toBeVisible();
});

test("a pending capture is sorted on reconnect", async ({ page, context }) => {
  await context.setOffline(true);
  await sortText(page, SAMPLE_TEXT);
  await expect(
    page.getByRole("dialog", { name: "Saved for when you’re online" }),
  ).toContainText(SAMPLE_TEXT);

  await context.setOffline(false);
  await tapButton(page, "Review");

  await expect(getReviewItem(page, "Tax filing")).toBeVisible();
});

test("with a dead server the text can be sorted on the device", async ({
  page,
}) => {
  await page.route("**/ai/sort", (route) => route.abort("connectionrefused"));
  await sortText(page, SAMPLE_TEXT);

  await tapButton(
    page.getByRole("dialog", { name: "Can’t reach the server" }),
    "Sort on this phone",
  );

  await expect(getReviewItem(page, "Tax filing")).toBeVisible();
});

test("a failed capture can be retried", async ({ page }) => {
  await queueProviderResponse("not JSON");
  await queueProviderResponse("not JSON");
  await queueProviderResponse(SAMPLE_CLASSIFICATION);
  await sortText(page, SAMPLE_TEXT);

  await tapButton(page, "Retry");

  await expect(getReviewItem(page, "Tax filing")).toBeVisible();
});

test.describe("the list of waiting captures", () => {
  test.beforeEach(async ({ page, context }) => {
    await context.setOffline(true);
    for (const text of ["buy milk", "wash car"]) {
      await sortText(page, text);
      await tapButton(page, "Close");
    }
    await tapButton(page, "2 captures waiting");
    await page.getByRole("button", { name: "buy milk" }).tap();
  });

  test("Edit moves a capture back into the text box", async ({ page }) => {
    await tapButton(page, "Edit");

    await expect(getDraftInput(page)).toHaveValue("buy milk");
  });

  test("Discard removes only that capture", async ({ page }) => {
    await tapButton(page, "Discard");
    await tapButton(page, "Discard capture");

    await expect(
      page.getByRole("button", { name: /buy milk|wash car/ }),
    ).toHaveText([/wash car/]);
  });
});
