import {
  exportBackupText,
  restoreBackupText,
} from "../../../dev/testing/backups";
import { getStoredTask } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  getTaskTitles,
  setUpSyncServer,
  syncDevices,
} from "../../../dev/testing/syncDevices";
import { getNextOccurrenceId } from "../../domain/recurrence/occurrence";
import { deleteTask, purgeTasks } from "../binActions";
import { setTaskDone } from "../taskActions";

const { createDevices } = setUpSyncServer();

let phone;
let newPhone;
let taskId;
let backupText;

// The backup holds the done task and its next occurrence.
beforeEach(async () => {
  [phone, newPhone] = await createDevices(2);
  [taskId] = await seedTasks(phone, [
    {
      title: "Water plants",
      recurrenceRule: "daily",
      steps: ["Fill the can"],
      tagNames: ["Home"],
    },
  ]);
  await setTaskDone(phone, taskId, true);
  backupText = await exportBackupText(phone);
});

test("a purged occurrence returns with its steps and tags", async () => {
  const occurrence = getStoredTask(phone, getNextOccurrenceId(taskId));
  await deleteTask(phone, occurrence);
  await purgeTasks(phone, [occurrence.id]);

  await restoreBackupText(phone, backupText);

  expect(getStoredTask(phone, occurrence.id)).toMatchObject({
    steps: [{ text: "Fill the can" }],
    tagIds: occurrence.tagIds,
  });
});

test("a task reopened since does not regain its next occurrence", async () => {
  await setTaskDone(phone, taskId, false);

  await restoreBackupText(phone, backupText);

  expect(getTaskTitles(phone)).toEqual(["Water plants"]);
});

test("a task reopened in the cloud does not regain its next occurrence", async () => {
  await setTaskDone(phone, taskId, false);

  await restoreBackupText(newPhone, backupText);
  await syncDevices(phone, newPhone);

  expect(getTaskTitles(newPhone)).toEqual(["Water plants"]);
});
