import {
  getStoredTask,
  getStoredTasks,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { setUpSyncServer, syncDevices } from "../../../dev/testing/syncDevices";
import { getNextOccurrenceId } from "../../domain/recurrence/occurrence";
import { deleteStep, setStepDone } from "../../store/stepActions";
import { setTaskDone, updateTask } from "../../store/taskActions";
import { setTaskTags } from "../../store/taskTagActions";

const { createDevices } = setUpSyncServer();

const NEXT_OCCURRENCE = {
  title: "Water plants",
  deadline: "2027-01-22",
  deferredUntil: "2027-01-18",
  recurrenceRule: "weekly:5",
  deletedAt: null,
  steps: [{ text: "Fill the can" }, { text: "Balcony" }],
  tagIds: [expect.any(String)],
};

let deviceA;
let deviceB;
let taskId;
let nextId;

beforeEach(async () => {
  [deviceA, deviceB] = await createDevices(2);
  [taskId] = await seedTasks(deviceA, [
    {
      title: "Water plants",
      deadline: "2027-01-15",
      recurrenceRule: "weekly:5",
      steps: ["Fill the can", "Balcony"],
      tagNames: ["Home"],
    },
  ]);
  nextId = getNextOccurrenceId(taskId);
  await syncDevices(deviceA, deviceB);
  deviceA.services.setCurrentTime("2027-01-15T10:00");
  deviceB.services.setCurrentTime("2027-01-15T11:00");
});

function getOpenTasks(device) {
  return getStoredTasks(device).filter((task) => !task.isDone);
}

function expectOpenTasksOnBothDevices(expectedTasks) {
  expect(getOpenTasks(deviceA)).toMatchObject(expectedTasks);
  expect(getOpenTasks(deviceB)).toEqual(getOpenTasks(deviceA));
}

async function completeOnBothDevices() {
  await setTaskDone(deviceA, taskId, true);
  await setTaskDone(deviceB, taskId, true);
}

async function setDoneAndSync(isDone) {
  await setTaskDone(deviceA, taskId, isDone);
  await syncDevices(deviceA, deviceB);
}

describe.each(["A", "B"])("when device %s syncs first", (firstDeviceName) => {
  function syncBothDevices() {
    return firstDeviceName === "A"
      ? syncDevices(deviceA, deviceB, deviceA, deviceB)
      : syncDevices(deviceB, deviceA, deviceB, deviceA);
  }

  test("two offline completions leave one next occurrence", async () => {
    await completeOnBothDevices();

    await syncBothDevices();

    expectOpenTasksOnBothDevices([NEXT_OCCURRENCE]);
  });

  test("edits of the two offline copies of an occurrence are merged", async () => {
    await completeOnBothDevices();
    await setStepDone(
      deviceA,
      getStoredTask(deviceA, nextId).steps[0].id,
      true,
    );
    await updateTask(deviceB, nextId, { note: "Buy fertiliser" });

    await syncBothDevices();

    expectOpenTasksOnBothDevices([
      { note: "Buy fertiliser", steps: [{ isDone: true }, { isDone: false }] },
    ]);
  });

  test("an Undo on one device keeps the occurrence of the other's completion", async () => {
    await completeOnBothDevices();
    await setTaskDone(deviceB, taskId, false);

    await syncBothDevices();

    expectOpenTasksOnBothDevices([NEXT_OCCURRENCE]);
  });

  test("a step ticked offline is still ticked when a removed occurrence is revived", async () => {
    await setDoneAndSync(true);
    const [step] = getStoredTask(deviceA, nextId).steps;
    await setStepDone(deviceA, step.id, true);
    await setTaskDone(deviceB, taskId, false);
    await syncBothDevices();

    await setDoneAndSync(true);

    expectOpenTasksOnBothDevices([
      { steps: [{ isDone: true }, { isDone: false }] },
    ]);
  });

  test("reopening on one device keeps an occurrence that the other has edited", async () => {
    await setDoneAndSync(true);
    await updateTask(deviceA, nextId, { note: "Buy fertiliser" });
    await setTaskDone(deviceB, taskId, false);

    await syncBothDevices();

    expect(getStoredTask(deviceB, nextId)).toMatchObject({
      ...NEXT_OCCURRENCE,
      note: "Buy fertiliser",
    });
  });
});

test("reopening removes the next occurrence from the other device", async () => {
  await setDoneAndSync(true);

  await setDoneAndSync(false);

  expectOpenTasksOnBothDevices([{ id: taskId }]);
});

test("completing again revives the next occurrence on the other device", async () => {
  await setDoneAndSync(true);
  await setDoneAndSync(false);

  await setDoneAndSync(true);

  expectOpenTasksOnBothDevices([NEXT_OCCURRENCE]);
});

test("what was removed between an Undo and a second completion does not return", async () => {
  await setDoneAndSync(true);
  await setTaskDone(deviceA, taskId, false);
  await deleteStep(deviceA, getStoredTask(deviceA, taskId).steps[0].id);
  await setTaskTags(deviceA, taskId, []);

  await setDoneAndSync(true);

  expectOpenTasksOnBothDevices([{ steps: [{ text: "Balcony" }], tagIds: [] }]);
});
