// Decides from an upload's size alone whether to accept it. The limit on bytes bounds memory in a
// burst, and the limit on photos bounds the time spent parsing ones that the reader would refuse.
const { ApiError } = require('./errors');

// A pasted menu with its context is normally smaller than this, and a photo is larger.
const PHOTO_THRESHOLD_BYTES = 32 * 1024;
// Photos admitted beyond the reader's capacity, because some are still being uploaded.
const EXTRA_PHOTO_COUNT = 16;

function countPhotos(bodyBytes) {
  return bodyBytes > PHOTO_THRESHOLD_BYTES ? 1 : 0;
}

/**
 * Returns `createReservation()`, whose result holds one upload's share of both limits. Its
 * `growTo(bodyBytes)` throws `busy` past either limit, and does nothing after `release()`.
 */
function createUploadAdmission({ memoryLimitBytes, readerCapacity }) {
  let availableBytes = memoryLimitBytes;
  let availablePhotoCount = readerCapacity + EXTRA_PHOTO_COUNT;

  return function createReservation() {
    let reservedBytes = 0;
    let isReleased = false;

    function growTo(bodyBytes) {
      if (isReleased || bodyBytes <= reservedBytes) return;
      const addedBytes = bodyBytes - reservedBytes;
      const addedPhotoCount = countPhotos(bodyBytes) - countPhotos(reservedBytes);
      if (addedBytes > availableBytes || addedPhotoCount > availablePhotoCount) {
        throw new ApiError('busy', 'Too many uploads are in progress');
      }
      availableBytes -= addedBytes;
      availablePhotoCount -= addedPhotoCount;
      reservedBytes = bodyBytes;
    }

    function release() {
      isReleased = true;
      availableBytes += reservedBytes;
      availablePhotoCount += countPhotos(reservedBytes);
    }

    return { growTo, release };
  };
}

module.exports = { EXTRA_PHOTO_COUNT, createUploadAdmission };
