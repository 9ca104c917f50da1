import fc from "fast-check";
import {
  createTestApp,
  getStoredTasks,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { deleteTask, restoreTask } from "../binActions";
import { getBoardTasks } from "../boardStore";
import { setTaskDone } from "../taskActions";
import { wrapUpWeek } from "../wrapUpActions";

const getIds = (tasks) => tasks.map((task) => task.id).sort();
const getBinTasks = (app) =>
  getStoredTasks(app).filter((task) => task.deletedAt);

const TASK_COMMANDS = {
  complete: {
    getTasks: getBoardTasks,
    run: (app, task) => setTaskDone(app, task.id, true),
  },
  reopen: {
    getTasks: getBoardTasks,
    run: (app, task) => setTaskDone(app, task.id, false),
  },
  delete: { getTasks: getBoardTasks, run: deleteTask },
  restore: { getTasks: getBinTasks, run: restoreTask },
};

const commandsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      "add",
      "add",
      "wrapUp",
      ...Object.keys(TASK_COMMANDS),
    ),
    taskIndex: fc.nat(),
  }),
  { maxLength: 50, size: "max" },
);

/** Runs one command, and records in `model` the expected rollover counts and snapshots. */
async function runCommand(app, model, { name, taskIndex }) {
  if (name === "add") {
    const [taskId] = await seedTasks(app, [
      { title: `Task ${taskIndex}`, steps: ["Step"], tagNames: ["Launch"] },
    ]);
    model.rolloverCountsById[taskId] = 0;
  } else if (name === "wrapUp") {
    for (const task of getBoardTasks(app))
      if (!task.isDone) model.rolloverCountsById[task.id] += 1;
    model.snapshots.push((await wrapUpWeek(app)).snapshot);
  } else {
    const tasks = TASK_COMMANDS[name].getTasks(app);
    if (tasks.length > 0)
      await TASK_COMMANDS[name].run(app, tasks[taskIndex % tasks.length]);
  }
}

async function readSnapshots(app) {
  const rows = await app.database.read((connection) =>
    connection.getAllAsync(
      "SELECT snapshot FROM weeks ORDER BY sequenceNumber",
      [],
    ),
  );
  return rows.map((row) => JSON.parse(row.snapshot));
}

/** Calls `checkState(app, model)` after every command of random sequences, and after a restart. */
function assertInvariant(checkState) {
  const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
    const app = await createTestApp();
    const model = { rolloverCountsById: {}, snapshots: [] };
    for (const command of commands) {
      await runCommand(app, model, command);
      await checkState(app, model);
    }
    await checkState(await restartTestApp(app), model);
  });
  return fc.assert(property, { seed: 5, numRuns: 30 });
}

test("every task is in exactly one of the Board, the Bin and the archive", () =>
  assertInvariant(async (app, model) => {
    const snapshots = await readSnapshots(app);
    const archivedTasks = snapshots.flatMap(({ tasks }) =>
      tasks.filter((task) => task.isDone),
    );

    const taskIds = getIds([
      ...getBoardTasks(app),
      ...getBinTasks(app),
      ...archivedTasks,
    ]);

    expect(taskIds).toEqual(Object.keys(model.rolloverCountsById).sort());
  }));

test("no stored snapshot changes", () =>
  assertInvariant(async (app, model) => {
    expect(await readSnapshots(app)).toEqual(model.snapshots);
  }));

test("rolloverCount is the number of Wrap-Ups at which the task was open on the Board", () =>
  assertInvariant((app, model) => {
    for (const task of getBoardTasks(app))
      expect(task.rolloverCount).toBe(model.rolloverCountsById[task.id]);
  }));
