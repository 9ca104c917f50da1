import {
  createTestApp,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { storeRows } from "../../db/records";
import { RECORD_DEFAULTS } from "../../domain/records";
import {
  RECONCILE_DELAY_MS,
  allowReminders,
  setRemindersEnabled,
} from "../reminderStore";
import { updateTask } from "../taskActions";

jest.useFakeTimers();

const DATED_TASK = { title: "Pay rent", deadline: "2027-01-15" };

let app;
let notifier;

const waitForReconciliation = () =>
  jest.advanceTimersByTimeAsync(RECONCILE_DELAY_MS);

async function saveTask(task) {
  await seedTasks(app, [task]);
  await waitForReconciliation();
}

/** Stores a task as a pull does. `isDirty` stands for a merge with a local edit of another field. */
async function pullDatedTask({ isDirty }) {
  const record = {
    ...RECORD_DEFAULTS.task,
    ...DATED_TASK,
    id: "pulled",
    createdAt: 1,
    updatedAt: 1,
  };
  await app.database.write((transaction) =>
    storeRows(transaction, "task", [
      { record, isDirty, syncedCopy: isDirty ? record : null },
    ]),
  );
  await waitForReconciliation();
}

beforeEach(async () => {
  app = await createTestApp();
  notifier = app.services.notifier;
  await waitForReconciliation();
});

test("prompts when the user saves the first deadline", async () => {
  await saveTask(DATED_TASK);

  expect(notifier.promptCount).toBe(1);
});

test("does not prompt for a task without a deadline", async () => {
  await saveTask({ title: "Buy milk" });

  expect(notifier.promptCount).toBe(0);
});

test.each([false, true])(
  "does not prompt for a pulled deadline with isDirty=%s",
  async (isDirty) => {
    await pullDatedTask({ isDirty });

    expect(notifier.promptCount).toBe(0);
  },
);

test("prompts when the user changes a pulled deadline", async () => {
  await pullDatedTask({ isDirty: false });

  await updateTask(app, "pulled", { deadline: "2027-01-20" });
  await waitForReconciliation();

  expect(notifier.promptCount).toBe(1);
});

test("does not prompt at launch", async () => {
  await pullDatedTask({ isDirty: false });

  app = await restartTestApp(app);
  await waitForReconciliation();

  expect(notifier.promptCount).toBe(0);
});

test("does not prompt again after a refusal that leaves the permission requestable", async () => {
  notifier.promptResult = "requestable";
  await saveTask(DATED_TASK);
  app = await restartTestApp(app);

  await saveTask(DATED_TASK);

  expect(notifier.promptCount).toBe(1);
});

test("reminds of an imminent deadline that was saved before the permission was granted", async () => {
  notifier.promptResult = "requestable";
  await saveTask({ title: "Call Sam", deadline: "2027-01-11T09:20" });
  notifier.promptResult = "granted";

  await allowReminders(app);
  await waitForReconciliation();

  expect(notifier.scheduledReminders.size).toBe(1);
});

describe("with reminders turned off", () => {
  beforeEach(() => setRemindersEnabled(app, false));

  test("saving a deadline does not prompt", async () => {
    await saveTask(DATED_TASK);

    expect(notifier.promptCount).toBe(0);
  });

  test("turning them on prompts", async () => {
    await setRemindersEnabled(app, true);

    expect(notifier.promptCount).toBe(1);
  });
});

describe("with the permission blocked", () => {
  beforeEach(async () => {
    notifier.promptResult = "blocked";
    await saveTask(DATED_TASK);
  });

  test("schedules nothing", () => {
    expect(notifier.scheduledReminders.size).toBe(0);
  });

  test("schedules on foreground once the system settings grant it", async () => {
    notifier.permission = "granted";

    app.services.lifecycle.enterForeground();
    await waitForReconciliation();

    expect(notifier.scheduledReminders.size).toBe(1);
  });
});
