import { Router } from "express";

import { authenticateRequest } from "./accounts.mjs";
import { ApiError } from "./errors.mjs";
import {
  getSchemaReference,
  getValidationMessage,
  openApi,
  validateValue,
} from "./validation.mjs";

const PAGE_SIZE = 500;
const REVISION_SCHEMA = { type: "integer", minimum: 0 };
const { PushRequest } = openApi.components.schemas;
// Unlike PushRequest, this leaves the records unchecked, so that an invalid one blocks no other.
const PUSH_ENVELOPE_SCHEMA = {
  ...PushRequest,
  properties: {
    ...PushRequest.properties,
    records: {
      type: "object",
      propertyNames: {
        enum: ["week", "task", "step", "tag", "taskTag", "usage"],
      },
      additionalProperties: {
        type: "array",
        items: { type: "object", required: ["id"] },
      },
    },
  },
};

const getRowKey = ({ kind, record }) => `${kind}:${record.id}`;

function isNewerRecord(record, storedRecord) {
  if (record.updatedAt !== storedRecord.updatedAt) {
    return record.updatedAt > storedRecord.updatedAt;
  }
  return record.purgedAt !== null && storedRecord.purgedAt === null;
}

function parseRecords(recordsByKind) {
  const schema = getSchemaReference("RecordsByKind");
  const rows = [];
  const rejected = [];
  for (const [kind, records] of Object.entries(recordsByKind)) {
    for (const record of records) {
      const message = getValidationMessage(schema, { [kind]: [record] });
      if (message) {
        rejected.push({ kind, id: record.id, message });
      } else {
        rows.push({ kind, record });
      }
    }
  }
  return { rows, rejected };
}

function checkForConflict(account, since, row) {
  const storedRow = account.rowByKey.get(getRowKey(row));
  if (storedRow?.revision > since) {
    throw new ApiError(
      409,
      "sync_conflict",
      `${getRowKey(row)} changed after since=${since}`,
    );
  }
}

function storeRowIfNewer(account, row) {
  const storedRow = account.rowByKey.get(getRowKey(row));
  if (!storedRow || isNewerRecord(row.record, storedRow.record)) {
    account.revision += 1;
    account.rowByKey.set(getRowKey(row), {
      ...row,
      revision: account.revision,
    });
  }
}

export const syncRouter = Router();

syncRouter.get("/sync", (request, response) => {
  const account = authenticateRequest(request);
  const since = validateValue(
    REVISION_SCHEMA,
    Number(request.query.since ?? 0),
  );
  const rows = [...account.rowByKey.values()]
    .filter((row) => row.revision > since)
    .sort((a, b) => a.revision - b.revision)
    .slice(0, PAGE_SIZE);

  const records = {};
  for (const { kind, record } of rows) {
    records[kind] ??= [];
    records[kind].push(record);
  }
  const cursor = rows.at(-1)?.revision ?? since;
  response.json({ records, cursor, hasMore: cursor < account.revision });
});

syncRouter.post("/sync", (request, response) => {
  const account = authenticateRequest(request);
  const { pushId, since, records } = validateValue(
    PUSH_ENVELOPE_SCHEMA,
    request.body,
  );
  const { rows, rejected } = parseRecords(records);
  if (account.storedPushIds.has(pushId)) {
    response.json({ cursor: since, rejected });
    return;
  }

  const hasPulledEverything = since === account.revision;
  rows.forEach((row) => checkForConflict(account, since, row));
  rows.forEach((row) => storeRowIfNewer(account, row));
  account.storedPushIds.add(pushId);
  account.events.emit("change");
  response.json({
    cursor: hasPulledEverything ? account.revision : since,
    rejected,
  });
});
