import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createTestApp,
  getStoredTask,
} from "../../../dev/testing/createTestApp";
import { openNodeConnection } from "../../../dev/testing/nodeSqlite";
import { seedTasks } from "../../../dev/testing/seedTasks";
import { pullChanges } from "../../sync/pull";
import { createPendingPush, getPendingPush } from "../../sync/push";
import { createSyncClient } from "../../sync/syncClient";
import { deleteTask, purgeExpiredTasks, purgeTasks } from "../binActions";
import { deleteAllData } from "../deleteDataActions";
import { setTextDraft } from "../textDraftStore";

let directory;
let app;
let taskId;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), "quadrille-"));
  const connection = openNodeConnection(join(directory, "app.db"));
  app = await createTestApp({ openConnection: async () => connection });
  [taskId] = await seedTasks(app, [
    { title: "Secret title", note: "Secret note", steps: ["Secret step"] },
    { title: "Buy milk" },
  ]);
  await setTextDraft(app, taskId, "change", "Secret draft");
  await deleteTask(app, getStoredTask(app, taskId));
  app.services.setCurrentTime("2027-01-19T09:00");
});

afterEach(() => rmSync(directory, { recursive: true }));

function findSecretsInFiles() {
  return ["app.db", "app.db-wal"].flatMap(
    (name) =>
      readFileSync(join(directory, name), "latin1").match(/secret \w+/gi) ?? [],
  );
}

const createClient = () =>
  createSyncClient(app, "token", new AbortController().signal);

describe.each([
  ["Delete now", () => purgeTasks(app, [taskId])],
  ["the automatic purge", () => purgeExpiredTasks(app)],
  ["Delete all data", () => deleteAllData(app)],
])("%s", (_, eraseTask) => {
  test("leaves no content in the database files", async () => {
    await eraseTask();

    expect(findSecretsInFiles()).toEqual([]);
  });

  test("leaves no content in a push that got no response", async () => {
    await createPendingPush(createClient());

    await eraseTask();

    expect(JSON.stringify(await getPendingPush(createClient()))).not.toMatch(
      /secret/i,
    );
  });
});

test("a purge keeps the other records of a push that got no response", async () => {
  const { pushId } = (await createPendingPush(createClient())).push;

  await purgeTasks(app, [taskId]);

  expect(await getPendingPush(createClient())).toMatchObject({
    pushId,
    records: { task: [{ title: "Buy milk" }] },
  });
});

test("a pulled purge leaves no content in the database files", async () => {
  const now = app.services.getCurrentTime();
  const createTombstone = ({ id }) => ({
    id,
    updatedAt: now,
    deletedAt: now,
    purgedAt: now,
  });
  const task = getStoredTask(app, taskId);
  const records = {
    task: [createTombstone(task)],
    step: task.steps.map(createTombstone),
  };
  jest
    .spyOn(app.services.httpClient, "get")
    .mockResolvedValue({ data: { records, cursor: 1, hasMore: false } });

  await pullChanges(createClient());

  expect(findSecretsInFiles()).toEqual([]);
});
