import fc from "fast-check";
import {
  exportBackupText,
  restoreBackupText,
} from "../../../dev/testing/backups";
import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { recordsArbitrary } from "../../../dev/testing/recordArbitraries";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { setUpSyncServer, syncDevices } from "../../../dev/testing/syncDevices";
import { getUnpurgedRecords } from "../../db/backup";
import { deleteTask, purgeTasks } from "../binActions";
import { updateTask } from "../taskActions";

const { createDevice, createDevices } = setUpSyncServer();

test("the file holds no token or sync state", async () => {
  const device = await createDevice();
  await syncDevices(device);

  expect(await exportBackupText(device)).toBe(
    await exportBackupText(await createTestApp()),
  );
});

test("every restored record reaches another device", async () => {
  const [phone, tablet] = await createDevices(2);
  const file = JSON.parse(await exportBackupText(phone));
  for (const records of fc.sample(recordsArbitrary, { seed: 3, numRuns: 10 }))
    await restoreBackupText(phone, JSON.stringify({ ...file, records }));

  await syncDevices(phone, tablet);

  const syncedRecords = await tablet.database.read(getUnpurgedRecords);
  expect(syncedRecords.task).not.toEqual([]);
  expect(syncedRecords).toEqual(await phone.database.read(getUnpurgedRecords));
});

test("an old backup on a new device does not overwrite a later edit in the cloud", async () => {
  const [oldPhone, newPhone] = await createDevices(2);
  const [taskId] = await seedTasks(oldPhone, [{ title: "File taxes" }]);
  const text = await exportBackupText(oldPhone);
  await updateTask(oldPhone, taskId, { title: "File VAT" });
  newPhone.services.setCurrentTime("2027-02-01T09:00");

  await restoreBackupText(newPhone, text);
  await syncDevices(oldPhone, newPhone);

  expect(getStoredTask(newPhone, taskId).title).toBe("File VAT");
});

test("a restored task beats its tombstone in the cloud", async () => {
  const [phone, tablet] = await createDevices(2);
  const [taskId] = await seedTasks(phone, [
    { title: "File taxes", steps: ["Sort receipts"] },
  ]);
  const text = await exportBackupText(phone);
  await deleteTask(phone, getStoredTask(phone, taskId));
  await purgeTasks(phone, [taskId]);
  await syncDevices(phone, tablet);

  await restoreBackupText(phone, text);
  await syncDevices(phone, tablet);

  expect(getStoredTask(tablet, taskId)).toMatchObject({
    deletedAt: null,
    steps: [{ text: "Sort receipts" }],
  });
});
