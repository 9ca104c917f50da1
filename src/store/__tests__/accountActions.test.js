import { createEmail } from "../../../dev/testing/apiServer";
import { restartTestApp } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  getSyncState,
  getTaskTitles,
  setUpSyncServer,
  syncDevices,
} from "../../../dev/testing/syncDevices";
import { signOut } from "../accountActions";
import { deleteCloudData } from "../deleteDataActions";

const { createDevice, signInDevice } = setUpSyncServer();

let email;
let device;
let taskId;

beforeEach(async () => {
  email = createEmail();
  device = await createDevice(email);
  [taskId] = await seedTasks(device, [{ title: "File taxes" }]);
  await syncDevices(device);
});

async function getCloudTaskTitles(accountEmail) {
  const newDevice = await createDevice(accountEmail);
  await syncDevices(newDevice);
  return getTaskTitles(newDevice);
}

test("a fresh install erases nothing", async () => {
  const freshDevice = await createDevice(email);

  await syncDevices(freshDevice, device);

  expect(getTaskTitles(device)).toEqual(["File taxes"]);
  expect(getTaskTitles(freshDevice)).toEqual(["File taxes"]);
});

test("signing in again after deleting cloud data uploads everything", async () => {
  await deleteCloudData(device);

  await signInDevice(device, email);
  await syncDevices(device);

  expect(await getCloudTaskTitles(email)).toEqual(["File taxes"]);
});

test("signing in again to the same account sends only the changes made since", async () => {
  await signOut(device);
  await seedTasks(device, [{ title: "Call Sam" }]);

  await signInDevice(device, email);
  await device.database.read(() => {});

  expect(getSyncState(device).waitingCount).toBe(1);
});

test("signing in to another account pulls all of its records", async () => {
  const otherDevice = await createDevice();
  await seedTasks(otherDevice, [{ title: "Call Sam" }]);
  await syncDevices(otherDevice);
  await signOut(otherDevice);

  await signInDevice(otherDevice, email);
  await syncDevices(otherDevice);

  expect(getTaskTitles(otherDevice)).toEqual(["Call Sam", "File taxes"]);
});

test("account B cannot read account A's rows", async () => {
  expect(await getCloudTaskTitles(createEmail())).toEqual([]);
});

test("account B cannot change account A's rows", async () => {
  const otherDevice = await createDevice(createEmail(), {
    currentTime: "2027-01-12T09:00",
  });
  await seedTasks(otherDevice, [{ id: taskId, title: "Overwritten" }]);

  await syncDevices(otherDevice);

  expect(await getCloudTaskTitles(email)).toEqual(["File taxes"]);
});

test("a 401 signs out of sync and keeps the local data", async () => {
  await deleteCloudData(await createDevice(email));

  await syncDevices(device);

  expect(getSyncState(device)).toMatchObject({
    isEnabled: false,
    account: { status: "signedOut" },
  });
  expect(getTaskTitles(device)).toEqual(["File taxes"]);
});

test("signing out removes the token", async () => {
  await signOut(device);

  expect(await device.services.tokenStorage.getToken()).toBeNull();
});

test.each([
  ["missing", async () => null],
  [
    "unreadable",
    () => Promise.reject(new Error("The keychain is unavailable")),
  ],
])("the app starts signed out if the token is %s", async (_, getToken) => {
  device.services.tokenStorage.getToken = getToken;

  const restartedDevice = await restartTestApp(device);

  expect(getSyncState(restartedDevice).account.status).toBe("signedOut");
});
