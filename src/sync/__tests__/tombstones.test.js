import { getStoredTask } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  getTaskTitles,
  setUpSyncServer,
  syncDevices,
} from "../../../dev/testing/syncDevices";
import {
  deleteTask,
  purgeExpiredTasks,
  purgeTasks,
  restoreTask,
} from "../../store/binActions";
import { updateStep } from "../../store/stepActions";
import { updateTask } from "../../store/taskActions";
import { readAllRecords } from "./readAllRecords";

const { createDevices } = setUpSyncServer();

const WHOLE_TASK = {
  title: "File taxes",
  deletedAt: null,
  steps: [{ text: "Find receipts" }],
  tagIds: [expect.any(String)],
};

let deviceA;
let deviceB;
let task;

beforeEach(async () => {
  [deviceA, deviceB] = await createDevices(2);
  const [taskId] = await seedTasks(deviceA, [
    { title: "File taxes", steps: ["Find receipts"], tagNames: ["Home"] },
  ]);
  task = getStoredTask(deviceA, taskId);
  await syncDevices(deviceA, deviceB);
});

async function deleteTaskNow(device) {
  await deleteTask(device, task);
  await purgeTasks(device, [task.id]);
}

function purgeEightDaysLater(device) {
  device.services.setCurrentTime("2027-01-19T12:00");
  return purgeExpiredTasks(device);
}

test("a purged task does not return through an earlier offline edit", async () => {
  await updateTask(deviceB, task.id, { note: "Earlier note" });
  deviceA.services.setCurrentTime("2027-01-11T12:00");
  await deleteTaskNow(deviceA);

  await syncDevices(deviceB, deviceA, deviceB);

  expect([getTaskTitles(deviceA), getTaskTitles(deviceB)]).toEqual([[], []]);
});

test("a purge removes the content of the task and its steps from the other device", async () => {
  await deleteTask(deviceA, task);
  await syncDevices(deviceA);
  await purgeEightDaysLater(deviceA);

  await syncDevices(deviceA, deviceB);

  expect(JSON.stringify(await readAllRecords(deviceB))).not.toMatch(
    /taxes|receipts/,
  );
});

describe.each([
  ["first", () => syncDevices(deviceA, deviceB, deviceA)],
  ["last", () => syncDevices(deviceB, deviceA, deviceB, deviceA)],
])("when the purge reaches the server %s", (_, syncBothDevices) => {
  test("a task restored offline in time comes back whole", async () => {
    await deleteTask(deviceA, task);
    await syncDevices(deviceA, deviceB);
    deviceB.services.setCurrentTime("2027-01-17T09:00");
    await restoreTask(deviceB, task);
    await purgeEightDaysLater(deviceA);

    await syncBothDevices();

    expect(getStoredTask(deviceA, task.id)).toMatchObject(WHOLE_TASK);
  });

  test("a task edited offline after the purge comes back whole", async () => {
    await deleteTaskNow(deviceA);
    deviceB.services.setCurrentTime("2027-01-11T12:00");
    await updateTask(deviceB, task.id, { note: "Later note" });

    await syncBothDevices();

    expect(getStoredTask(deviceA, task.id)).toMatchObject({
      ...WHOLE_TASK,
      note: "Later note",
    });
  });
});

test("a step that was deleted and then purged does not return", async () => {
  await updateStep(deviceA, task.steps[0].id, {
    deletedAt: deviceA.services.getCurrentTime(),
  });
  await purgeEightDaysLater(deviceA);

  await syncDevices(deviceA, deviceB);

  expect(getStoredTask(deviceB, task.id).steps).toEqual([]);
});
