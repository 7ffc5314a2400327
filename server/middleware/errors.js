// Turns every failure into the API's JSON refusal.
const { finished } = require('node:stream');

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

// The refusal is sent at once, but the response ends only after the rest of the upload has been
// discarded. Ending earlier can close the socket, and the client would see a reset instead.
function sendRefusal(req, res, refusal) {
  const body = Buffer.from(JSON.stringify(refusal));
  res.type('json').set('Content-Length', body.length).write(body);
  finished(req.resume(), () => res.end());
}

function createErrorHandler(logger) {
  return function handleError(error, req, res, _next) {
    const isClientDisconnect = error === res.locals.signal?.reason;
    if (isClientDisconnect) return;

    const { status, code, message, details, cause } = convertToApiError(error);
    if (cause) logger.error({ error: redactError(cause) }, message);
    if (code === 'busy') res.set('Retry-After', String(BUSY_RETRY_AFTER_SECONDS));
    res.locals.errorCode = code;
    res.status(status);
    sendRefusal(req, res, { error: { code, message }, ...details });
  };
}

module.exports = { createErrorHandler, rejectUnknownRoute };
