// POST /events: what is stored, its bounds, and the operator's summary.
const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const { test } = require('node:test');
const { promisify } = require('node:util');

const { MAX_EVENTS_PER_BATCH } = require('@aftersip/common/events');
const { MS_PER_DAY } = require('@aftersip/common/time');

const { MAX_DAILY_COUNTERS_PER_EVENT, RETENTION_DAYS } = require('../../lib/analytics');
const { assertRefusal } = require('../support/apiClient');
const { DEFAULT_ENV } = require('../support/serverProcess');
const { createDatabaseUrl } = require('../support/temporaryFiles');
const { START_TIME, startTestServer } = require('../support/testServer');

const APP_OPENED = { name: 'app_opened', properties: {} };

function buildCrash(column) {
  return {
    name: 'crash',
    properties: { errorClass: 'TypeError', isFatal: true, frames: [`1:${column}`] },
  };
}

async function readCounters(server) {
  return (await server.db.execute('SELECT * FROM event_counts')).rows;
}

test('equal events share one daily counter that holds no identifier', async (t) => {
  const server = await startTestServer(t);
  await server.createClient().postEvents({ events: [APP_OPENED, APP_OPENED] });
  await server.createClient({ installId: null }).postEvents({ events: [APP_OPENED] });
  assert.deepEqual(await readCounters(server), [
    {
      day: '2030-06-15',
      name: 'app_opened',
      platform: 'ios',
      app_version: '1.0.0',
      properties: '{}',
      count: 3,
    },
  ]);
});

test('a batch with an unlisted property is refused and not stored', async (t) => {
  const server = await startTestServer(t);
  const events = [APP_OPENED, { name: 'app_opened', properties: { note: 'text' } }];
  const response = await server.createClient().postEvents({ events });
  assertRefusal(response, 400, 'invalid_request', /events\.1\.properties/);
  assert.deepEqual(await readCounters(server), []);
});

test('counters past the retention period are deleted', async (t) => {
  const server = await startTestServer(t);
  for (const elapsedDays of [0, 1, RETENTION_DAYS - 1]) {
    server.advanceClock(elapsedDays * MS_PER_DAY);
    await server.createClient().postEvents({ events: [APP_OPENED] });
  }
  const days = (await readCounters(server)).map((counter) => counter.day);
  assert.deepEqual(days, ['2030-06-16', '2030-09-13']);
});

test('distinct crashes are bounded and do not displace other events', async (t) => {
  const server = await startTestServer(t);
  const client = server.createClient();
  for (let offset = 0; offset <= MAX_DAILY_COUNTERS_PER_EVENT; offset += MAX_EVENTS_PER_BATCH) {
    const events = Array.from({ length: MAX_EVENTS_PER_BATCH }, (_, index) =>
      buildCrash(offset + index),
    );
    await client.postEvents({ events });
  }
  await client.postEvents({ events: [APP_OPENED] });
  assert.equal((await readCounters(server)).length, MAX_DAILY_COUNTERS_PER_EVENT + 1);
});

test('the summary command prints usage and crashes', async (t) => {
  const env = { ...DEFAULT_ENV, DATABASE_URL: createDatabaseUrl() };
  const server = await startTestServer(t, { env });
  // The command reads the system clock.
  server.advanceClock(Date.now() - START_TIME);
  const paywallShown = { name: 'paywall_shown', properties: { trigger: 'picks' } };
  await server.createClient().postEvents({ events: [paywallShown, paywallShown, buildCrash(7)] });

  const scriptPath = require.resolve('../../printAnalyticsSummary');
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath], { env });
  assert.match(stdout, /2 +paywall_shown +trigger=picks/);
  assert.match(stdout, /1 +ios 1\.0\.0 +fatal TypeError +1:7/);
});
