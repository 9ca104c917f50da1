/*
 * `context` is `{ rawText, kind, capturedAt, locale, weekStartsOn, tasks, tags, answers }`, where
 * `kind` is "text", "voice" or "photo" and `answers` maps a Question's id to an option index.
 */
export { buildReview } from "./buildReview";
export { classifyText } from "./classifyText";
export { createFingerprint } from "./duplicates/fingerprint";
export { classifyTask } from "./zones/chooseZone";
