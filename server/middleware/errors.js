// Turns every failure into the API's JSON refusal.
const { ApiError, redactError } = require('../lib/errors');
const { createNotAnImageError } = require('../lib/photo');
const { ImageDecodeError, ReaderBusyError } = require('../lib/reader');

const BUSY_RETRY_AFTER_SECONDS = 5;

function rejectUnknownRoute() {
  throw new ApiError('not_found', 'No route matches this method and path');
}

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof ImageDecodeError) return createNotAnImageError();
  if (error instanceof ReaderBusyError) return new ApiError('busy', 'The photo reader is busy');
  return new ApiError('internal_error', 'Internal server error', { cause: error });
}

function createErrorHandler(logger) {
  return function handleError(error, _req, res, _next) {
    const isClientDisconnect = error === res.locals.signal?.reason;
    if (isClientDisconnect) return;

    const { status, code, message, details, cause } = convertToApiError(error);
    if (cause) logger.error({ error: redactError(cause) }, message);
    if (code === 'busy') res.set('Retry-After', String(BUSY_RETRY_AFTER_SECONDS));
    res.locals.errorCode = code;
    res.status(status).json({ error: { code, message }, ...details });
  };
}

module.exports = { createErrorHandler, rejectUnknownRoute };
