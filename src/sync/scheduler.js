import { getRetryDelay } from "./backoff";

const BATCH_DELAY_MS = 300;

/** Calls `attemptSync` one run at a time, and again with backoff whenever it resolves to false. */
export function createScheduler(attemptSync) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isStopped = false;
  let failureCount = 0;
  let timeoutId = null;

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  async function executeRun() {
    isRunQueued = false;
    cancelTimeout();
    if (isStopped) return;
    failureCount = (await attemptSync()) ? 0 : failureCount + 1;
    if (failureCount > 0 && !isStopped) {
      cancelTimeout();
      timeoutId = setTimeout(runNow, getRetryDelay(failureCount));
    }
  }

  /** Resolves after a run that starts after this call. Calls during a run share the next one. */
  function runNow() {
    if (!isRunQueued) lastRun = lastRun.then(executeRun);
    isRunQueued = true;
    return lastRun;
  }

  return {
    runNow,

    /** Runs after a short delay, unless a run or a retry is already scheduled. */
    runSoon() {
      timeoutId ??= setTimeout(runNow, BATCH_DELAY_MS);
    },

    stop() {
      isStopped = true;
      cancelTimeout();
    },
  };
}
