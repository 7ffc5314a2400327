// Decides from an upload's size alone whether to accept it. The limit on bytes bounds memory in a
// burst, and the limit on photos bounds the time spent parsing ones that the reader would refuse.
const { ApiError } = require('./errors');

// A pasted menu with its context is normally smaller than this, and a photo is larger.
const PHOTO_THRESHOLD_BYTES = 32 * 1024;
// Photos admitted beyond the reader's capacity, because some are still being uploaded.
const EXTRA_PHOTO_COUNT = 16;

/** Returns `admitUpload(bodyBytes)`, which throws `busy` or returns a function that releases it. */
function createUploadAdmission({ memoryLimitBytes, readerCapacity }) {
  let availableBytes = memoryLimitBytes;
  let availablePhotoCount = readerCapacity + EXTRA_PHOTO_COUNT;

  return function admitUpload(bodyBytes) {
    const photoCount = bodyBytes > PHOTO_THRESHOLD_BYTES ? 1 : 0;
    if (bodyBytes > availableBytes || photoCount > availablePhotoCount) {
      throw new ApiError('busy', 'Too many uploads are in progress');
    }
    availableBytes -= bodyBytes;
    availablePhotoCount -= photoCount;
    return function releaseUpload() {
      availableBytes += bodyBytes;
      availablePhotoCount += photoCount;
    };
  };
}

module.exports = { EXTRA_PHOTO_COUNT, createUploadAdmission };
