import {
  createTestApp,
  getStoredTask,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { getToast, pressUndo } from "../../../dev/testing/toasts";
import { writeRecords } from "../../db/records";
import {
  deleteTask,
  purgeExpiredTasks,
  purgeTasks,
  restoreTask,
} from "../binActions";

const BEFORE_EXPIRY = "2027-01-18T08:59";
const AFTER_EXPIRY = "2027-01-19T09:00";

let app;
let taskId;

const getTask = () => getStoredTask(app, taskId);

/** Returns every column of the task, its two steps and its TaskTag. */
function getRows() {
  return app.database.read(async (connection) => [
    ...(await connection.getAllAsync("SELECT * FROM tasks")),
    ...(await connection.getAllAsync("SELECT * FROM steps ORDER BY id")),
    ...(await connection.getAllAsync("SELECT * FROM taskTags")),
  ]);
}

async function getColumn(column) {
  return (await getRows()).map((row) => row[column]);
}

function executeSql(sql) {
  return app.database.write((transaction) => transaction.execAsync(sql));
}

async function markRowsSynced() {
  for (const table of ["tasks", "steps", "taskTags"])
    await executeSql(`UPDATE ${table} SET isDirty = 0`);
}

function deleteFirstStep() {
  const [{ id }] = getTask().steps;
  return app.database.write((transaction) =>
    writeRecords(transaction, "step", [{ id, deletedAt: transaction.now }]),
  );
}

beforeEach(async () => {
  app = await createTestApp();
  [taskId] = await seedTasks(app, [
    {
      title: "Secret title",
      note: "Secret note",
      steps: ["Secret first step", "Secret second step"],
      tagNames: ["Launch"],
    },
  ]);
});

afterEach(() => jest.restoreAllMocks());

describe("restoreTask", () => {
  test("restores the task with its steps and tags", async () => {
    const { tagIds } = getTask();
    await deleteTask(app, getTask());

    await restoreTask(app, getTask());

    expect(getTask()).toMatchObject({
      deletedAt: null,
      tagIds,
      steps: [{ text: "Secret first step" }, { text: "Secret second step" }],
    });
  });

  test("leaves an individually deleted step deleted", async () => {
    await deleteFirstStep();
    await deleteTask(app, getTask());

    await restoreTask(app, getTask());

    expect(getTask().steps).toMatchObject([{ text: "Secret second step" }]);
  });

  test.each([
    ["Restore", () => restoreTask(app, getTask())],
    ["Undo", () => pressUndo(app)],
  ])(
    "%s advances updatedAt of the task and its children",
    async (_, restore) => {
      await deleteTask(app, getTask());
      app.services.setCurrentTime(BEFORE_EXPIRY);

      await restore();

      expect(await getColumn("updatedAt")).toEqual(
        Array(4).fill(app.services.getCurrentTime()),
      );
    },
  );

  test("Undo returns the task to the Bin with its original deletedAt", async () => {
    await deleteTask(app, getTask());
    const { deletedAt } = getTask();
    app.services.setCurrentTime(BEFORE_EXPIRY);
    await restoreTask(app, getTask());

    await pressUndo(app);

    expect(getTask().deletedAt).toBe(deletedAt);
  });

  test.each([
    [{ zone: 1 }, "Restored to Critical"],
    [{ deferredUntil: "2027-02-01" }, "Restored to Later"],
  ])(
    "names the destination of a task with %j",
    async (fields, expectedMessage) => {
      [taskId] = await seedTasks(app, [
        { title: "Pay rent", deletedAt: 1, ...fields },
      ]);

      await restoreTask(app, getTask());

      expect(getToast(app).message).toBe(expectedMessage);
    },
  );
});

describe.each([
  ["purgeTasks", () => purgeTasks(app, [taskId])],
  ["purgeExpiredTasks", () => purgeExpiredTasks(app)],
])("%s", (_, runPurge) => {
  async function deleteAndPurgeTask() {
    await deleteFirstStep();
    await deleteTask(app, getTask());
    await markRowsSynced();
    app.services.setCurrentTime(AFTER_EXPIRY);
    await runPurge();
  }

  test("removes the task from the Bin", async () => {
    await deleteAndPurgeTask();

    expect(getTask()).toBeUndefined();
  });

  test("leaves dirty tombstones of the task and its children", async () => {
    await deleteAndPurgeTask();

    expect(await getRows()).toMatchObject(
      Array(4).fill({ purgedAt: app.services.getCurrentTime(), isDirty: 1 }),
    );
  });

  test("leaves no content in any column", async () => {
    await deleteAndPurgeTask();

    expect(JSON.stringify(await getRows())).not.toMatch(/secret/i);
  });

  test("does not change a task that is not in the Bin", async () => {
    const rows = await getRows();
    app.services.setCurrentTime(AFTER_EXPIRY);

    await runPurge();

    expect(await getRows()).toEqual(rows);
  });
});

test("purgeTasks advances updatedAt", async () => {
  await deleteTask(app, getTask());
  app.services.setCurrentTime(BEFORE_EXPIRY);

  await purgeTasks(app, [taskId]);

  expect(await getColumn("updatedAt")).toEqual(
    Array(4).fill(app.services.getCurrentTime()),
  );
});

describe("the automatic purge", () => {
  async function restartAt(time) {
    app.services.setCurrentTime(time);
    app = await restartTestApp(app);
  }

  test("runs at start", async () => {
    await deleteTask(app, getTask());

    await restartAt(AFTER_EXPIRY);

    expect(getTask()).toBeUndefined();
  });

  test("runs when the day changes in a running app", async () => {
    await deleteTask(app, getTask());
    app.services.setCurrentTime(AFTER_EXPIRY);

    app.services.lifecycle.enterForeground();

    expect(await getColumn("purgedAt")).not.toContain(null);
  });

  test("keeps a task until 7 days have passed", async () => {
    await deleteTask(app, getTask());

    await restartAt(BEFORE_EXPIRY);

    expect(getTask().title).toBe("Secret title");
  });

  test("does not advance updatedAt", async () => {
    await deleteTask(app, getTask());
    const updateTimes = await getColumn("updatedAt");

    await restartAt(AFTER_EXPIRY);

    expect(await getColumn("updatedAt")).toEqual(updateTimes);
  });

  test("purges only the deleted step of an open task", async () => {
    await deleteFirstStep();

    await restartAt(AFTER_EXPIRY);

    expect((await getColumn("text")).filter(Boolean)).toEqual([
      "Secret second step",
    ]);
  });

  test("lets the app start with the task intact if it fails", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    await deleteTask(app, getTask());
    await executeSql(
      "CREATE TRIGGER failInsert BEFORE INSERT ON taskTags BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    await restartAt(AFTER_EXPIRY);

    expect(getTask().steps).toHaveLength(2);
  });
});
