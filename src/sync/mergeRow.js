import {
  isRevertedOccurrence,
  isUneditedOccurrence,
} from "../domain/recurrence/occurrence";

const COMPLETION_FIELDS = ["isDone", "doneAt"];

/** Returns the fields of `record` in groups that are always taken from the same side. */
function getFieldGroups({ updatedAt, ...record }) {
  return Object.keys(record).map((field) =>
    COMPLETION_FIELDS.includes(field) ? COMPLETION_FIELDS : [field],
  );
}

function haveDifferentFields(a, b, fields) {
  return fields.some(
    (field) => JSON.stringify(a[field]) !== JSON.stringify(b[field]),
  );
}

function acceptPulledRecord(pulled) {
  return { record: pulled, isDirty: false, syncedCopy: null };
}

/** Returns a dirty row of `record` that is new enough to replace `pulled` on the server. */
export function overridePulledRecord(record, pulled) {
  const updatedAt = Math.max(record.updatedAt, pulled.updatedAt) + 1;
  return {
    record: { ...record, updatedAt },
    isDirty: true,
    syncedCopy: pulled,
  };
}

function mergeFields({ record: local, syncedCopy }, pulled) {
  const isLocalNewer = local.updatedAt > pulled.updatedAt;
  const localFields = getFieldGroups(local)
    .filter((fields) => haveDifferentFields(local, syncedCopy, fields))
    .filter(
      (fields) =>
        isLocalNewer || !haveDifferentFields(pulled, syncedCopy, fields),
    )
    .flat();

  if (!haveDifferentFields(local, pulled, localFields))
    return acceptPulledRecord(pulled);
  const localValues = Object.fromEntries(
    localFields.map((field) => [field, local[field]]),
  );
  return overridePulledRecord(
    { ...pulled, ...localValues, updatedAt: local.updatedAt },
    pulled,
  );
}

/** The server's rule: the newer record wins, and on a tie only a tombstone replaces content. */
function keepNewerRecord(localRow, pulled) {
  const local = localRow.record;
  const isLocalNewer =
    local.updatedAt === pulled.updatedAt
      ? local.purgedAt && !pulled.purgedAt
      : local.updatedAt > pulled.updatedAt;
  return isLocalNewer
    ? { ...localRow, syncedCopy: pulled }
    : acceptPulledRecord(pulled);
}

function mergePulledTombstone(localRow, tombstone) {
  const isRestored =
    localRow.syncedCopy.deletedAt && !localRow.record.deletedAt;
  // "Delete now" advances updatedAt to purgedAt; the 7-day purge does not.
  const isAutomaticPurge = tombstone.purgedAt > tombstone.updatedAt;
  return (isRestored && isAutomaticPurge) || isRevertedOccurrence(tombstone)
    ? overridePulledRecord(localRow.record, tombstone)
    : keepNewerRecord(localRow, tombstone);
}

function mergeLocalTombstone(localRow, pulled) {
  const isWrittenElsewhere = pulled.updatedAt !== localRow.syncedCopy.updatedAt;
  return isRevertedOccurrence(localRow.record) && isWrittenElsewhere
    ? acceptPulledRecord(pulled)
    : keepNewerRecord(localRow, pulled);
}

/** Without a synced copy, a local record may be a stale one from a backup rather than a change. */
function mergeWholeRecords(localRow, pulled) {
  return isUneditedOccurrence(localRow.record) && !pulled.purgedAt
    ? acceptPulledRecord(pulled)
    : keepNewerRecord(localRow, pulled);
}

/** Returns the row to store when the record `pulled` meets `localRow`, which may be undefined. */
export function mergeRow(localRow, pulled) {
  if (!localRow?.isDirty) return acceptPulledRecord(pulled);
  if (!localRow.syncedCopy) return mergeWholeRecords(localRow, pulled);
  if (localRow.record.purgedAt) return mergeLocalTombstone(localRow, pulled);
  if (pulled.purgedAt) return mergePulledTombstone(localRow, pulled);
  if (localRow.syncedCopy.purgedAt) return mergeWholeRecords(localRow, pulled);
  return mergeFields(localRow, pulled);
}
