/** The one error type of the API. `message` and the values of `fields` are written for the user. */
export class ApiError extends Error {
  constructor({ code, message, fields = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.status = status;
  }
}

export function createOfflineError() {
  return new ApiError({
    code: 'offline',
    message: "You're offline. Check your connection and try again.",
  });
}

export function createTimeoutError() {
  return new ApiError({ code: 'timeout', message: 'That took too long. Please try again.' });
}

/** Converts a non-2xx reply. A `body` that is not a refusal, such as a proxy's page, is ignored. */
export function createResponseError(status, body) {
  if (body?.code && body?.message) {
    return new ApiError({
      code: body.code,
      message: body.message,
      fields: body.fields ?? {},
      status,
    });
  }
  return new ApiError({
    code: 'server_error',
    message: 'Something went wrong on our side. Please try again.',
    status,
  });
}

/** True when the server says that the resource is deleted or hidden from this user. */
export function isUnavailableError(error) {
  return error?.status === 403 || error?.status === 404;
}

/** Returns text for the user, which never includes the message of a programming error. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
