import {
  getButton,
  getTaskCard,
  openApp,
  openTab,
  restartApp,
  tapButton,
} from "./support/app";
import {
  FIRST_PAGE,
  LATER_PAGE,
  emitTranscript,
  endListening,
  getDraftInput,
  getReviewItem,
  installFakeSpeech,
  pickPhotos,
  scanPage,
  sortText,
  typeDraft,
} from "./support/capture";
import { expect, test } from "./support/fixtures";
import { queueProviderResponse } from "./support/provider";

const EMPTY_READING = { tasks: [], wins: [], questions: [] };

async function addFirstPage(page) {
  await scanPage(page, FIRST_PAGE);
  await tapButton(page, "Add to board");
  await getTaskCard(page, "Send invoice").waitFor();
}

function getStoredTasks(page) {
  return page.evaluate(() => [
    ...globalThis.quadrille.app.stores.board.getState().tasksById.values(),
  ]);
}

function countStoredPhotos(page) {
  return page.evaluate(
    async () => (await (await caches.open("photos")).keys()).length,
  );
}

test.beforeEach(({ page }) => openApp(page));

test("the lines under an underlined header get its project tag", async ({
  page,
}) => {
  await addFirstPage(page);

  await expect(getTaskCard(page, "Write press note")).toContainText("Launch");
  await expect(getTaskCard(page, "Record demo video")).toContainText("Launch");
});

test("a crossed-out line becomes a done win", async ({ page }) => {
  await addFirstPage(page);

  await openTab(page, "Demands");
  await tapButton(
    page.getByRole("region", { name: "Distractions & Demands" }),
    "1 done",
  );

  await expect(
    page.getByRole("checkbox", { name: "Book plumber" }),
  ).toBeChecked();
  await expect(getTaskCard(page, "Book plumber")).toContainText("Win");
});

test("a re-scan of the same page reports only duplicates and changes nothing", async ({
  page,
}) => {
  await addFirstPage(page);
  const tasks = await getStoredTasks(page);

  await scanPage(page, FIRST_PAGE);
  await expect(page.getByText("11 duplicates hidden")).toBeVisible();
  await tapButton(page, "Done");

  await expect(page.getByRole("status")).toContainText("Nothing new");
  expect(await getStoredTasks(page)).toEqual(tasks);
});

test("a grown page adds only its new lines and marks", async ({ page }) => {
  await addFirstPage(page);
  await restartApp(page, { time: "2027-01-14T09:00:00Z" });

  await scanPage(page, LATER_PAGE);
  await expect(
    page.getByRole("heading", { name: "3 tasks, 1 win, 1 update" }),
  ).toBeVisible();
  await tapButton(page, "Add to board");

  await expect.poll(() => getStoredTasks(page)).toHaveLength(14);
  expect(await getStoredTasks(page)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: "Record demo video", isDone: true }),
      expect.objectContaining({ title: "Return library books", zone: 1 }),
    ]),
  );
});

test("a denied camera is explained, and text capture still works", async ({
  page,
}) => {
  await openTab(page, "Capture");

  await tapButton(page, "Scan page");
  await expect(
    page.getByRole("button", { name: /needs camera access.*Settings/ }),
  ).toBeVisible();
  await sortText(page, "buy milk");

  await expect(getReviewItem(page, "Buy milk")).toBeVisible();
});

test("Retake replaces the stored photo", async ({ page, context }) => {
  await context.grantPermissions(["camera"]);
  await pickPhotos(page, FIRST_PAGE.path);
  const thumbnail = page.getByRole("img", { name: "Page 1" });
  const firstSource = await thumbnail.getAttribute("src");

  await tapButton(page, "Open page 1");
  await tapButton(page, "Retake");
  await tapButton(page, "The same page, days later");

  await expect(thumbnail).not.toHaveAttribute("src", firstSource);
  await expect.poll(() => countStoredPhotos(page)).toBe(1);
});

test("two pages go into one request", async ({ page }) => {
  await pickPhotos(page, [FIRST_PAGE.path, LATER_PAGE.path]);
  await getButton(page, "Open page 2").waitFor();

  const [response] = await Promise.all([
    page.waitForResponse("**/ai/sort"),
    tapButton(page, "Sort"),
  ]);

  expect(response.request().postDataJSON().mediaIds).toHaveLength(2);
});

test("the stored photo is deleted once its capture is added", async ({
  page,
}) => {
  await addFirstPage(page);

  expect(await countStoredPhotos(page)).toBe(0);
});

test("a photo taken offline is read on reconnect", async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await scanPage(page, FIRST_PAGE);
  await page
    .getByRole("dialog", { name: "Saved for when you’re online" })
    .waitFor();

  await context.setOffline(false);
  await tapButton(page, "Review");

  await expect(getReviewItem(page, "Write press note")).toBeVisible();
});

test("an unreadable page can be retried without a new photo", async ({
  page,
}) => {
  await scanPage(page, { ...FIRST_PAGE, reading: EMPTY_READING });
  await queueProviderResponse(FIRST_PAGE.reading);

  await tapButton(
    page.getByRole("dialog", { name: "Couldn’t read this page" }),
    "Retry",
  );

  await expect(getReviewItem(page, "Write press note")).toBeVisible();
});

test("dictation is appended to typed text and survives a pause and an interruption", async ({
  page,
}) => {
  await installFakeSpeech(page);
  await typeDraft(page, "buy milk");
  await tapButton(page, "Dictate");

  await emitTranscript(page, "call the", false);
  await emitTranscript(page, "Call the bank", true);
  await emitTranscript(page, " book a haircut", false);
  await endListening(page, null);

  await expect(getDraftInput(page)).toHaveValue(
    "buy milk\nCall the bank\nbook a haircut",
  );
});
