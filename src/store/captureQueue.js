export function startCaptureQueue() {
  return () => {};
}
