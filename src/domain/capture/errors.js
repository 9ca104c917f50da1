/** A capture exceeds a limit in limits.js. `limitName` is "length" or "items". */
export class CaptureLimitError extends Error {
  constructor(limitName, actualValue, limit) {
    super(`Capture ${limitName}=${actualValue} exceeds limit=${limit}`);
    this.name = "CaptureLimitError";
    this.limitName = limitName;
  }
}
