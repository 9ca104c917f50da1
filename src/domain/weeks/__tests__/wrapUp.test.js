import { describeFinishedWrapUp, previewWrapUp } from "../wrapUp";
import { createCalendar, createTask } from "./fixtures";

const DONE_TASK = createTask({ isDone: true });
const OPEN_TASK = createTask();

function getGroupCounts(tasks, calendar = createCalendar()) {
  return previewWrapUp(tasks, calendar).groups.map(
    (group) => group.tasks.length,
  );
}

test.each([
  ["a done task", { isDone: true, rolloverCount: 3 }, [1, 0, 0]],
  ["a first rollover", { rolloverCount: 0 }, [0, 1, 0]],
  ["a second rollover", { rolloverCount: 1 }, [0, 1, 1]],
  ["an already flagged task", { rolloverCount: 2 }, [0, 1, 1]],
  ["a deleted task", { isDone: true, deletedAt: 1 }, [0, 0, 0]],
  ["a deferred task", { deferredUntil: "2027-03-01" }, [0, 0, 0]],
])(
  "counts %s as done, open and flagged: %j gives %j",
  (_, fields, expected) => {
    expect(getGroupCounts([createTask(fields)])).toEqual(expected);
  },
);

test("a task that returned from Later after the week ended does not roll over", () => {
  const task = createTask({ deferredUntil: "2027-01-18" });

  expect(getGroupCounts([task], createCalendar("2027-01-19"))).toEqual([
    0, 0, 0,
  ]);
});

test.each([
  ["You finished 1 thing", [DONE_TASK, OPEN_TASK]],
  ["You finished 2 things", [DONE_TASK, DONE_TASK]],
  ["Some weeks are like that", [OPEN_TASK]],
  ["A quiet week", []],
])("titles the preview “%s”", (expected, tasks) => {
  expect(previewWrapUp(tasks, createCalendar()).title).toBe(expected);
});

test.each([
  ["2027-01-08", "hasn’t begun. It starts on Monday 11 January"],
  ["2027-01-14", "3 days early"],
  ["2027-02-09", "counts as a single rollover"],
])("on %s the timing note says “%s”", (today, expected) => {
  expect(previewWrapUp([], createCalendar(today)).timingNote).toMatch(expected);
});

test.each(["2027-01-15", "2027-01-17", "2027-01-19"])(
  "on %s there is no timing note",
  (today) => {
    expect(previewWrapUp([], createCalendar(today)).timingNote).toBeNull();
  },
);

test.each([
  ["2027-01-17", "Confirm and start next week"],
  ["2027-01-18", "Confirm and start this week"],
])("on %s the button says “%s”", (today, expected) => {
  expect(previewWrapUp([], createCalendar(today)).confirmLabel).toBe(expected);
});

test.each([
  ["1 win is safe in your Log. There was nothing to carry over.", [DONE_TASK]],
  [
    "2 wins are safe in your Log. 1 task came with you to the new week.",
    [DONE_TASK, DONE_TASK, OPEN_TASK],
  ],
  ["2 tasks came with you to the new week.", [OPEN_TASK, OPEN_TASK]],
])("a finished Wrap-Up says “%s”", (expected, tasks) => {
  expect(describeFinishedWrapUp(tasks).message).toBe(expected);
});
