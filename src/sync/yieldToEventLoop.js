/** Lets a request that has just started go out, and pending taps run, before a long computation. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
