import { MAX_STEPS_PER_TASK } from "../../limits";
import { buildRevisionDiff, isRowModified } from "../revision";

const createStep = (text, order, isDone = false) => ({
  id: text,
  text,
  order,
  isDone,
  minutes: 10,
});

const OUTLINE = createStep("Outline", 0, true);
const DRAFT = createStep("Draft", 1);
const SEND = createStep("Send", 2);
const STEPS = [OUTLINE, DRAFT, SEND];
const REVIEW = { id: null, text: "Review", minutes: 5 };

function describeDiff(
  proposedSteps,
  { sentSteps = STEPS, steps = sentSteps } = {},
) {
  return buildRevisionDiff(steps, { sentSteps, proposedSteps }).map(
    ({ status, text }) => `${status} ${text}`,
  );
}

test("lists done, removed, new and kept steps in plan order", () => {
  expect(describeDiff([REVIEW, SEND])).toEqual([
    "done Outline",
    "removed Draft",
    "new Review",
    "kept Send",
  ]);
});

test("marks a reworded step as changed", () => {
  expect(describeDiff([{ ...DRAFT, text: "Redraft" }])).toContain(
    "changed Redraft",
  );
});

test("matches a kept step by its text when the id is missing", () => {
  expect(describeDiff([{ text: "Draft" }])).toContain("kept Draft");
});

test("ignores a repetition of a done step", () => {
  expect(describeDiff([{ text: "outline" }, DRAFT, SEND])).toHaveLength(3);
});

test("a done step keeps its position between open steps", () => {
  const sentSteps = [DRAFT, createStep("Call", 4, true), createStep("Send", 9)];

  expect(describeDiff([REVIEW, DRAFT, SEND], { sentSteps })).toEqual([
    "new Review",
    "done Call",
    "kept Draft",
    "kept Send",
  ]);
});

test("an identical proposal modifies no row", () => {
  const revision = { sentSteps: STEPS, proposedSteps: [DRAFT, SEND] };

  expect(buildRevisionDiff(STEPS, revision).filter(isRowModified)).toEqual([]);
});

test("drops the new steps that exceed the limit", () => {
  const newSteps = Array.from({ length: MAX_STEPS_PER_TASK }, (_, index) => ({
    text: `Part ${index}`,
  }));

  const diff = describeDiff([...newSteps, DRAFT, SEND]);

  expect(diff).toHaveLength(MAX_STEPS_PER_TASK);
  expect(diff.slice(-2)).toEqual(["kept Draft", "kept Send"]);
});

describe("after the request was sent", () => {
  test("an added step is kept", () => {
    const steps = [...STEPS, createStep("Celebrate", 3)];

    expect(describeDiff([REVIEW], { steps })).toContain("kept Celebrate");
  });

  test("an edited step keeps the user's text", () => {
    const steps = [OUTLINE, { ...DRAFT, text: "Draft page one" }, SEND];

    expect(describeDiff([DRAFT], { steps })).toContain("kept Draft page one");
  });

  test("a reopened step is kept", () => {
    const steps = [{ ...OUTLINE, isDone: false }, DRAFT, SEND];

    expect(describeDiff([DRAFT, SEND], { steps })).toContain("kept Outline");
  });

  test("a deleted step stays deleted", () => {
    expect(describeDiff([DRAFT, SEND], { steps: [OUTLINE, SEND] })).toEqual([
      "done Outline",
      "kept Send",
    ]);
  });
});
