import { loadSampleAccount } from "../../../dev/sampleAccount";
import { createEmail } from "../../../dev/testing/apiServer";
import {
  createTestApp,
  getStoredTasks,
} from "../../../dev/testing/createTestApp";
import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  getSyncState,
  getTaskTitles,
  setUpSyncServer,
  syncDevices,
  throwNetworkError,
} from "../../../dev/testing/syncDevices";
import { getToast } from "../../../dev/testing/toasts";
import { waitForState } from "../../../dev/testing/waitForState";
import { RECORD_KINDS } from "../../domain/records";
import { sortCapture } from "../captureQueue";
import { deleteAllData, deleteCloudData } from "../deleteDataActions";
import { addDraftPhoto, submitDraft } from "../draftActions";
import { moveTask } from "../taskActions";
import { getTextDraft, setTextDraft } from "../textDraftStore";

const { createDevice } = setUpSyncServer();

let email;
let device;

beforeEach(async () => {
  email = createEmail();
  device = await createDevice(email);
  await seedTasks(device, [{ title: "File taxes" }]);
  await syncDevices(device);
});

function getNonEmptyTableNames(app) {
  return app.database.read(async (connection) => {
    const tables = await connection.getAllAsync(
      "SELECT name FROM pragma_table_list WHERE name NOT LIKE 'sqlite%'",
      [],
    );
    const names = [];
    for (const { name } of tables) {
      if (await connection.getFirstAsync(`SELECT 1 FROM ${name}`, []))
        names.push(name);
    }
    return names;
  });
}

test.each([deleteCloudData, deleteAllData])(
  "%p empties the cloud",
  async (deleteData) => {
    await deleteData(device);

    const newDevice = await createDevice(email);
    await syncDevices(newDevice);
    expect(getTaskTitles(newDevice)).toEqual([]);
  },
);

test.each([deleteCloudData, deleteAllData])(
  "%p removes the token",
  async (deleteData) => {
    await deleteData(device);

    expect(await device.services.tokenStorage.getToken()).toBeNull();
    expect(getSyncState(device).isEnabled).toBe(false);
  },
);

test("deleteCloudData keeps the local data", async () => {
  await deleteCloudData(device);

  expect(getTaskTitles(device)).toEqual(["File taxes"]);
});

describe("deleteAllData", () => {
  test("empties every table without an account or a connection", async () => {
    const app = await createTestApp();
    await loadSampleAccount(app);

    await deleteAllData(app);

    expect(await getNonEmptyTableNames(app)).toEqual([]);
  });

  test("empties the Board", async () => {
    await deleteAllData(device);

    expect(getTaskTitles(device)).toEqual([]);
  });

  test("reports every kind as changed, so that open screens reload", async () => {
    const app = await createTestApp();
    const listener = jest.fn();
    app.database.addCommitListener(({ kinds }) => listener([...kinds]));

    await deleteAllData(app);

    expect(listener).toHaveBeenCalledWith(RECORD_KINDS);
  });

  test("deletes the photos", async () => {
    const { photoStorage } = device.services;
    await photoStorage.savePhoto("photo", "page.jpg");

    await deleteAllData(device);

    expect(photoStorage.photosById.size).toBe(0);
  });

  test("deletes the last exported backup", async () => {
    const { backupFiles } = device.services;
    await backupFiles.shareFile({ name: "backup.json" });

    await deleteAllData(device);

    expect(backupFiles.sharedFile).toBeNull();
  });

  test("discards unsaved text", async () => {
    const [taskId] = await seedTasks(device, [{ title: "Report" }]);
    await setTextDraft(device, taskId, "note", "Call the accountant");

    await deleteAllData(device);

    expect(getTextDraft(device, taskId, "note")).toBe("");
  });

  test("removes a visible Undo", async () => {
    await moveTask(device, getStoredTasks(device)[0], 1);

    await deleteAllData(device);

    expect(getToast(device)).toBeNull();
  });

  test("cancels a scan that is being uploaded", async () => {
    const { httpClient, network } = device.services;
    let uploadSignal;
    jest
      .spyOn(httpClient, "postForm")
      .mockImplementation((path, body, { signal }) => {
        uploadSignal = signal;
        return deleteAllData(device).then(throwNetworkError);
      });
    network.setIsOnline(true);
    await addDraftPhoto(device, "file:page.jpg");

    await sortCapture(device, (await submitDraft(device)).id);

    expect(uploadSignal.aborted).toBe(true);
  });

  test("cancels the reminders", async () => {
    const { services, stores } = device;
    await seedTasks(device, [
      { title: "Call Sam", deadline: "2027-01-15T17:00" },
    ]);
    await waitForState(
      stores.reminders,
      ({ reminders }) => reminders.length > 0,
    );

    await deleteAllData(device);
    await waitForState(
      stores.reminders,
      ({ reminders }) => reminders.length === 0,
    );

    expect(await services.notifier.getScheduledTaskIds()).toEqual([]);
  });

  test("stores nothing from a pull that was already answered", async () => {
    const newDevice = await createDevice(email);
    newDevice.services.httpClient.interceptors.response.use(
      async (response) => {
        if (response.config.url === "/sync") await deleteAllData(newDevice);
        return response;
      },
    );

    await syncDevices(newDevice);

    expect(getTaskTitles(newDevice)).toEqual([]);
  });

  test("rejects and deletes nothing if the cloud cannot be reached", async () => {
    device.services.httpClient.interceptors.request.use(throwNetworkError);

    await expect(deleteAllData(device)).rejects.toMatchObject({
      code: "unreachable",
    });

    expect(getTaskTitles(device)).toEqual(["File taxes"]);
  });

  test("rejects and deletes nothing if the token is refused", async () => {
    await deleteCloudData(await createDevice(email));

    await expect(deleteAllData(device)).rejects.toMatchObject({
      code: "unauthorized",
    });

    expect(getTaskTitles(device)).toEqual(["File taxes"]);
  });
});
