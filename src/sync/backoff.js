const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The random part keeps devices from retrying at the same instant. */
export function getRetryDelay(failureCount) {
  const maxDelay = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return (maxDelay * (1 + Math.random())) / 2;
}
