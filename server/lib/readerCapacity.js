// Counts the reads in progress, so that a photo can be refused before its upload is parsed.

/** Returns the `readText` of `readerPool`, and `isFull`, which is true when it would refuse. */
function trackReaderCapacity(readerPool, { processCount, queueLimit }) {
  let pendingCount = 0;

  async function readText(photo, options) {
    pendingCount += 1;
    try {
      return await readerPool.readText(photo, options);
    } finally {
      pendingCount -= 1;
    }
  }

  return { readText, isFull: () => pendingCount >= processCount + queueLimit };
}

module.exports = { trackReaderCapacity };
