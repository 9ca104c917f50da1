import { join } from "node:path";
import laterReading from "../../dev/samples/weekly-page-later.json";
import firstReading from "../../dev/samples/weekly-page.json";
import { openTab, tapButton } from "./app";
import { queueProviderResponse } from "./provider";

const SAMPLE_DIRECTORY = join(__dirname, "../../dev/samples");

export const FIRST_PAGE = {
  path: join(SAMPLE_DIRECTORY, "weekly-page.jpg"),
  reading: firstReading,
};
export const LATER_PAGE = {
  path: join(SAMPLE_DIRECTORY, "weekly-page-later.jpg"),
  reading: laterReading,
};

export const SAMPLE_TEXT = "tax filing due Fri; scroll news";
export const SAMPLE_CLASSIFICATION = {
  tasks: [
    { id: "t1", title: "Tax filing", zone: 1, deadlineText: "Fri" },
    { id: "t2", title: "Scroll news", zone: 4 },
  ],
  wins: [],
  questions: [],
};

export function getDraftInput(page) {
  return page.getByRole("textbox", { name: "Brain dump" });
}

export function getReviewItem(page, title) {
  return page.getByTestId("review-item").filter({ hasText: title });
}

export async function typeDraft(page, text) {
  await openTab(page, "Capture");
  await getDraftInput(page).fill(text);
}

/** Without a queued provider response, the text is sorted on the device. */
export async function sortText(page, text) {
  await typeDraft(page, text);
  await tapButton(page, "Sort");
}

export async function pickPhotos(page, files) {
  await openTab(page, "Capture");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, "Photos"),
  ]);
  await fileChooser.setFiles(files);
}

/** Picks the photo at `path` and taps Sort; the provider answers with `reading`. */
export async function scanPage(page, { path, reading }, providerOptions) {
  await queueProviderResponse(reading, providerOptions);
  await pickPhotos(page, path);
  await page.getByRole("button", { name: "Open page 1" }).waitFor();
  await tapButton(page, "Sort");
}

export function installFakeSpeech(page) {
  return page.evaluate(() => {
    const { app, createFakeSpeech } = globalThis.quadrille;
    app.services.speech = createFakeSpeech();
  });
}

export function emitTranscript(page, transcript, isFinal) {
  return page.evaluate(
    (values) =>
      globalThis.quadrille.app.services.speech.emitTranscript(...values),
    [transcript, isFinal],
  );
}

export function endListening(page, failure) {
  return page.evaluate(
    (value) => globalThis.quadrille.app.services.speech.endListening(value),
    failure,
  );
}
