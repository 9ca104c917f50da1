import {
  createEmail,
  createNodeWebSocket,
} from "../../../dev/testing/apiServer";
import { restartTestApp } from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  dropNextPullResponse,
  getSyncState,
  getTaskTitles,
  setUpSyncServer,
  syncDevices,
} from "../../../dev/testing/syncDevices";
import { waitForState } from "../../../dev/testing/waitForState";
import { setSyncEnabled } from "../accountActions";
import { deleteCloudData } from "../deleteDataActions";
import { syncNow } from "../syncStore";

const { createDevice } = setUpSyncServer();

let email;
let sender;

beforeEach(async () => {
  email = createEmail();
  sender = await createDevice(email);
  await seedTasks(sender, [{ title: "File taxes" }]);
});

async function createOnlineDevice(options) {
  const device = await createDevice(email, options);
  device.services.network.setIsOnline(true);
  await syncNow(device);
  return device;
}

async function waitForTaskTitles(device) {
  await waitForState(device.stores.board, (state) => state.tasksById.size > 0);
  return getTaskTitles(device);
}

test("syncs at start", async () => {
  const device = await createOnlineDevice();
  await syncDevices(sender);

  const restartedDevice = await restartTestApp(device);

  expect(await waitForTaskTitles(restartedDevice)).toEqual(["File taxes"]);
});

test.each(["enterForeground", "enterBackground"])(
  "syncs on %s",
  async (eventName) => {
    const device = await createOnlineDevice();
    await syncDevices(sender);

    device.services.lifecycle[eventName]();

    expect(await waitForTaskTitles(device)).toEqual(["File taxes"]);
  },
);

test("syncs on entering the foreground", async () => {
  const device = await createOnlineDevice();
  await syncDevices(sender);

  device.services.lifecycle.enterForeground();

  expect(await waitForTaskTitles(device)).toEqual(["File taxes"]);
});

test("syncs on reconnect", async () => {
  const device = await createDevice(email);
  await syncDevices(sender);

  device.services.network.setIsOnline(true);

  expect(await waitForTaskTitles(device)).toEqual(["File taxes"]);
});

test("an edit reaches a device with a WebSocket without a manual sync", async () => {
  const receiver = await createOnlineDevice({
    createWebSocket: createNodeWebSocket,
  });
  const editor = await createOnlineDevice();

  await seedTasks(editor, [{ title: "Call Sam" }]);

  expect(await waitForTaskTitles(receiver)).toEqual(["Call Sam"]);
});

test("a device with a WebSocket is signed out when the cloud data is deleted elsewhere", async () => {
  const device = await createDevice(email, {
    createWebSocket: createNodeWebSocket,
  });

  await deleteCloudData(sender);
  await waitForState(device.stores.sync, (state) => !state.isEnabled);

  expect(getSyncState(device).account.status).toBe("signedOut");
});

test("a failed run reports the failure and the waiting changes", async () => {
  dropNextPullResponse(sender);

  await syncDevices(sender);

  expect(getSyncState(sender)).toMatchObject({
    isSyncing: false,
    failure: "server",
    waitingCount: 1,
  });
});

test("a paused device sends nothing, also after a restart", async () => {
  const receiver = await createDevice(email);
  await setSyncEnabled(sender, false);

  await syncDevices(await restartTestApp(sender), receiver);

  expect(getTaskTitles(receiver)).toEqual([]);
});

test("changes made while paused are sent once sync is on again", async () => {
  const receiver = await createDevice(email);
  await setSyncEnabled(sender, false);
  await seedTasks(sender, [{ title: "Call Sam" }]);

  await setSyncEnabled(sender, true);
  await syncDevices(sender, receiver);

  expect(getTaskTitles(receiver)).toEqual(["Call Sam", "File taxes"]);
});
