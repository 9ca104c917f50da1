import fc from "fast-check";
import { createTestApp } from "../../../dev/testing/createTestApp";
import { buildReview, classifyText } from "../../domain/capture";
import { applyItemEdits } from "../../domain/review";
import { getBoardTasks } from "../boardStore";
import { getCaptureContext } from "../captureContext";
import { submitDraft, updateDraft } from "../draftActions";
import { addReviewItems } from "../reviewActions";
import { deleteStep } from "../stepActions";
import { wrapUpWeek } from "../wrapUpActions";

/** Stores a capture of a page that reads as `text`, and returns it with its review items. */
async function reviewPage(app, text) {
  await updateDraft(app, { text });
  const capture = { ...(await submitDraft(app)), kind: "photo" };
  const context = await app.database.read((connection) =>
    getCaptureContext(app, connection, capture),
  );
  return {
    capture,
    items: applyItemEdits(
      buildReview(classifyText(text, context), context).items,
      {},
    ),
  };
}

async function addPage(app, text) {
  const { capture, items } = await reviewPage(app, text);
  await addReviewItems(app, capture, items);
}

test("a double tap on Add creates each task once", async () => {
  const app = await createTestApp();
  const { capture, items } = await reviewPage(app, "buy milk\nwash car");

  await Promise.all([
    addReviewItems(app, capture, items),
    addReviewItems(app, capture, items),
  ]);

  expect(getBoardTasks(app)).toHaveLength(2);
});

test("indented lines are stored as steps in order", async () => {
  const app = await createTestApp();

  await addPage(app, "Pack for the trip\n  - passport\n  - charger");

  expect(getBoardTasks(app)).toMatchObject([
    { steps: [{ text: "Passport" }, { text: "Charger" }] },
  ]);
});

test("a grown page appends its new steps and ticks the newly ticked one", async () => {
  const app = await createTestApp();
  await addPage(app, "Pack\n  passport");

  await addPage(app, "Pack\n  [x] passport\n  charger");

  expect(getBoardTasks(app)).toMatchObject([
    {
      steps: [
        { text: "Passport", isDone: true },
        { text: "Charger", isDone: false },
      ],
    },
  ]);
});

test("a re-scan does not restore an appended step that the user deleted", async () => {
  const app = await createTestApp();
  await addPage(app, "Pack");
  await addPage(app, "Pack\n  charger");
  await deleteStep(app, getBoardTasks(app)[0].steps[0].id);

  await addPage(app, "Pack\n  charger");

  expect(getBoardTasks(app)).toMatchObject([{ steps: [] }]);
});

test("a page that was added has only duplicates when it is reviewed again", async () => {
  const line = fc.tuple(
    fc.constantFrom("", "- ", "[x] ", "★ ", "\nLaunch:\n", "\nWednesday:\n"),
    fc.constantFrom(
      "call Sam",
      "ring Sam",
      "book venue",
      "send report",
      "send report draft",
      "water plants",
      "买牛奶",
    ),
    fc.constantFrom("", " tomorrow", " by the 20th", " every Friday"),
    fc.constantFrom(
      "",
      "",
      "\n  find number",
      "\n  [x] find number",
      "\n  print it",
    ),
  );
  const pageText = fc
    .array(line, { minLength: 1, maxLength: 6 })
    .map((lines) => lines.map((parts) => parts.join("")).join("\n"));

  await fc.assert(
    fc.asyncProperty(pageText, fc.boolean(), async (text, isWeekClosed) => {
      const app = await createTestApp();
      await addPage(app, text);
      if (isWeekClosed) await wrapUpWeek(app);
      app.services.setCurrentTime("2027-01-14T09:00");

      const { items } = await reviewPage(app, text);

      expect(items.filter((item) => item.action !== "skip")).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
});
