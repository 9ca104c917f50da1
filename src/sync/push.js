import { postRecords } from "../api/sync";
import { getValue, setValue } from "../db/keyValues";
import {
  CURSOR_KEY,
  PENDING_PUSH_KEY,
  getCursor,
  getWaitingRecords,
  markRecordRefused,
  markRecordsPushed,
} from "../db/sync";
import { RECORD_KINDS } from "../domain/records";

const MAX_BATCH_RECORDS = 500;
// Small enough for a slow connection to send within the request timeout.
const TARGET_BATCH_BYTES = 1_000_000;
// Leaves room for the rest of a request under the server's limit of 8 MiB.
const MAX_RECORD_BYTES = 8_000_000;

const textEncoder = new TextEncoder();

function getByteCount(record) {
  return textEncoder.encode(JSON.stringify(record)).length;
}

/** Returns the next dirty records by kind. A record above TARGET_BATCH_BYTES is sent alone. */
async function collectBatch(transaction) {
  const records = {};
  let recordCount = 0;
  let batchBytes = 0;
  for (const kind of RECORD_KINDS) {
    for (const record of await getWaitingRecords(
      transaction,
      kind,
      MAX_BATCH_RECORDS - recordCount,
    )) {
      const byteCount = getByteCount(record);
      if (byteCount > MAX_RECORD_BYTES) {
        await markRecordRefused(
          transaction,
          kind,
          record,
          `byteCount=${byteCount} exceeds MAX_RECORD_BYTES=${MAX_RECORD_BYTES}`,
        );
        continue;
      }
      if (recordCount > 0 && batchBytes + byteCount > TARGET_BATCH_BYTES)
        return records;
      records[kind] ??= [];
      records[kind].push(record);
      recordCount += 1;
      batchBytes += byteCount;
    }
  }
  return records;
}

/** Stores and returns the next push request, or returns null if no record is waiting. */
export function createPendingPush(client) {
  return client.write(async (transaction) => {
    const records = await collectBatch(transaction);
    if (Object.keys(records).length === 0) return null;
    const push = {
      pushId: client.createId(),
      since: await getCursor(transaction),
      records,
    };
    await setValue(transaction, PENDING_PUSH_KEY, push);
    return push;
  });
}

/** Returns the push request whose response never arrived, or null. */
export function getPendingPush(client) {
  return client.read((connection) => getValue(connection, PENDING_PUSH_KEY));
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

/** Sends `push`. Returns false if the server has changes to its records that must be pulled first. */
export async function sendPendingPush(client, push) {
  const response = await postRecords(client, push).catch((error) => {
    if (error.code === "sync_conflict") return null;
    throw error;
  });
  await client.write(async (transaction) => {
    if (response) await storePushResponse(transaction, push, response);
    await setValue(transaction, PENDING_PUSH_KEY, null);
  });
  return response !== null;
}
