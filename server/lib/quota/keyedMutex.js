// Runs async tasks one at a time per key.

/** Returns `runExclusive(key, task)`, which starts `task` once earlier tasks of `key` settle. */
function createKeyedMutex() {
  const lastResultByKey = new Map();

  return async function runExclusive(key, task) {
    const result = Promise.allSettled([lastResultByKey.get(key)]).then(() => task());
    lastResultByKey.set(key, result);
    try {
      return await result;
    } finally {
      if (lastResultByKey.get(key) === result) lastResultByKey.delete(key);
    }
  };
}

module.exports = { createKeyedMutex };
