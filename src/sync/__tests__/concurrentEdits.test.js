import { getStoredTask } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  interceptNextPush,
  setUpSyncServer,
  syncDevices,
} from "../../../dev/testing/syncDevices";
import { getBoardTasks } from "../../store/boardStore";
import { setTaskDone, updateTask } from "../../store/taskActions";
import { wrapUpWeek } from "../../store/wrapUpActions";

const { createDevices } = setUpSyncServer();

let deviceA;
let deviceB;
let taskId;

beforeEach(async () => {
  [deviceA, deviceB] = await createDevices(2);
  [taskId] = await seedTasks(deviceA, [{ title: "File taxes" }]);
  await syncDevices(deviceA, deviceB);
});

function editTaskAt(device, time, changes) {
  device.services.setCurrentTime(time);
  return updateTask(device, taskId, changes);
}

function expectTaskOnBothDevices(expectedFields) {
  expect(getStoredTask(deviceA, taskId)).toMatchObject(expectedFields);
  expect(getStoredTask(deviceB, taskId)).toEqual(
    getStoredTask(deviceA, taskId),
  );
}

test("a note edited on A and the task ticked on B both survive", async () => {
  await updateTask(deviceA, taskId, { note: "Receipts are in the drawer" });
  await setTaskDone(deviceB, taskId, true);

  await syncDevices(deviceA, deviceB, deviceA);

  expectTaskOnBothDevices({ note: "Receipts are in the drawer", isDone: true });
});

test.each([
  ["first", "2027-01-11T12:00", "Title from A"],
  ["last", "2027-01-11T10:00", "Title from B"],
])(
  "the newer edit of one field wins when it is pushed %s",
  async (_, timeOnA, expectedTitle) => {
    await editTaskAt(deviceA, timeOnA, { title: "Title from A" });
    await editTaskAt(deviceB, "2027-01-11T11:00", { title: "Title from B" });

    await syncDevices(deviceA, deviceB, deviceA);

    expectTaskOnBothDevices({ title: expectedTitle });
  },
);

test("an edit pushed between another device's pull and push survives", async () => {
  await editTaskAt(deviceB, "2027-01-11T10:00", { note: "Note from B" });
  await editTaskAt(deviceA, "2027-01-11T11:00", { title: "Title from A" });
  interceptNextPush(deviceA, () => syncDevices(deviceB));

  await syncDevices(deviceA, deviceB);

  expectTaskOnBothDevices({ title: "Title from A", note: "Note from B" });
});

test("an edit made while its row is being pushed is saved and pushed too", async () => {
  await updateTask(deviceA, taskId, { note: "Call the" });
  interceptNextPush(deviceA, () =>
    updateTask(deviceA, taskId, { note: "Call the accountant" }),
  );

  await syncDevices(deviceA, deviceB);

  expectTaskOnBothDevices({ note: "Call the accountant" });
});

test.each([
  ["behind", "2027-01-10T09:00"],
  ["ahead", "2027-01-12T09:00"],
])(
  "edits converge in the order they were made with a clock a day %s",
  async (_, timeOnB) => {
    await editTaskAt(deviceB, timeOnB, {
      title: "Title from B",
      note: "Note from B",
    });
    await syncDevices(deviceB, deviceA);
    await updateTask(deviceA, taskId, { title: "Title from A" });

    await syncDevices(deviceA, deviceB);

    expectTaskOnBothDevices({ title: "Title from A", note: "Note from B" });
  },
);

test("both devices wrap up offline and end with one week and each task once", async () => {
  await seedTasks(deviceA, [{ title: "Done on A", isDone: true }]);
  await seedTasks(deviceB, [{ title: "Done on B", isDone: true }]);
  await wrapUpWeek(deviceA);
  await wrapUpWeek(deviceB);

  await syncDevices(deviceA, deviceB, deviceA);

  for (const device of [deviceA, deviceB]) {
    const weeks = await device.database.read((connection) =>
      connection.getAllAsync("SELECT * FROM weekSummaries", []),
    );
    expect(weeks).toMatchObject([{ startDate: "2027-01-11", doneCount: 2 }]);
    expect(getBoardTasks(device)).toMatchObject([
      { title: "File taxes", rolloverCount: 1 },
    ]);
  }
});
