// Reads the text in a photo with PP-OCRv4, in child processes behind a bounded queue.
const { ImageDecodeError, ReaderBusyError } = require('./errors');
const { createReaderPool } = require('./pool/readerPool');

module.exports = { createReaderPool, ImageDecodeError, ReaderBusyError };
