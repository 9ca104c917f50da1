import {
  createTestApp,
  getStoredTask,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  describeInTimeZones,
  setTimeZone,
} from "../../../dev/testing/timeZones";
import { storeRows } from "../../db/records";
import { toTimedDeadline } from "../../domain/deadlines";
import { deleteTask, restoreTask } from "../binActions";
import { deleteAllData } from "../deleteDataActions";
import {
  RECONCILE_DELAY_MS,
  retryReminders,
  setRemindersEnabled,
} from "../reminderStore";
import { setTaskDone, updateTask } from "../taskActions";

jest.useFakeTimers();

let app;
let notifier;
let taskId;

const waitForReconciliation = () =>
  jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);

/** Returns the local times of the scheduled reminders after the next reconciliation. */
async function getReminderTimes() {
  await waitForReconciliation();
  return [...notifier.scheduledReminders.values()].map(({ at }) =>
    toTimedDeadline(at),
  );
}

function pullTaskChanges(changes) {
  const record = { ...getStoredTask(app, taskId), ...changes };
  return app.database.write((transaction) =>
    storeRows(transaction, "task", [
      { record, isDirty: false, syncedCopy: null },
    ]),
  );
}

beforeEach(async () => {
  app = await createTestApp();
  notifier = app.services.notifier;
  [taskId] = await seedTasks(app, [
    { title: "Pay rent", deadline: "2027-01-15T17:00" },
  ]);
  await waitForReconciliation();
});

afterEach(() => jest.restoreAllMocks());

test("schedules a reminder for a new deadline", async () => {
  expect(await getReminderTimes()).toEqual(["2027-01-15T16:00"]);
});

test.each([
  ["completing the task", () => setTaskDone(app, taskId, true)],
  ["deleting the task", () => deleteTask(app, getStoredTask(app, taskId))],
  ["clearing the deadline", () => updateTask(app, taskId, { deadline: null })],
  ["pulling the task's completion", () => pullTaskChanges({ isDone: true })],
  ["deleting all data", () => deleteAllData(app)],
  ["turning reminders off", () => setRemindersEnabled(app, false)],
])("%s cancels the reminder", async (_, runAction) => {
  await runAction();

  expect(await getReminderTimes()).toEqual([]);
});

test("changing the deadline replaces the reminder", async () => {
  await updateTask(app, taskId, { deadline: "2027-01-20" });

  expect(await getReminderTimes()).toEqual(["2027-01-20T09:00"]);
});

test("renaming the task updates the reminder's title", async () => {
  await updateTask(app, taskId, { title: "Pay the deposit" });
  await waitForReconciliation();

  expect(notifier.scheduledReminders.get(taskId).title).toBe("Pay the deposit");
});

test("restoring the task schedules its reminder again", async () => {
  await deleteTask(app, getStoredTask(app, taskId));
  await waitForReconciliation();

  await restoreTask(app, getStoredTask(app, taskId));

  expect(await getReminderTimes()).toEqual(["2027-01-15T16:00"]);
});

test("does not schedule an unchanged reminder again", async () => {
  jest.spyOn(notifier, "schedule");

  await updateTask(app, taskId, { note: "Ask about the boiler" });
  await waitForReconciliation();

  expect(notifier.schedule).not.toHaveBeenCalled();
});

test("a launch replaces whatever the device has scheduled", async () => {
  await notifier.schedule("unknownTask", 1, {});
  await notifier.schedule(taskId, 1, {});

  app = await restartTestApp(app);

  expect(await getReminderTimes()).toEqual(["2027-01-15T16:00"]);
});

test("reconciles without a timer in the background", async () => {
  app.services.lifecycle.enterBackground();

  await setTaskDone(app, taskId, true);
  await jest.advanceTimersByTimeAsync(0);

  expect(notifier.scheduledReminders.size).toBe(0);
});

describe("the 65th reminder", () => {
  beforeEach(() =>
    seedTasks(app, [
      ...Array(63).fill({ title: "Review an invoice", deadline: "2027-01-20" }),
      { title: "Renew the passport", deadline: "2027-01-21" },
    ]),
  );

  test("is not scheduled", async () => {
    expect(await getReminderTimes()).not.toContain("2027-01-21T09:00");
  });

  test("is scheduled once an earlier one is cancelled", async () => {
    await waitForReconciliation();

    await setTaskDone(app, taskId, true);

    expect(await getReminderTimes()).toContain("2027-01-21T09:00");
  });
});

describe("a deadline saved less than an hour ahead", () => {
  beforeEach(() => updateTask(app, taskId, { deadline: "2027-01-11T09:20" }));

  test("is reminded when it is due", async () => {
    expect(await getReminderTimes()).toEqual(["2027-01-11T09:20"]);
  });

  test("keeps its reminder after a restart", async () => {
    await waitForReconciliation();

    app = await restartTestApp(app);

    expect(await getReminderTimes()).toEqual(["2027-01-11T09:20"]);
  });
});

describe("a delivered reminder", () => {
  beforeEach(() => {
    app.services.setCurrentTime("2027-01-15T16:10");
    notifier.deliverReminder(taskId);
  });

  test.each([
    ["an edit", () => updateTask(app, taskId, { title: "Pay the deposit" })],
    ["a restart", () => restartTestApp(app)],
  ])("is not repeated after %s", async (_, runAction) => {
    await runAction();

    expect(await getReminderTimes()).toEqual([]);
  });

  test.each([
    [{ note: "Ask about the boiler" }, true],
    [{ isDone: true }, false],
  ])(
    "after the change %j, its visibility is %s",
    async (changes, isVisible) => {
      await updateTask(app, taskId, changes);
      await waitForReconciliation();

      expect(notifier.deliveredTaskIds.has(taskId)).toBe(isVisible);
    },
  );
});

describe("when scheduling fails", () => {
  beforeEach(async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    jest
      .spyOn(notifier, "schedule")
      .mockRejectedValueOnce(new Error("Failed to schedule"));
    await updateTask(app, taskId, { deadline: "2027-01-20" });
    await waitForReconciliation();
  });

  test("the store reports the failure", () => {
    expect(app.stores.reminders.getState().hasFailed).toBe(true);
  });

  test("a retry schedules the reminder", async () => {
    retryReminders(app);

    expect(await getReminderTimes()).toEqual(["2027-01-20T09:00"]);
  });
});

describeInTimeZones(() => {
  test("a reminder keeps its local time after travel to Tokyo", async () => {
    app.services.lifecycle.enterForeground();
    await waitForReconciliation();

    setTimeZone("Asia/Tokyo");
    app.services.lifecycle.enterForeground();

    expect(await getReminderTimes()).toEqual(["2027-01-15T16:00"]);
  });
});
