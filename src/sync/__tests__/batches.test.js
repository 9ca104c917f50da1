import { seedTasks } from "../../../dev/testing/seedTasks";
import {
  dropNextPushResponse,
  setUpSyncServer,
  syncDevices,
} from "../../../dev/testing/syncDevices";
import { updateTask } from "../../store/taskActions";
import { readAllRecords } from "./readAllRecords";

const TASKS = Array.from({ length: 1100 }, (_, index) => ({
  title: `Task ${index}`,
}));

const { createDevices } = setUpSyncServer();

let deviceA;
let deviceB;
let taskIds;

beforeEach(async () => {
  [deviceA, deviceB] = await createDevices(2);
  taskIds = await seedTasks(deviceA, TASKS);
});

test("three batches send each record once", async () => {
  const post = jest.spyOn(deviceA.services.httpClient, "post");

  await syncDevices(deviceA);

  expect(
    post.mock.calls.flatMap(([, { records }]) =>
      records.task.map((task) => task.id),
    ),
  ).toEqual(taskIds);
});

test("three batches arrive whole after a lost response", async () => {
  dropNextPushResponse(deviceA);

  await syncDevices(deviceA, deviceA, deviceB);

  expect(await readAllRecords(deviceB)).toEqual(await readAllRecords(deviceA));
});

test("a batch that was read before an edit is not sent", async () => {
  const post = jest.spyOn(deviceA.services.httpClient, "post");
  deviceA.services.httpClient.interceptors.response.use(async (response) => {
    if (post.mock.calls.length === 1)
      await updateTask(deviceA, taskIds[600], { title: "Edited" });
    return response;
  });

  await syncDevices(deviceA);

  expect(JSON.stringify(post.mock.calls)).not.toContain('"Task 600"');
});
