// The errors that callers of the reader are expected to handle.

/** The queue is full, the timeout expired or the reader process exited. A retry may succeed. */
class ReaderBusyError extends Error {
  name = 'ReaderBusyError';
}

/** The bytes are not a decodable image. */
class ImageDecodeError extends Error {
  name = 'ImageDecodeError';
}

module.exports = { ImageDecodeError, ReaderBusyError };
