import { postRecords } from "../api/sync";
import { getValue, setValue } from "../db/keyValues";
import {
  CURSOR_KEY,
  PENDING_PUSH_KEY,
  getChangeCount,
  getCursor,
  markRecordRefused,
  markRecordsPushed,
} from "../db/sync";
import { collectBatch } from "./collectBatch";
import { yieldToEventLoop } from "./yieldToEventLoop";

/** Stores the request for `records`. Returns `{ push, changeCount }`, or null without records. */
async function storePendingPush(client, transaction, records) {
  if (Object.keys(records).length === 0) return null;
  const push = {
    pushId: client.createId(),
    since: await getCursor(transaction),
    records,
  };
  await setValue(transaction, PENDING_PUSH_KEY, push);
  return { push, changeCount: await getChangeCount(transaction) };
}

export function createPendingPush(client) {
  return client.write(async (transaction) =>
    storePendingPush(client, transaction, await collectBatch(transaction)),
  );
}

/** Returns the push request whose response never arrived, or null. */
export function getPendingPush(client) {
  return client.read((connection) => getValue(connection, PENDING_PUSH_KEY));
}

/** Returns null if the server has changes to the records that must be pulled first. */
function sendPush(client, push) {
  return postRecords(client, push).catch((error) => {
    if (error.code === "sync_conflict") return null;
    throw error;
  });
}

async function storePushResponse(transaction, push, { cursor, rejected }) {
  for (const [kind, records] of Object.entries(push.records)) {
    const acceptedRecords = [];
    for (const record of records) {
      const rejection = rejected.find(
        (entry) => entry.kind === kind && entry.id === record.id,
      );
      if (rejection)
        await markRecordRefused(transaction, kind, record, rejection.message);
      else acceptedRecords.push(record);
    }
    await markRecordsPushed(transaction, kind, acceptedRecords);
  }
  await setValue(transaction, CURSOR_KEY, cursor);
}

async function finishPush(transaction, push, response) {
  if (response) await storePushResponse(transaction, push, response);
  await setValue(transaction, PENDING_PUSH_KEY, null);
}

export async function repeatUnansweredPush(client) {
  const push = await getPendingPush(client);
  if (!push) return;
  const response = await sendPush(client, push);
  await client.write((transaction) => finishPush(transaction, push, response));
}

async function prefetchNextBatch(client, push) {
  await yieldToEventLoop();
  return client.write((transaction) => collectBatch(transaction, push.records));
}

/** Pushes until no record is waiting, reading each batch during the previous request. Returns false on a conflict. */
export async function pushChanges(client) {
  let pending = await createPendingPush(client);
  while (pending) {
    const { push, changeCount } = pending;
    const [response, nextBatch] = await Promise.all([
      sendPush(client, push),
      prefetchNextBatch(client, push),
    ]);
    pending = await client.write(async (transaction) => {
      const isNextBatchStale =
        (await getChangeCount(transaction)) !== changeCount;
      await finishPush(transaction, push, response);
      if (!response) return null;
      return storePendingPush(
        client,
        transaction,
        isNextBatchStale ? await collectBatch(transaction) : nextBatch,
      );
    });
    if (!response) return false;
  }
  return true;
}
