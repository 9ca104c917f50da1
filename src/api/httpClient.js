import axios from "axios";

const REQUEST_TIMEOUT_MS = 30_000;

/**
 * A failed request. `code` is the server's error code, or one of "unreachable", "timeout",
 * "cancelled" and "unexpected_response".
 */
export class ApiError extends Error {
  constructor(code, message, response) {
    super(message);
    this.name = "ApiError";
    this.code = code;

    this.retryAfterSeconds =
      Number(response?.headers["retry-after"]) || undefined;
  }
}

function recordStartTime(config) {
  return { ...config, startTime: performance.now() };
}

/** On Android, React Native reports an expired timeout as a plain network error. */
function hasTimedOut({ code, config }) {
  if (code === "ETIMEDOUT") return true;
  return (
    Boolean(config) && performance.now() - config.startTime >= config.timeout
  );
}

function getErrorCode(error) {
  if (axios.isCancel(error)) return "cancelled";
  if (!error.response) return hasTimedOut(error) ? "timeout" : "unreachable";
  return typeof error.response.data?.error === "string"
    ? error.response.data.error
    : "unexpected_response";
}

/** @param {import("axios").AxiosError<import("./schema").components["schemas"]["ErrorResponse"]>} error */
function throwApiError(error) {
  throw new ApiError(
    getErrorCode(error),
    error.response?.data?.message ?? error.message,
    error.response,
  );
}

/** Rejects a successful response that is not JSON, such as the login page of a captive portal. */
function requireJsonBody(response) {
  if (response.status !== 204 && typeof response.data !== "object") {
    throw new ApiError(
      "unexpected_response",
      `Response with status=${response.status} is not JSON`,
      response,
    );
  }
  return response;
}

/** Returns an axios instance for the API at `baseURL`. It rejects only with ApiError. */
export function createHttpClient(baseURL) {
  const httpClient = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  httpClient.interceptors.request.use(recordStartTime);
  httpClient.interceptors.response.use(requireJsonBody, throwApiError);
  return httpClient;
}
