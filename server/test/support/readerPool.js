// Starts a real reader pool whose process IDs the test can see.
const { createReaderPool } = require('../../lib/reader');

// Long enough for a busy machine with two cores.
const READ_TIMEOUT_MS = 120_000;

/** Resolves to the pool, with `readerPids`: the ID of each process that has become ready. */
async function startReaderPool(options) {
  const readerPids = [];
  const logger = { info: ({ readerPid }) => readerPids.push(readerPid), warn() {}, error() {} };
  const pool = createReaderPool({ timeoutMs: READ_TIMEOUT_MS, logger, ...options });
  await pool.start();
  return { ...pool, readerPids };
}

const getTexts = (page) => page.boxes.map((box) => box.text);

module.exports = { getTexts, startReaderPool };
