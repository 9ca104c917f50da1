import { describePlanProgress } from "../steps";

const createOpenStep = (minutes) => ({ minutes, isDone: false });
const DONE_STEP = { minutes: 10, isDone: true };

test.each([
  [
    "1 of 3 · 1 h 5 min left",
    [DONE_STEP, createOpenStep(45), createOpenStep(20)],
  ],
  ["0 of 2 · 20 min+ left", [createOpenStep(20), createOpenStep(null)]],
  ["1 of 2", [DONE_STEP, createOpenStep(null)]],
  ["1 of 1", [DONE_STEP]],
])("describes a plan as %p", (expectedLabel, steps) => {
  expect(describePlanProgress(steps)).toBe(expectedLabel);
});
