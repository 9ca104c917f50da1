import fc from "fast-check";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  dropNextPullResponse,
  dropNextPushResponse,
  getSyncState,
  interceptNextPush,
  setUpSyncServer,
  syncDevices,
  throwNetworkError,
} from "../../../dev/testing/syncDevices";
import { getTasks } from "../../db/tasks";
import { getTaskTags } from "../../domain/tags";
import { deleteTask, purgeTasks, restoreTask } from "../../store/binActions";
import { setTaskDone, updateTask } from "../../store/taskActions";
import { wrapUpWeek } from "../../store/wrapUpActions";
import { readAllRecords } from "./readAllRecords";

const { createDevices } = setUpSyncServer();

const START_TIMES = [
  "2027-01-12T09:00",
  "2027-01-13T09:00",
  "2027-01-14T09:00",
];
// Only one device edits each of these fields, so its last value must be the final one.
const OWN_FIELDS = ["title", "note", "delegatedTo"];
const TEXT_VALUES = ["Alpha", "Beta"];

/** `model` maps the id of each created task to `{ fields, tagName, isPurged }`. */
const DEVICE_ACTIONS = {
  async createTask({ device, model, text }) {
    const fields = { title: text, note: text, delegatedTo: text };
    const [taskId] = await seedTasks(device, [
      { ...fields, steps: ["Step"], tagNames: [text] },
    ]);
    model.set(taskId, { fields, tagName: text, isPurged: false });
  },
  wrapUp: ({ device }) => wrapUpWeek(device),
};

const TASK_ACTIONS = {
  async editOwnField({ device, deviceIndex, model, text }, task) {
    const changes = { [OWN_FIELDS[deviceIndex]]: text };
    await updateTask(device, task.id, changes);
    Object.assign(model.get(task.id).fields, changes);
  },
  toggleDone: ({ device }, task) => setTaskDone(device, task.id, !task.isDone),
  toggleDeleted: ({ device }, task) =>
    task.deletedAt ? restoreTask(device, task) : deleteTask(device, task),
  async purgeIfDeleted({ device, model }, task) {
    await purgeTasks(device, [task.id]);
    model.get(task.id).isPurged ||= Boolean(task.deletedAt);
  },
};

const NETWORK_CONDITIONS = {
  offline: null,
  reliable: () => {},
  pullResponseLost: dropNextPullResponse,
  pushRequestLost: (device) => interceptNextPush(device, throwNetworkError),
  pushResponseLost: dropNextPushResponse,
  otherDeviceSyncsFirst: (device, otherDevice) =>
    interceptNextPush(device, () => syncDevices(otherDevice)),
};

const commandArbitrary = fc.record({
  deviceIndex: fc.nat(START_TIMES.length - 1),
  action: fc.oneof(
    fc.constant("editOwnField"),
    fc.constantFrom(...Object.keys({ ...DEVICE_ACTIONS, ...TASK_ACTIONS })),
  ),
  taskIndex: fc.nat(3),
  text: fc.constantFrom(...TEXT_VALUES),
  condition: fc.constantFrom(...Object.keys(NETWORK_CONDITIONS)),
});

async function runAction(context) {
  const { action, device, model, taskIndex } = context;
  device.services.setCurrentTime(device.services.getCurrentTime() + 60_000);
  if (action in DEVICE_ACTIONS) return DEVICE_ACTIONS[action](context);

  const { tasksById } = device.stores.board.getState();
  const tasks = [...model.keys()]
    .map((taskId) => tasksById.get(taskId))
    .filter(Boolean);
  return (
    tasks.length > 0 &&
    TASK_ACTIONS[action](context, tasks[taskIndex % tasks.length])
  );
}

async function runCommand(devices, model, command) {
  const device = devices[command.deviceIndex];
  await runAction({ ...command, device, model });
  if (command.condition === "offline") return;

  const cancelInterception = NETWORK_CONDITIONS[command.condition](
    device,
    devices.at(command.deviceIndex - 1),
  );
  await syncDevices(device);
  cancelInterception?.();
}

function expectOwnEdits(device, field, model) {
  for (const task of device.stores.board.getState().tasksById.values()) {
    const { fields, isPurged } = model.get(task.id);
    if (!isPurged) expect(task[field]).toBe(fields[field]);
  }
}

async function expectEqualDevices(devices) {
  const expectedRecords = await readAllRecords(devices[0]);
  const expectedTasks = devices[0].stores.board.getState().tasksById;
  for (const device of devices) {
    expect(await readAllRecords(device)).toEqual(expectedRecords);
    expect(device.stores.board.getState().tasksById).toEqual(expectedTasks);
    expect(getSyncState(device)).toMatchObject({
      waitingCount: 0,
      refusedCount: 0,
    });
  }
}

async function expectTasksOfModel(device, model) {
  expect((await readAllRecords(device)).task).toHaveLength(model.size);
  for (const [taskId, { fields, tagName, isPurged }] of model) {
    const [task] = await device.database.read((connection) =>
      getTasks(connection, [taskId]),
    );
    // A later edit on another device can revive a purged task, with that device's field values.
    if (isPurged && !task) continue;
    expect(task).toMatchObject({
      ...(!isPurged && fields),
      steps: [{ text: "Step" }],
    });
    expect(
      getTaskTags(task, device.stores.board.getState().tagsById),
    ).toMatchObject([{ name: tagName }]);
  }
}

test("three devices with skewed clocks and lost messages converge, and no task is lost or doubled", async () => {
  const historyArbitrary = fc.array(commandArbitrary, {
    minLength: 40,
    maxLength: 60,
  });

  const property = fc.asyncProperty(historyArbitrary, async (commands) => {
    const devices = await createDevices(START_TIMES.length);
    devices.forEach((device, index) =>
      device.services.setCurrentTime(START_TIMES[index]),
    );
    const model = new Map();

    for (const command of commands) {
      await runCommand(devices, model, command);
      expectOwnEdits(
        devices[command.deviceIndex],
        OWN_FIELDS[command.deviceIndex],
        model,
      );
    }
    await syncDevices(...devices, ...devices, ...devices);

    await expectEqualDevices(devices);
    await expectTasksOfModel(devices[0], model);
  });

  await fc.assert(property, {
    seed: 20270111,
    numRuns: 15,
    endOnFailure: true,
  });
}, 300_000);
