import { once } from "node:events";

import WebSocket from "ws";

import { setUpFakeServer } from "./fakeServerClient";

const BASE_FIELDS = {
  id: crypto.randomUUID(),
  updatedAt: 100,
  deletedAt: null,
  purgedAt: null,
};
const RECORD = { ...BASE_FIELDS, feature: "scan", usedAt: 100 };
const NEWER_RECORD = { ...RECORD, updatedAt: 101 };
const TOMBSTONE = { ...BASE_FIELDS, deletedAt: 100, purgedAt: 100 };

const { getUrl, sendRequest, signIn } = setUpFakeServer();

let token;

beforeEach(async () => {
  token = await signIn();
});

async function pushRecords(since, usage, pushId = crypto.randomUUID()) {
  const json = { pushId, since, records: { usage } };
  return (await sendRequest("POST", "/sync", { token, json })).body;
}

async function pullRecords(since) {
  return (await sendRequest("GET", `/sync?since=${since}`, { token })).body;
}

async function openLiveConnection() {
  const socket = new WebSocket(getUrl("/sync/live"));
  await once(socket, "open");
  socket.send(JSON.stringify({ token }));
  await once(socket, "message");
  return socket;
}

test("returns a pushed record", async () => {
  await pushRecords(0, [RECORD]);

  expect(await pullRecords(0)).toEqual({
    records: { usage: [RECORD] },
    cursor: 1,
    hasMore: false,
  });
});

test("returns no record of another account", async () => {
  await pushRecords(0, [RECORD]);

  token = await signIn();

  expect((await pullRecords(0)).records).toEqual({});
});

test("returns pages of 500 records", async () => {
  await pushRecords(
    0,
    Array.from({ length: 500 }, () => ({ ...RECORD, id: crypto.randomUUID() })),
  );
  await pushRecords(500, [RECORD]);

  expect(await pullRecords(0)).toMatchObject({ cursor: 500, hasMore: true });
});

test("rejects a cursor that is not a number", async () => {
  expect((await pullRecords("latest")).error).toBe("invalid_request");
});

test.each([
  ["a newer record wins", NEWER_RECORD, NEWER_RECORD],
  ["an older record loses", { ...RECORD, updatedAt: 99 }, RECORD],
  ["the stored record wins a tie", { ...RECORD, feature: "aiPlan" }, RECORD],
  ["a tombstone wins a tie", TOMBSTONE, TOMBSTONE],
])("%s", async (name, pushedRecord, expected) => {
  const { cursor } = await pushRecords(0, [RECORD]);

  await pushRecords(cursor, [pushedRecord]);

  expect((await pullRecords(0)).records.usage).toEqual([expected]);
});

test("reports a conflict with a record that changed after the cursor", async () => {
  await pushRecords(0, [RECORD]);

  expect((await pushRecords(0, [NEWER_RECORD])).error).toBe("sync_conflict");
});

test("accepts a repeated push without a conflict", async () => {
  const pushId = crypto.randomUUID();
  await pushRecords(0, [RECORD], pushId);

  expect(await pushRecords(0, [RECORD], pushId)).toEqual({
    cursor: 0,
    rejected: [],
  });
});

test("rejects an invalid record and stores the others", async () => {
  expect(await pushRecords(0, [{ id: "invalid" }, RECORD])).toMatchObject({
    cursor: 1,
    rejected: [{ kind: "usage", id: "invalid" }],
  });
});

test("sends the new revision over the live connection", async () => {
  const socket = await openLiveConnection();
  const nextMessage = once(socket, "message");

  await pushRecords(0, [RECORD]);

  const [frame] = await nextMessage;
  socket.close();
  expect(JSON.parse(frame)).toEqual({ revision: 1 });
});

test("closes the live connection of a deleted account with code 4401", async () => {
  const closeEvent = once(await openLiveConnection(), "close");

  await sendRequest("DELETE", "/me/data", { token });

  const [closeCode] = await closeEvent;
  expect(closeCode).toBe(4401);
});
