import { getWaitingRecords, markRecordRefused } from "../db/sync";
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

/**
 * Returns the next dirty records by kind, after those of an unacknowledged `previousBatch`.
 * A record above TARGET_BATCH_BYTES is sent alone.
 */
export async function collectBatch(transaction, previousBatch = {}) {
  const records = {};
  let recordCount = 0;
  let batchBytes = 0;
  for (const kind of RECORD_KINDS) {
    for (const record of await getWaitingRecords(
      transaction,
      kind,
      MAX_BATCH_RECORDS - recordCount,
      previousBatch[kind]?.length ?? 0,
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
