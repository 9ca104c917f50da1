import { describeInTimeZones } from "../../../dev/testing/timeZones";
import { toTimedDeadline } from "../deadlines";
import { MAX_SCHEDULED_REMINDERS, planReminders } from "../reminders";

const HOUR_MS = 3_600_000;

function planForTasks(tasks, undeliveredTaskIds = []) {
  return planReminders(
    tasks.map((task, index) => ({
      id: `task${index}`,
      title: "Pay rent",
      zone: 2,
      ...task,
    })),
    {
      now: new Date("2027-01-11T10:00").getTime(),
      locale: "en-GB",
      undeliveredTaskIds: new Set(undeliveredTaskIds),
    },
  );
}

test.each([
  ["2027-01-15T17:00", "2027-01-15T16:00", "Due at 17:00"],
  ["2027-01-15", "2027-01-15T09:00", "Due today"],
])("a deadline of %s is reminded at %s", (deadline, expectedTime, body) => {
  expect(planForTasks([{ deadline }])).toEqual([
    {
      taskId: "task0",
      at: new Date(expectedTime).getTime(),
      title: "Pay rent",
      body,
    },
  ]);
});

test.each([
  { deadline: null },
  { deadline: "2027-01-10T17:00" },
  { deadline: "2027-01-11" },
  { deadline: "2027-01-15", isDone: true },
  { deadline: "2027-01-15", deletedAt: 1 },
])("plans no reminder for %j", (task) => {
  expect(planForTasks([task], ["task0"])).toEqual([]);
});

test("plans a reminder for a deferred task", () => {
  expect(
    planForTasks([{ deadline: "2027-03-15", deferredUntil: "2027-03-01" }]),
  ).toHaveLength(1);
});

test.each([
  ["earliest reminder", { deadline: "2027-01-12" }],
  ["most urgent zone at equal times", { deadline: "2027-01-15", zone: 1 }],
])("past the limit, keeps the %s", (_, task) => {
  const otherTasks = Array(MAX_SCHEDULED_REMINDERS).fill({
    deadline: "2027-01-15",
  });

  const reminders = planForTasks([...otherTasks, { id: "expected", ...task }]);

  expect(reminders).toHaveLength(64);
  expect(reminders[0].taskId).toBe("expected");
});

describeInTimeZones(({ shortDay, longDay }) => {
  test.each([shortDay, longDay])(
    "the morning reminder of %s is at 09:00 local time",
    (date) => {
      const [{ at }] = planForTasks([{ deadline: date }]);

      expect(toTimedDeadline(at)).toBe(`${date}T09:00`);
    },
  );

  test.each([shortDay, longDay])(
    "the lead time is 60 minutes across the DST change of %s",
    (date) => {
      const deadline = `${date}T03:15`;

      const [{ at }] = planForTasks([{ deadline }]);

      expect(new Date(deadline) - at).toBe(HOUR_MS);
    },
  );

  test("a deadline in the skipped hour is reminded before the DST change", () => {
    const [{ at }] = planForTasks([{ deadline: `${shortDay}T02:30` }]);

    expect(toTimedDeadline(at)).toBe(`${shortDay}T01:30`);
  });
});
