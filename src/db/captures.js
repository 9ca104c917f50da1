import { getValue, setValue } from "./keyValues";

/*
 * A capture is `{ id, kind, rawText, photoIds, status, error, review, createdAt }`. `kind` is "text",
 * "voice" or "photo". `status` is "pending", "failed" or "review"; a capture stays "pending" while it
 * is sorted, so one interrupted by a kill is sorted again. It is deleted when added or discarded.
 */

const DRAFT_KEY = "captureDraft";

export const EMPTY_DRAFT = { text: "", photoIds: [], isDictated: false };

/** Returns the captures, oldest first. */
export async function getCaptures(connection) {
  const rows = await connection.getAllAsync(
    "SELECT * FROM captures ORDER BY createdAt, id",
    [],
  );
  return rows.map((row) => ({
    ...row,
    photoIds: JSON.parse(row.photoIds),
    review: JSON.parse(row.review),
  }));
}

export async function saveCapture(transaction, capture) {
  const {
    id,
    kind,
    rawText,
    photoIds = [],
    status = "pending",
    error = null,
    review = null,
    createdAt,
  } = capture;
  await transaction.runAsync(
    "INSERT OR REPLACE INTO captures VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
    [
      id,
      kind,
      rawText,
      JSON.stringify(photoIds),
      status,
      error,
      JSON.stringify(review),
      createdAt,
    ],
  );
}

/** Returns whether the capture existed. */
export async function deleteCapture(transaction, captureId) {
  const { changes } = await transaction.runAsync(
    "DELETE FROM captures WHERE id = ?",
    [captureId],
  );
  return changes > 0;
}

export async function getDraft(connection) {
  return (await getValue(connection, DRAFT_KEY)) ?? EMPTY_DRAFT;
}

export function saveDraft(transaction, draft) {
  return setValue(transaction, DRAFT_KEY, draft);
}
