import { startTransition, useEffect, useState } from "react";

const BATCH_SIZE = 12;
const BATCH_DELAY_MS = 50;

/** Returns a prefix of `items` that grows in batches, so that no render mounts many rows. */
export function useIncrementalList(items, initialCount) {
  const [count, setCount] = useState(initialCount);
  // One batch of spare capacity lets added items appear without a delay.
  const isComplete = count >= items.length + BATCH_SIZE;

  useEffect(() => {
    if (isComplete) return;
    const timeoutId = setTimeout(
      () => startTransition(() => setCount(count + BATCH_SIZE)),
      BATCH_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [count, isComplete]);

  return items.slice(0, count);
}
