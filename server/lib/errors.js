// The API's refusals, and the form in which any other error may be logged.

const STATUS_BY_CODE = {
  invalid_request: 400,
  quota_used: 402,
  not_found: 404,
  too_large: 413,
  not_an_image: 415,
  no_drink_found: 422,
  no_menu_found: 422,
  purchase_not_valid: 422,
  rate_limited: 429,
  internal_error: 500,
  busy: 503,
  billing_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client, with `details` beside them. */
class ApiError extends Error {
  constructor(code, message, { details, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.details = details;
  }
}

/** Returns `error` for the log, without its message, which can quote a menu or a token. */
function redactError(error) {
  const stackLines = String(error.stack).replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: error.code,
    status: error.status ?? error.httpStatusCode,
    frames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith('at ')),
  };
}

module.exports = { ApiError, redactError };
