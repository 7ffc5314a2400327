// Parses a multipart body into memory, so that a photo is never written to disk. A request is
// admitted by its declared size before any of it is buffered, which bounds memory in a burst.
const { promisify } = require('node:util');

const multer = require('multer');

const { ApiError } = require('../lib/errors');
const { MAX_PHOTO_BYTES } = require('../lib/photo');
const { createUploadAdmission } = require('../lib/uploadAdmission');

const MAX_FIELD_BYTES = 128 * 1024;
const MAX_FIELD_COUNT = 8;
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + MAX_FIELD_COUNT * MAX_FIELD_BYTES;
const BYTE_LIMIT_BY_ERROR_CODE = {
  LIMIT_FILE_SIZE: MAX_PHOTO_BYTES,
  LIMIT_FIELD_VALUE: MAX_FIELD_BYTES,
};
// These may also arrive as file parts, which is how FormData sends a Blob of type application/json.
const TEXT_FILE_FIELDS = ['context', 'menuText'];

function createTooLargeError(fieldName, byteLimit) {
  return new ApiError('too_large', `${fieldName}: Exceeds ${byteLimit} bytes`);
}

function reserveBodyBytes(res, bodyBytes) {
  if (bodyBytes > MAX_BODY_BYTES) {
    throw new ApiError(
      'too_large',
      `body: Exceeds ${MAX_BODY_BYTES} bytes, of which photo may take ${MAX_PHOTO_BYTES}`,
    );
  }
  res.locals.reservation.growTo(bodyBytes);
}

// A chunked body declares no size, so its reservation grows as it arrives.
function pipeToParser(req, multipartParser) {
  let receivedBytes = 0;
  req.pipe(multipartParser);
  req.on('data', (chunk) => {
    receivedBytes += chunk.length;
    try {
      if (!multipartParser.destroyed) reserveBodyBytes(req.res, receivedBytes);
    } catch (error) {
      multipartParser.destroy(error);
    }
  });
}

const readMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    streamHandler: pipeToParser,
    limits: {
      fileSize: MAX_PHOTO_BYTES,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
      fieldNestingDepth: 0,
      files: MAX_FIELD_COUNT,
    },
  }).fields(['photo', ...TEXT_FILE_FIELDS].map((name) => ({ name, maxCount: 1 }))),
);

function convertMultipartError(error) {
  if (error instanceof ApiError) return error;
  if (!(error instanceof multer.MulterError)) {
    return new ApiError('invalid_request', 'body: Malformed multipart data');
  }
  const byteLimit = BYTE_LIMIT_BY_ERROR_CODE[error.code];
  if (byteLimit) return createTooLargeError(error.field, byteLimit);
  return new ApiError('invalid_request', `${error.field ?? 'body'}: ${error.message}`);
}

function copyTextFilesToBody(req) {
  for (const fieldName of TEXT_FILE_FIELDS) {
    const file = req.files[fieldName]?.[0];
    if (!file) continue;
    if (file.size > MAX_FIELD_BYTES) throw createTooLargeError(fieldName, MAX_FIELD_BYTES);
    req.body[fieldName] = new TextDecoder().decode(file.buffer);
  }
}

/** Returns middleware that sets `req.body` and, for a `photo` part, `res.locals.photo`. */
function createUploadParser({ memoryLimitBytes, readerCapacity }) {
  const createReservation = createUploadAdmission({ memoryLimitBytes, readerCapacity });

  return async function parseUpload(req, res, next) {
    if (!req.is('multipart/form-data')) {
      throw new ApiError('invalid_request', 'Content-Type: Expected multipart/form-data');
    }
    res.locals.reservation = createReservation();
    res.once('close', res.locals.reservation.release);
    reserveBodyBytes(res, Number(req.get('Content-Length') ?? 0));
    try {
      await readMultipartBody(req, res);
    } catch (error) {
      throw convertMultipartError(error);
    }
    copyTextFilesToBody(req);
    res.locals.photo = req.files.photo?.[0].buffer;
    next();
  };
}

module.exports = { createUploadParser };
