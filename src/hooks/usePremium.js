/** Returns how many more times `feature` can be used this calendar week; Infinity without a limit. */
export function useRemainingUses() {
  return Infinity;
}

/** Returns the lowest `sequenceNumber` that the plan can open. Closed weeks below it are locked. */
export function useFirstUnlockedSequenceNumber() {
  return 1;
}
