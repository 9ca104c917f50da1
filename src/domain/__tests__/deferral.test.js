import fc from "fast-check";
import { addDaysToDate, getCalendarWeek } from "../dates";
import {
  SOMEDAY,
  describeDeferral,
  getDeadlineResolutions,
  getEarliestDeferralDate,
  getNextWeekStart,
  getReturnDate,
  groupDeferredTasks,
  isDeferred,
  isDeferredPastDeadline,
  suggestDeferral,
} from "../deferral";

function createCalendar(today, openWeekDate = today, weekStartsOn = 1) {
  const openWeek = getCalendarWeek(openWeekDate, weekStartsOn);
  return { today, weekStartsOn, openWeek, locale: "en-GB" };
}

const WEDNESDAY = createCalendar("2027-01-13");

test.each([
  ["its date", "2027-02-03", null, "2027-02-03"],
  [
    "its date if that is the deadline's day",
    "2027-02-05",
    "2027-02-05T09:00",
    "2027-02-05",
  ],
  [
    "the start of an earlier deadline's week",
    SOMEDAY,
    "2027-02-05",
    "2027-02-01",
  ],
])("a task returns on %s", (_, deferredUntil, deadline, expectedDate) => {
  expect(getReturnDate({ deferredUntil, deadline }, 1)).toBe(expectedDate);
});

test("a done task is not deferred", () => {
  const task = { isDone: true, deferredUntil: SOMEDAY };

  expect(isDeferred(task, WEDNESDAY)).toBe(false);
});

test.each([
  ["during the open week", "2027-01-17", "2027-01-11", "2027-01-18"],
  ["after an early Wrap-Up", "2027-01-15", "2027-01-18", "2027-01-25"],
  ["after the open week has ended", "2027-01-27", "2027-01-11", "2027-02-01"],
])(
  "next week follows today and the open week %s",
  (_, today, openWeekDate, expectedDate) => {
    expect(getNextWeekStart(createCalendar(today, openWeekDate))).toBe(
      expectedDate,
    );
  },
);

test.each([
  [null, null],
  ["2027-01-27T23:00", null],
  ["2027-01-28", "2027-01-25"],
  ["2027-05-14T09:00", "2027-05-10"],
])(
  "the suggestion on 13 January for the deadline %s is %s",
  (deadline, expectedDate) => {
    expect(suggestDeferral(deadline, WEDNESDAY)).toBe(expectedDate);
  },
);

test.each([
  [SOMEDAY, "Someday"],
  ["2027-01-14", "Until tomorrow"],
  ["2027-01-18", "Until Mon 18 Jan"],
])("describes %s as %s", (deferredUntil, expectedLabel) => {
  expect(describeDeferral(deferredUntil, WEDNESDAY)).toBe(expectedLabel);
});

test("deferring past the deadline offers to move, keep or remove it", () => {
  const conflict = {
    deferredUntil: "2027-01-18",
    deadline: "2027-01-15T17:00",
  };

  expect(getDeadlineResolutions(conflict, WEDNESDAY)).toEqual([
    { type: "move", deferredUntil: "2027-01-18", deadline: "2027-01-18T17:00" },
    { type: "keep", deferredUntil: "2027-01-15", deadline: "2027-01-15T17:00" },
    { type: "remove", deferredUntil: "2027-01-18", deadline: null },
  ]);
});

test.each([
  [
    "a deadline of today cannot be kept",
    "2027-01-18",
    "2027-01-13",
    ["move", "remove"],
  ],
  [
    "a deadline cannot move to someday",
    SOMEDAY,
    "2027-02-05",
    ["keep", "remove"],
  ],
])("%s", (_, deferredUntil, deadline, expectedTypes) => {
  const resolutions = getDeadlineResolutions(
    { deferredUntil, deadline },
    WEDNESDAY,
  );

  expect(resolutions.map(({ type }) => type)).toEqual(expectedTypes);
});

test("every offered choice takes the task off the Board", () => {
  const scenarios = fc.record({
    dayOffset: fc.nat(400),
    openWeekOffset: fc.constantFrom(-21, -7, 0, 7),
    weekStartsOn: fc.nat(6),
    deadlineOffset: fc.integer({ min: -10, max: 40 }),
  });

  fc.assert(
    fc.property(
      scenarios,
      ({ dayOffset, openWeekOffset, weekStartsOn, deadlineOffset }) => {
        const today = addDaysToDate("2027-01-01", dayOffset);
        const calendar = createCalendar(
          today,
          addDaysToDate(today, openWeekOffset),
          weekStartsOn,
        );
        const deadline = addDaysToDate(today, deadlineOffset);

        const choices = [
          getNextWeekStart(calendar),
          getEarliestDeferralDate(calendar),
          suggestDeferral(deadline, calendar),
          SOMEDAY,
        ]
          .filter(Boolean)
          .map((deferredUntil) => ({ deferredUntil, deadline }))
          .flatMap((choice) =>
            isDeferredPastDeadline(choice)
              ? getDeadlineResolutions(choice, calendar)
              : choice,
          );

        expect(
          choices.filter((choice) => !isDeferred(choice, calendar)),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test("Later groups its tasks by return date, without the Board and the Bin", () => {
  const tasks = [
    { id: "someday", deferredUntil: SOMEDAY },
    { id: "dated", deferredUntil: "2027-01-18" },
    { id: "returned", deferredUntil: "2027-01-13" },
    { id: "deleted", deferredUntil: SOMEDAY, deletedAt: 1 },
  ];

  expect(groupDeferredTasks(tasks, WEDNESDAY)).toEqual([
    { returnDate: "2027-01-18", tasks: [tasks[1]] },
    { returnDate: SOMEDAY, tasks: [tasks[0]] },
  ]);
});
