// Runs the real app in the test's process, on a free port and a temporary database.
const { after, before } = require('node:test');

const pino = require('pino');

const { createApp } = require('../../app');
const { parseConfig } = require('../../config');
const { openDatabase } = require('../../db');
const { createPurchaseVerifiers } = require('../../lib/billing');
const { createParser } = require('../../lib/parser');
const { createReaderPool } = require('../../lib/reader');
const { startHttpServer } = require('../../lifecycle');
const { createApiClient } = require('./apiClient');
const { createDatabaseUrl } = require('./temporaryFiles');

// At this hour 14, 15 and 16 June are each the current day in some time zone.
const START_TIME = Date.parse('2030-06-15T11:00:00Z');
const READER_TIMEOUT_MS = 120_000;

const parser = createParser();
after(() => parser.close());

/** Serves the Express `app` on the loopback interface until the test ends. Returns its URL. */
async function serveOnLoopback(testContext, app) {
  const { port, close } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  testContext.after(close);
  return `http://127.0.0.1:${port}`;
}

/** Returns a reader pool that runs for the duration of the calling test file. */
function setUpReader(options) {
  const reader = createReaderPool({ timeoutMs: READER_TIMEOUT_MS, ...options });
  before(() => reader.start());
  after(() => reader.close());
  return reader;
}

/**
 * Starts a server whose clock stands at START_TIME until `advanceClock` moves it. A test that
 * reads photos passes the `reader` from `setUpReader`; the default one is not started.
 */
async function startTestServer(testContext, { env, reader, purchaseVerifiers } = {}) {
  const config = parseConfig({ DATABASE_URL: createDatabaseUrl(), ...env });
  const db = await openDatabase(config.database);
  const logLines = [];
  let time = START_TIME;
  const getNow = () => new Date(time);

  const app = createApp({
    config,
    db,
    getNow,
    parser,
    reader: reader ?? createReaderPool(),
    purchaseVerifiers: { ...createPurchaseVerifiers(config), ...purchaseVerifiers },
    logger: pino({ base: null }, { write: (line) => logLines.push(line) }),
  });
  const url = await serveOnLoopback(testContext, app);
  testContext.after(() => db.close());

  return {
    url,
    db,
    readLog: () => logLines.join(''),
    createClient: (options) => createApiClient(url, { getNow, ...options }),
    advanceClock(durationMs) {
      time += durationMs;
    },
  };
}

module.exports = { READER_TIMEOUT_MS, START_TIME, serveOnLoopback, setUpReader, startTestServer };
