import { verifySignInCode } from "../../../src/api/auth";
import { getUnpurgedRecords } from "../../../src/db/backup";
import { signIn } from "../../../src/store/accountActions";
import { deleteTask, purgeTasks } from "../../../src/store/binActions";
import { deleteCloudData } from "../../../src/store/deleteDataActions";
import { syncNow } from "../../../src/store/syncStore";
import { loadSampleAccount } from "../../sampleAccount";
import { createEmail, createNodeWebSocket } from "../../testing/apiServer";
import { createTestApp } from "../../testing/createTestApp";
import { seedTasks } from "../../testing/seedTasks";
import {
  getSyncState,
  getTaskTitles,
  syncDevices,
} from "../../testing/syncDevices";
import { waitForState } from "../../testing/waitForState";
import { SIGN_IN_CODE, setUpFakeServer } from "./fakeServerClient";

const { getUrl } = setUpFakeServer();

let phone;
let tablet;

async function createDevice(email) {
  const app = await createTestApp({
    apiUrl: getUrl("/").origin,
    createWebSocket: createNodeWebSocket,
  });
  const request = { email, code: SIGN_IN_CODE };
  await signIn(app, await verifySignInCode(app.services.httpClient, request));
  await syncNow(app);
  return app;
}

beforeEach(async () => {
  const email = createEmail();
  phone = await createDevice(email);
  tablet = await createDevice(email);
});

test("the sample account reaches another device", async () => {
  await loadSampleAccount(phone);

  await syncDevices(phone, tablet);

  expect(await tablet.database.read(getUnpurgedRecords)).toEqual(
    await phone.database.read(getUnpurgedRecords),
  );
});

test("an edit arrives without a manual sync", async () => {
  await seedTasks(phone, [{ title: "File taxes" }]);

  await waitForState(tablet.stores.board, (state) => state.tasksById.size > 0);

  expect(getTaskTitles(tablet)).toEqual(["File taxes"]);
});

test("a purge reaches another device", async () => {
  const [id] = await seedTasks(phone, [
    { title: "File taxes" },
    { title: "Buy milk" },
  ]);
  await deleteTask(phone, { id });
  await syncDevices(phone, tablet);

  await purgeTasks(phone, [id]);
  await syncDevices(phone, tablet);

  expect(getTaskTitles(tablet)).toEqual(["Buy milk"]);
});

test("deleting the cloud data signs another device out", async () => {
  await deleteCloudData(phone);

  await waitForState(tablet.stores.sync, (state) => !state.isEnabled);

  expect(getSyncState(tablet).account.status).toBe("signedOut");
});
