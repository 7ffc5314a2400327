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

const readMultipartBody = promisify(
  multer({
    storage: multer.memoryStorage(),
    limits: {
      files: 1,
      fileSize: MAX_PHOTO_BYTES,
      fields: MAX_FIELD_COUNT,
      fieldSize: MAX_FIELD_BYTES,
      fieldNestingDepth: 0,
    },
  }).single('photo'),
);

function convertMultipartError(error) {
  if (!(error instanceof multer.MulterError)) {
    return new ApiError('invalid_request', 'body: Malformed multipart data');
  }
  const byteLimit = BYTE_LIMIT_BY_ERROR_CODE[error.code];
  if (byteLimit) return new ApiError('too_large', `${error.field}: Exceeds ${byteLimit} bytes`);
  return new ApiError('invalid_request', `${error.field ?? 'body'}: ${error.message}`);
}

// A chunked body declares no size, so it counts as the maximum.
function getBodySize(req) {
  const bodyBytes = Number(req.get('Content-Length') ?? MAX_BODY_BYTES);
  if (bodyBytes > MAX_BODY_BYTES) {
    throw new ApiError(
      'too_large',
      `body: Exceeds ${MAX_BODY_BYTES} bytes, of which photo may take ${MAX_PHOTO_BYTES}`,
    );
  }
  return bodyBytes;
}

/** Returns middleware that sets `req.body` and, for a `photo` part, `req.file`. */
function createUploadParser({ memoryLimitBytes, readerCapacity }) {
  const admitUpload = createUploadAdmission({ memoryLimitBytes, readerCapacity });

  return async function parseUpload(req, res, next) {
    if (!req.is('multipart/form-data')) {
      throw new ApiError('invalid_request', 'Content-Type: Expected multipart/form-data');
    }
    const releaseUpload = admitUpload(getBodySize(req));
    res.once('close', releaseUpload);
    try {
      await readMultipartBody(req, res);
    } catch (error) {
      throw convertMultipartError(error);
    }
    next();
  };
}

module.exports = { createUploadParser };
