// Polling for a state that another process or connection brings about.
const { setTimeout: delay } = require('node:timers/promises');

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 120_000;

/** Resolves with the first truthy result of `predicate`, which may be async. */
async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await predicate();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`predicate was not true within ${TIMEOUT_MS} ms: ${predicate}`);
}

module.exports = { waitUntil };
