import { loadSampleAccount } from "../../../dev/sampleAccount";
import {
  getStoredTask,
  restartTestApp,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  dropNextPushResponse,
  getSyncState,
  getTaskTitles,
  interceptNextPush,
  setUpSyncServer,
  syncDevices,
  throwNetworkError,
} from "../../../dev/testing/syncDevices";
import {
  MAX_DELEGATE_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STEP_LENGTH,
  MAX_STEP_MINUTES,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from "../../domain/limits";
import { setTaskDone, updateTask } from "../../store/taskActions";
import { writeUsage } from "../../store/usageActions";
import { wrapUpWeek } from "../../store/wrapUpActions";
import { readAllRecords } from "./readAllRecords";

const { createDevices } = setUpSyncServer();

let deviceA;
let deviceB;

beforeEach(async () => {
  [deviceA, deviceB] = await createDevices(2);
});

function createDrafts(count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    title: `Task ${index}`,
    ...fields,
  }));
}

test("records of every kind arrive unchanged", async () => {
  await loadSampleAccount(deviceA);
  await deviceA.database.write((transaction) =>
    writeUsage(deviceA, transaction, "scan"),
  );
  const expectedRecords = await readAllRecords(deviceA);

  await syncDevices(deviceA, deviceB);

  expect(await readAllRecords(deviceB)).toEqual(expectedRecords);
});

test("the server accepts a task and a week with every field at the app's limit", async () => {
  await seedTasks(deviceA, [
    {
      title: "税".repeat(MAX_TITLE_LENGTH),
      note: '"\n🧾'.repeat(MAX_NOTE_LENGTH / 4),
      delegatedTo: "é".repeat(MAX_DELEGATE_LENGTH),
      tagNames: ["ש".repeat(MAX_TAG_NAME_LENGTH)],
      steps: [
        { text: "\\".repeat(MAX_STEP_LENGTH), minutes: MAX_STEP_MINUTES },
      ],
    },
  ]);
  await wrapUpWeek(deviceA);

  await syncDevices(deviceA, deviceB);

  expect(await readAllRecords(deviceB)).toEqual(await readAllRecords(deviceA));
});

test.each([
  ["records", createDrafts(1200)],
  ["bytes", createDrafts(300, { note: "税".repeat(MAX_NOTE_LENGTH) })],
])("one sync delivers more %s than a request can hold", async (_, drafts) => {
  await seedTasks(deviceA, drafts);

  await syncDevices(deviceA, deviceB);

  expect(getTaskTitles(deviceB)).toHaveLength(drafts.length);
});

describe("a lost response", () => {
  test("followed by a retry doubles nothing", async () => {
    await seedTasks(deviceA, [
      { title: "File taxes", steps: ["Find receipts"], tagNames: ["Home"] },
    ]);
    const expectedRecords = await readAllRecords(deviceA);
    dropNextPushResponse(deviceA);

    await syncDevices(deviceA, deviceA, deviceB);

    expect(await readAllRecords(deviceB)).toEqual(expectedRecords);
    expect(getSyncState(deviceA).waitingCount).toBe(0);
  });

  test("does not bring back a change that was undone after a restart", async () => {
    const [taskId] = await seedTasks(deviceA, [{ title: "File taxes" }]);
    await syncDevices(deviceA);
    await setTaskDone(deviceA, taskId, true);
    dropNextPushResponse(deviceA);
    await syncDevices(deviceA);
    const restartedDevice = await restartTestApp(deviceA);
    await setTaskDone(restartedDevice, taskId, false);

    await syncDevices(restartedDevice, deviceB);

    expect(getStoredTask(deviceB, taskId).isDone).toBe(false);
  });

  test("does not discard another device's edit of the new task", async () => {
    const [taskId] = await seedTasks(deviceA, [{ title: "File taxes" }]);
    dropNextPushResponse(deviceA);
    await syncDevices(deviceA, deviceB);
    await setTaskDone(deviceB, taskId, true);
    deviceA.services.setCurrentTime("2027-01-11T12:00");
    await updateTask(deviceA, taskId, { note: "Later note" });

    await syncDevices(deviceB, deviceA);

    expect(getStoredTask(deviceA, taskId)).toMatchObject({
      isDone: true,
      note: "Later note",
    });
  });
});

test("a push that never reached the server is delivered by the next sync", async () => {
  await seedTasks(deviceA, [{ title: "File taxes" }]);
  interceptNextPush(deviceA, throwNetworkError);

  await syncDevices(deviceA, deviceA, deviceB);

  expect(getTaskTitles(deviceB)).toEqual(["File taxes"]);
});

describe("a record that the server refuses", () => {
  let invalidTaskId;

  beforeEach(async () => {
    [invalidTaskId] = await seedTasks(deviceA, [
      { title: "Invalid", sourceCaptureId: "not a UUID" },
      { title: "Valid" },
    ]);
    await syncDevices(deviceA, deviceB);
  });

  test("blocks no other", () => {
    expect(getTaskTitles(deviceB)).toEqual(["Valid"]);
  });

  test("is reported by its title", () => {
    expect(getSyncState(deviceA)).toMatchObject({
      waitingCount: 0,
      refusedCount: 1,
      refusedTaskTitle: "Invalid",
    });
  });

  test("syncs once it is corrected", async () => {
    await updateTask(deviceA, invalidTaskId, { sourceCaptureId: null });

    await syncDevices(deviceA, deviceB);

    expect(getTaskTitles(deviceB)).toEqual(["Invalid", "Valid"]);
  });
});

test("a week that is too large for a request is refused and blocks nothing", async () => {
  await seedTasks(
    deviceA,
    createDrafts(270, { note: "税".repeat(MAX_NOTE_LENGTH) }),
  );
  await wrapUpWeek(deviceA);

  await syncDevices(deviceA);

  expect(getSyncState(deviceA)).toMatchObject({
    failure: null,
    waitingCount: 0,
    refusedCount: 1,
  });
});
