import { classifyEntry } from "../classifyText";
import {
  compareFingerprints,
  Similarity,
} from "../duplicates/compareFingerprints";
import { createFingerprint } from "../duplicates/fingerprint";
import { parseOutline } from "../outline/parseOutline";
import { findSchedule } from "../schedule/findSchedule";

const MIN_CORRECTED_WORD_LENGTH = 4;

/** A provider may correct a word, shorten a line or keep a mark's word in the title. */
function isRewording(fingerprintA, fingerprintB) {
  if (!fingerprintA || !fingerprintB) return false;
  const [shorter, longer] = [
    fingerprintA.split(" "),
    fingerprintB.split(" "),
  ].sort((a, b) => a.length - b.length);
  return (
    shorter.every((token) => longer.includes(token)) ||
    compareFingerprints(
      fingerprintA,
      fingerprintB,
      MIN_CORRECTED_WORD_LENGTH,
    ) !== Similarity.DIFFERENT
  );
}

/**
 * Returns a Map from entry to the item that represents it. An item represents one entry, so an
 * unstarred "call Sam" cannot stand in for "★ call Sam about the lease".
 */
function pairEntries(entries, items, context) {
  const fingerprintsByTitle = new Map();
  const getFingerprint = ({ title }) => {
    if (!fingerprintsByTitle.has(title))
      fingerprintsByTitle.set(
        title,
        createFingerprint(findSchedule(title, context)?.remainingText || title),
      );
    return fingerprintsByTitle.get(title);
  };
  const predicatesByStrictness = [
    (entry, item) =>
      entry.title === item.title &&
      entry.isUrgent === item.isUrgent &&
      entry.isDone === item.isDone,
    (entry, item) =>
      entry.isUrgent === item.isUrgent &&
      getFingerprint(entry) === getFingerprint(item),
    (entry, item) => getFingerprint(entry) === getFingerprint(item),
    (entry, item) =>
      entry.isUrgent &&
      isRewording(getFingerprint(entry), getFingerprint(item)),
  ];

  const itemsByEntry = new Map();
  const unpairedItems = [...items];
  for (const isMatch of predicatesByStrictness) {
    for (const entry of entries.filter((entry) => !itemsByEntry.has(entry))) {
      const index = unpairedItems.findIndex((item) => isMatch(entry, item));
      if (index >= 0)
        itemsByEntry.set(entry, unpairedItems.splice(index, 1)[0]);
    }
  }
  return itemsByEntry;
}

/** Returns `items` with each starred line of `context.rawText` present and marked urgent. */
export function restoreUrgentItems(items, context) {
  const entries = parseOutline(context.rawText ?? "", context);
  const urgentEntries = entries.filter((entry) => entry.isUrgent);
  if (urgentEntries.length === 0) return items;

  const itemsByEntry = pairEntries(entries, items, context);
  const urgentItems = new Set(
    urgentEntries.map((entry) => itemsByEntry.get(entry)),
  );
  const omittedItems = urgentEntries
    .filter((entry) => !itemsByEntry.has(entry))
    .map((entry, index) => ({
      id: `restored-${index}`,
      isDone: entry.isDone,
      ...classifyEntry(entry, new Map(), context),
    }));
  return [
    ...items.map((item) =>
      urgentItems.has(item) ? { ...item, isUrgent: true } : item,
    ),
    ...omittedItems,
  ];
}
