/*
 * `context` is `{ rawText, kind, capturedAt, locale, weekStartsOn, tasks, tags }`, where `kind` is
 * "text", "voice" or "photo". Its optional `answers` maps a Question's id to an option index, and
 * its optional `separateItemIds` names the items that the user adds whatever they match.
 */
export { buildReview } from "./buildReview";
export { classifyText } from "./classifyText";
export { createFingerprint } from "./duplicates/fingerprint";
export { classifyTask } from "./zones/chooseZone";
