import { MAX_STEPS_PER_TASK } from "../limits";

const createFailure = (icon, message, canRetry = true) => ({
  icon,
  message,
  canRetry,
});

const TIMEOUT = createFailure("clock", "The AI took too long to answer.");
const UNAVAILABLE = createFailure(
  "cloud-off",
  "The AI isn’t available right now.",
);

const FAILURES_BY_CODE = {
  offline: createFailure(
    "wifi-off",
    "You’re offline, and AI plans need a connection.",
  ),
  unreachable: createFailure(
    "cloud-off",
    "Couldn’t reach Quadrille. Check your connection.",
  ),
  timeout: TIMEOUT,
  ai_timeout: TIMEOUT,
  ai_invalid_output: createFailure(
    "alert-circle",
    "The AI’s answer didn’t make sense.",
  ),
  rate_limited: createFailure(
    "clock",
    "The AI is busy. Give it a little while.",
  ),
  ai_refused: createFailure(
    "slash",
    "The AI won’t help with this as it’s worded.",
  ),
  ai_not_configured: createFailure(
    "slash",
    "AI plans aren’t switched on for this app.",
    false,
  ),
  plan_full: createFailure(
    "list",
    `A plan can have up to ${MAX_STEPS_PER_TASK} steps. Delete some to make room.`,
    false,
  ),
};

/** Returns `{ icon, message, canRetry }` for the error `code` of a plan or revision request. */
export function describePlanFailure(code) {
  return FAILURES_BY_CODE[code] ?? UNAVAILABLE;
}
