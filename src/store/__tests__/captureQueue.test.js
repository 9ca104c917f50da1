import { createTestApp } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { ApiError } from "../../api/httpClient";
import { sortCapture } from "../captureQueue";
import { discardCapture } from "../captureStore";
import { addDraftPhoto, submitDraft, updateDraft } from "../draftActions";
import { updatePreferences } from "../preferencesStore";

const EMPTY_CLASSIFICATION = { tasks: [], wins: [], questions: [] };

let app;
let sortRequest;
let uploadRequest;

beforeEach(async () => {
  app = await createTestApp();
  app.services.network.setIsOnline(true);
  sortRequest = jest
    .spyOn(app.services.httpClient, "post")
    .mockResolvedValue({ data: EMPTY_CLASSIFICATION });
  uploadRequest = jest
    .spyOn(app.services.httpClient, "postForm")
    .mockResolvedValue({ data: { mediaId: "media" } });
});

async function sortDraft(text, { hasPhoto = false } = {}) {
  await updateDraft(app, { text });
  if (hasPhoto) await addDraftPhoto(app, "file:page.jpg");
  await sortCapture(app, (await submitDraft(app)).id);
  return app.stores.capture.getState().captures[0];
}

test.each([
  ["ai_not_configured", "review"],
  ["rate_limited", "review"],
  ["unreachable", "pending"],
  ["timeout", "failed"],
  ["ai_invalid_output", "failed"],
])(
  "after %s a text capture has the status %s and keeps its text",
  async (code, status) => {
    sortRequest.mockRejectedValue(new ApiError(code, code));

    expect(await sortDraft("buy milk")).toMatchObject({
      status,
      rawText: "buy milk",
    });
  },
);

test("text in which the provider finds no task is sorted on the device", async () => {
  const { review } = await sortDraft("buy milk");

  expect(review).toMatchObject({
    isSortedOnDevice: true,
    classification: { tasks: [{ title: "buy milk" }] },
  });
});

test("the request holds the text and the tag names, and no task", async () => {
  await seedTasks(app, [{ title: "Book venue", tagNames: ["Launch"] }]);

  await sortDraft("buy milk");

  expect(sortRequest.mock.calls[0][1]).toEqual({
    text: "buy milk",
    mediaIds: [],
    tagNames: ["Launch"],
    capturedOn: "2027-01-11",
  });
});

describe.each([false, true])(
  "with alwaysSortOnDevice and hasPhoto=%s",
  (hasPhoto) => {
    beforeEach(() => updatePreferences(app, { alwaysSortOnDevice: true }));

    test("the typed text is sorted", async () => {
      const { review } = await sortDraft("buy milk", { hasPhoto });

      expect(review.classification.tasks).toMatchObject([
        { title: "buy milk" },
      ]);
    });

    test("the typed text is not sent", async () => {
      await sortDraft("buy milk", { hasPhoto });

      expect(JSON.stringify(sortRequest.mock.calls)).not.toContain("buy milk");
    });
  },
);

test.each([
  ["timeout", "upload_failed"],
  ["internal_error", "upload_failed"],
  ["ai_not_configured", "ai_not_configured"],
])("an upload that fails with %s is reported as %s", async (code, error) => {
  uploadRequest.mockRejectedValue(new ApiError(code, code));

  expect(await sortDraft("", { hasPhoto: true })).toMatchObject({
    status: "failed",
    error,
  });
});

test("discarding a capture deletes its photo", async () => {
  const capture = await sortDraft("", { hasPhoto: true });

  await discardCapture(app, capture);

  expect(app.services.photoStorage.photosById.size).toBe(0);
});
