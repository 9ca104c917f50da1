import { fetchPage } from "../api/sync";
import { setValue } from "../db/keyValues";
import { getRowsById, storeRows } from "../db/records";
import { CURSOR_KEY, getCursor, getIdsWithUnpurgedTask } from "../db/sync";
import { truncateWriteAheadLog } from "../db/writeAheadLog";
import { CHILD_KINDS, RECORD_KINDS } from "../domain/records";
import { mergeRow, overridePulledRecord } from "./mergeRow";
import { mergeDuplicateTags } from "./mergeTags";
import { yieldToEventLoop } from "./yieldToEventLoop";

const getIds = (records) => records.map((record) => record.id);

/**
 * Returns the ids of the steps or TaskTags that another device purged together with a task that a
 * Restore or an edit has kept. A task's tombstone always has a lower revision than its children's.
 */
async function findRetainedChildIds(transaction, kind, records) {
  if (!CHILD_KINDS.includes(kind)) return new Set();
  const tombstones = records.filter(
    (record) => record.purgedAt && !record.deletedAt,
  );
  return getIdsWithUnpurgedTask(transaction, kind, getIds(tombstones));
}

async function mergeRecords(transaction, kind, records) {
  const localRows = await getRowsById(transaction, kind, getIds(records));
  const retainedIds = await findRetainedChildIds(transaction, kind, records);
  const rows = records.map((pulled) => {
    const localRow = localRows.get(pulled.id);
    return retainedIds.has(pulled.id)
      ? overridePulledRecord(localRow.record, pulled)
      : mergeRow(localRow, pulled);
  });
  await storeRows(transaction, kind, rows);
}

async function storePage(transaction, { records, cursor, hasMore }) {
  for (const kind of RECORD_KINDS) {
    if (records[kind]) await mergeRecords(transaction, kind, records[kind]);
  }
  if (!hasMore) await mergeDuplicateTags(transaction);
  await setValue(transaction, CURSOR_KEY, cursor);
}

function hasTombstone({ records }) {
  return Object.values(records)
    .flat()
    .some((record) => record.purgedAt);
}

async function commitPage(client, page) {
  await yieldToEventLoop();
  await client.write((transaction) => storePage(transaction, page));
  if (hasTombstone(page)) await truncateWriteAheadLog(client);
}

/** Merges the server's changes, in one transaction per page together with its cursor. */
export async function pullChanges(client) {
  const since = await client.read(getCursor);
  let page = await fetchPage(client, since);
  // The next page downloads while this one is merged.
  while (page.hasMore)
    [page] = await Promise.all([
      fetchPage(client, page.cursor),
      commitPage(client, page),
    ]);
  if (page.cursor > since) await commitPage(client, page);
}
