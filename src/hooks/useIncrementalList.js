import { startTransition, useEffect, useMemo, useState } from "react";

export const BATCH_SIZE = 8;
const BATCH_DELAY_MS = 50;

/**
 * Returns a prefix of the stable array `items` that grows in batches, so that no render mounts more
 * than BATCH_SIZE rows. The stable function `getKey` returns an item's React key.
 */
export function useIncrementalList(items, getKey) {
  const [mountedKeys, setMountedKeys] = useState(() => new Set());
  const newItems = items.filter((item) => !mountedKeys.has(getKey(item)));
  const hasNewItems = newItems.length > 0;
  const endIndex =
    newItems.length > BATCH_SIZE
      ? items.indexOf(newItems[BATCH_SIZE])
      : items.length;
  const prefix = useMemo(() => items.slice(0, endIndex), [items, endIndex]);

  useEffect(() => {
    if (!hasNewItems) return;
    const timeoutId = setTimeout(
      () => startTransition(() => setMountedKeys(new Set(prefix.map(getKey)))),
      BATCH_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [hasNewItems, prefix, getKey]);

  return prefix;
}
