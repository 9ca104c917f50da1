import { MAX_NOTE_LENGTH, MAX_STEPS_PER_TASK } from "../../limits";
import { getOccurrenceSourceFingerprint } from "../duplicates/sourceFingerprint";
import {
  getItems,
  reviewClassification,
  reviewText,
  reviewWithAnswer,
} from "./support";

/** Returns the task that capturing `text` stores, with the user's later `edits`. */
function captureTask(text, edits) {
  const [{ title, steps, note, sourceFingerprint }] = getItems(text);
  return {
    title,
    steps: steps.map((step) => ({ id: step.text, ...step })),
    note,
    sourceFingerprint,
    ...edits,
  };
}

describe.each(["text", "photo"])(
  "a %s line that matches an open task",
  (kind) => {
    test("appends only its new steps", () => {
      const tasks = [captureTask("pack\n  passport")];

      expect(
        getItems("pack\n  passport\n  charger", { kind, tasks }),
      ).toMatchObject([
        { action: "update", steps: [{ text: "Charger", isDone: false }] },
      ]);
    });

    test("appends its new note to the user's", () => {
      const tasks = [captureTask("Email Sam", { note: "Draft is saved" })];

      expect(getItems("Email Sam. He is away.", { kind, tasks })).toMatchObject(
        [
          {
            action: "update",
            matchedTaskChanges: { note: "Draft is saved\nHe is away." },
          },
        ],
      );
    });

    test("ticks a step that is newly ticked", () => {
      const tasks = [captureTask("pack\n  passport")];

      expect(getItems("pack\n  [x] passport", { kind, tasks })).toMatchObject([
        { action: "update", steps: [], tickedStepIds: ["Passport"] },
      ]);
    });

    test("keeps its new steps when it completes the task", () => {
      const tasks = [captureTask("pack")];

      expect(
        getItems("[x] pack\n  [x] charger", { kind, tasks }),
      ).toMatchObject([
        { action: "complete", steps: [{ text: "Charger", isDone: true }] },
      ]);
    });

    test.each([
      ["deleted step", "pack\n  passport", { steps: [] }],
      [
        "reworded step",
        "pack\n  passport",
        { steps: [{ text: "Find my ID" }] },
      ],
      [
        "unticked step",
        "pack\n  [x] passport",
        { steps: [{ text: "Passport", isDone: false }] },
      ],
      ["deleted note", "Email Sam. He is away.", { note: null }],
      ["rewritten note", "Email Sam. He is away.", { note: "He is back" }],
    ])("respects the user's %s", (description, text, edits) => {
      const tasks = [captureTask(text, edits)];

      expect(getItems(text, { kind, tasks })).toMatchObject([
        { action: "skip", matchedTaskChanges: null },
      ]);
    });
  },
);

test("a step that the user already typed in the task is not appended", () => {
  const tasks = [captureTask("pack", { steps: [{ text: "The passport" }] })];

  expect(getItems("pack\n  passport", { tasks })).toMatchObject([
    { action: "skip" },
  ]);
});

test("a step that a provider now reads as a note is not new", () => {
  const tasks = [captureTask("pack\n  passport")];

  const { items } = reviewClassification(
    { tasks: [{ title: "pack", note: "passport" }] },
    { kind: "photo", tasks },
  );

  expect(items).toMatchObject([{ action: "skip" }]);
});

test("the header of a retired tag is not new note text", () => {
  const context = {
    tasks: [captureTask("Trip:\npack")],
    tags: [{ name: "Trip", retiredAt: 1 }],
  };

  expect(getItems("Trip:\npack", context)).toMatchObject([{ action: "skip" }]);
});

test("a confirmed rewording stores both its wording and its steps", () => {
  const text = "ring Sam\n  find number";
  const task = captureTask("call Sam");
  const [{ matchedTaskChanges }] = reviewWithAnswer(text, 0, {
    tasks: [task],
  }).items;

  const review = reviewText(text, {
    tasks: [{ ...task, ...matchedTaskChanges }],
  });

  expect(review).toMatchObject({ items: [{ action: "skip" }], questions: [] });
});

test("a deleted step does not return on the next occurrence of a repeating task", () => {
  const text = "clean up every Friday\n  mop";
  const occurrence = {
    title: "Clean up",
    recurrenceRule: "weekly:5",
    sourceFingerprint: getOccurrenceSourceFingerprint(captureTask(text)),
  };

  expect(getItems(text, { kind: "photo", tasks: [occurrence] })).toMatchObject([
    { action: "skip" },
  ]);
});

test("a scanned line with a new step asks if its task is finished", () => {
  const tasks = [captureTask("pack", { isDone: true })];

  const { questions } = reviewText("pack\n  charger", { kind: "photo", tasks });

  expect(questions).toMatchObject([{ type: "duplicate" }]);
});

test("new steps past the task's limit go to its note", () => {
  const steps = Array(MAX_STEPS_PER_TASK - 1).fill({ text: "Fold" });
  const tasks = [captureTask("pack", { steps })];

  expect(getItems("pack\n  passport\n  [x] charger", { tasks })).toMatchObject([
    {
      steps: [{ text: "Passport" }],
      matchedTaskChanges: { note: "[x] charger" },
    },
  ]);
});

test("new note text past the task's limit goes to a second task", () => {
  const tasks = [
    captureTask("Email Sam", { note: "a".repeat(MAX_NOTE_LENGTH) }),
  ];

  expect(getItems("Email Sam. He is away.", { tasks })).toMatchObject([
    { action: "update", note: null },
    { action: "add", title: "Email Sam (part 2)", note: "He is away." },
  ]);
});
