import {
  applyItemEdits,
  describeAddedItems,
  describeTaskChanges,
  summarizeItems,
  toTaskDraft,
} from "../review";
import { collapseWhitespace } from "../text";

function createItem(fields) {
  return {
    id: "item",
    action: "add",
    title: "Pack",
    zone: 2,
    isUrgent: false,
    steps: [],
    tickedStepIds: [],
    matchedTaskChanges: null,
    ...fields,
  };
}

describe("applyItemEdits", () => {
  test("includes an unedited item and does not defer it", () => {
    expect(applyItemEdits([createItem()], {})).toMatchObject([
      { isExcluded: false, deferredUntil: null },
    ]);
  });

  test("changes only the edited item", () => {
    const items = [createItem({ id: "a" }), createItem({ id: "b" })];

    expect(applyItemEdits(items, { b: { zone: 4 } })).toMatchObject([
      { zone: 2 },
      { zone: 4 },
    ]);
  });
});

test.each([
  [[{}, {}, { action: "addWin" }], "2 tasks, 1 win"],
  [[{ action: "addWin" }, { action: "complete" }], "2 wins"],
  [[{ action: "update" }, { action: "skip" }], "1 update"],
  [[{ isExcluded: true }], ""],
])("summarizeItems describes %j as %j", (itemFields, expected) => {
  const summary = summarizeItems(itemFields.map(createItem));

  expect(collapseWhitespace(summary)).toBe(expected);
});

test.each([
  [
    [{ zone: 3 }, { zone: 1 }, { zone: 1 }],
    "Added 2 to Critical, 1 to Demands",
  ],
  [[{}, { deferredUntil: "2027-03-01" }], "Added 1 to Strategic, 1 to Later"],
  [[{}, { zone: 1, isExcluded: true }], "Added 1 to Strategic"],
  [[{ action: "complete" }], "Saved 1 win"],
  [[{ action: "skip" }], "Nothing new. Your board is up to date."],
])("describeAddedItems describes %j as %j", (itemFields, expected) => {
  const message = describeAddedItems(itemFields.map(createItem));

  expect(collapseWhitespace(message)).toBe(expected);
});

describe("describeTaskChanges", () => {
  test.each([
    [
      { matchedTaskChanges: { zone: 1, deadline: "2027-01-15" } },
      "now urgent, new deadline",
    ],
    [
      {
        matchedTaskChanges: { deadline: "2027-01-11", recurrenceRule: "daily" },
      },
      "new repeat",
    ],
    [{ matchedTaskChanges: { note: "Gate 4" } }, "more in its note"],
    [{ steps: [{ text: "Passport" }, { text: "Charger" }] }, "2 new steps"],
    [{ tickedStepIds: ["step"] }, "1 step ticked"],
  ])("describes an update with %j as %j", (fields, expected) => {
    const item = createItem({ action: "update", ...fields });

    expect(collapseWhitespace(describeTaskChanges(item))).toBe(
      `Updates the task on your board: ${expected}`,
    );
  });

  test("does not mention a change of the source fields", () => {
    const item = createItem({
      action: "complete",
      matchedTaskChanges: { sourceFingerprint: "pack" },
    });

    expect(describeTaskChanges(item)).toBe("Ticks off the task on your board");
  });
});

describe("toTaskDraft", () => {
  test("makes a win a done task with done steps", () => {
    const item = createItem({
      action: "addWin",
      steps: [{ text: "Passport", isDone: false }],
    });

    expect(toTaskDraft(item, "capture")).toMatchObject({
      isDone: true,
      isWin: true,
      steps: [{ isDone: true }],
    });
  });

  test("keeps the ticks of an open task's steps", () => {
    const steps = [
      { text: "Passport", isDone: true },
      { text: "Charger", isDone: false },
    ];

    expect(toTaskDraft(createItem({ steps }), "capture").steps).toEqual(steps);
  });

  test("records how the line was captured", () => {
    const source = { sourceFingerprint: "pack", sourceDeadlineText: "Fri" };

    expect(
      toTaskDraft(createItem({ ...source, isUrgent: true }), "capture"),
    ).toMatchObject({
      ...source,
      sourceIsUrgent: true,
      sourceCaptureId: "capture",
    });
  });
});
