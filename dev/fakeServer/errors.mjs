export class ApiError extends Error {
  constructor(status, code, message) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export class InvalidRequestError extends ApiError {
  constructor(message) {
    super(422, "invalid_request", message);
  }
}

/** Converts an error of Express's body parsers, or an unexpected one, to an ApiError. */
function convertError(error) {
  if (error.status === 413) {
    return new ApiError(413, "payload_too_large", error.message);
  }
  return error.status < 500
    ? new InvalidRequestError(error.message)
    : new ApiError(500, "internal_error", error.message);
}

export function sendError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message } =
    error instanceof ApiError ? error : convertError(error);
  response.status(status).json({ error: code, message });
}
