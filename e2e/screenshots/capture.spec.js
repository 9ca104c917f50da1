import {
  getButton,
  openApp,
  openTab,
  seedTasks,
  tapButton,
} from "../support/app";
import {
  FIRST_PAGE,
  LATER_PAGE,
  emitTranscript,
  endListening,
  getReviewItem,
  installFakeSpeech,
  pickPhotos,
  scanPage,
  sortText,
  typeDraft,
} from "../support/capture";
import { saveScreenshots, test } from "./support";

const TEXT = `Launch:
* fix the checkout bug tomorrow
record demo video by the 21st
[x] book the venue

buy milk
ring Sam re: invoice, and I really need to stop scrolling the news`;

const SYLLABUS = `Biology 101:
lab report due Jan 20
midterm exam Mar 3
final paper due April 28
read lecture notes every Friday`;

function failRequests(page, path, status, error) {
  return page.route(`**${path}`, (route) =>
    route.fulfill({ status, json: { error, message: error } }),
  );
}

test.beforeEach(({ page }) => openApp(page));

test("Capture and Review @main", async ({ page }) => {
  await seedTasks(page, [{ title: "Call Sam" }, { title: "Buy milk" }]);
  await openTab(page, "Capture");
  await saveScreenshots(page, "capture-empty");
  await typeDraft(page, TEXT);
  await saveScreenshots(page, "capture");
  await tapButton(page, "Sort");
  await getButton(page, "Add to board").waitFor();
  await saveScreenshots(page, "review");
  await getReviewItem(page, "Record demo video").getByRole("button").tap();
  await saveScreenshots(page, "review-edit");
  await tapButton(page, "Done");
  await page.getByRole("radio", { name: "Yes, same task" }).tap();
  await page.getByRole("button", { name: "duplicates hidden" }).tap();
  await page
    .getByRole("button", { name: "Add anyway" })
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshots(page, "review-duplicates");
  await tapButton(page, "Add to board");
  await page.getByRole("status").waitFor();
  await saveScreenshots(page, "review-added");
});

test("text capture states", async ({ page, context }) => {
  await sortText(page, "Buy milk and bread; ".repeat(1100));
  await saveScreenshots(page, "capture-over-limit");
  await typeDraft(page, "buy milk\nwash the car");
  await tapButton(page, "Add unsorted");
  await saveScreenshots(page, "capture-unsorted");
  await sortText(page, SYLLABUS);
  await page.getByRole("switch").tap();
  await saveScreenshots(page, "review-later");
  await tapButton(page, "Close");
  await page.route("**/ai/sort", () => {});
  await sortText(page, TEXT);
  await saveScreenshots(page, "capture-sorting");
  await tapButton(page, "Cancel");
  await failRequests(page, "/ai/sort", 504, "ai_timeout");
  await tapButton(page, "Sort");
  await saveScreenshots(page, "capture-timeout");
  await tapButton(page, "Close");
  await context.setOffline(true);
  await sortText(page, "call the dentist");
  await saveScreenshots(page, "capture-offline");
  await tapButton(page, "Close");
  await saveScreenshots(page, "capture-waiting");
  await page.getByRole("button", { name: "3 captures waiting" }).tap();
  await saveScreenshots(page, "capture-list");
  await page.getByRole("button", { name: "call the dentist" }).tap();
  await tapButton(page, "Discard");
  await saveScreenshots(page, "capture-discard");
});

test("dictation states", async ({ page }) => {
  await installFakeSpeech(page);
  await typeDraft(page, "buy milk");
  await tapButton(page, "Dictate");
  await emitTranscript(
    page,
    "I need to call the bank and then email Priya",
    false,
  );
  await saveScreenshots(page, "dictation");
  await endListening(page, "unavailable");
  await saveScreenshots(page, "dictation-unavailable");
  await tapButton(page, "Dictate");
  await endListening(page, "denied");
  await saveScreenshots(page, "dictation-denied");
});

test("scanning and re-scanning", async ({ page }) => {
  await scanPage(page, FIRST_PAGE, { delaySeconds: 8 });
  await page.getByText("Reading your page").waitFor();
  await saveScreenshots(page, "scan-reading");
  await getButton(page, "Add to board").waitFor();
  await saveScreenshots(page, "scan-review");
  await tapButton(page, "Compare with the photo");
  await saveScreenshots(page, "scan-compare");
  await tapButton(page, "Close");
  await tapButton(page, "Add to board");
  await scanPage(page, FIRST_PAGE);
  await getButton(page, "Done").waitFor();
  await saveScreenshots(page, "scan-repeated");
  await tapButton(page, "Done");
  await scanPage(page, LATER_PAGE);
  await getReviewItem(page, "Record demo video").scrollIntoViewIfNeeded();
  await saveScreenshots(page, "scan-grown");
});

test("scan states", async ({ page }) => {
  await openTab(page, "Capture");
  await tapButton(page, "Scan page");
  await saveScreenshots(page, "scan-denied");
  await pickPhotos(page, [FIRST_PAGE.path, LATER_PAGE.path]);
  await getButton(page, "Open page 2").waitFor();
  await saveScreenshots(page, "scan-pages");
  await tapButton(page, "Open page 2");
  await saveScreenshots(page, "scan-preview");
  await tapButton(page, "Remove");
  await failRequests(page, "/ai/sort", 422, "unreadable");
  await tapButton(page, "Sort");
  await getButton(page, "Retry").waitFor();
  await saveScreenshots(page, "scan-unreadable");
  await failRequests(page, "/media", 500, "internal_error");
  await tapButton(page, "Retry");
  await saveScreenshots(page, "scan-upload-failed");
  await failRequests(page, "/media", 503, "ai_not_configured");
  await tapButton(page, "Retry");
  await saveScreenshots(page, "scan-no-provider");
});
