import { getPurgeCutoff, getRemainingBinDays, selectBinTasks } from "../bin";

const DELETED_AT = new Date("2027-01-11T09:00").getTime();

test.each([
  ["2027-01-11T09:00", 7],
  ["2027-01-12T08:59", 7],
  ["2027-01-12T09:00", 6],
  ["2027-01-18T08:59", 1],
  ["2027-01-18T09:00", 0],
  ["2027-03-01T09:00", 0],
  ["2027-01-01T09:00", 7],
])(
  "at %s, a task deleted on 11 January at 09:00 has %i days left",
  (time, expectedDayCount) => {
    expect(getRemainingBinDays(DELETED_AT, new Date(time))).toBe(
      expectedDayCount,
    );
  },
);

test("the purge cutoff reaches a task when it has 0 days left", () => {
  expect(getPurgeCutoff(new Date("2027-01-18T09:00"))).toBe(DELETED_AT);
});

test("lists only deleted tasks, the most recently deleted first", () => {
  const tasks = [
    { id: "older", deletedAt: 1 },
    { id: "open", deletedAt: null },
    { id: "newer", deletedAt: 2 },
  ];

  expect(selectBinTasks(tasks).map((task) => task.id)).toEqual([
    "newer",
    "older",
  ]);
});
