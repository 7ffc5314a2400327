// Opening new, existing and newer databases.
const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const { promisify } = require('node:util');

const { createClient } = require('@libsql/client');

const { openDatabase } = require('../../db');
const { summarizeEvents } = require('../../lib/analytics');
const { createDatabaseUrl } = require('../support/temporaryFiles');
const { START_TIME, startTestServer } = require('../support/testServer');

async function startFormat1Server(t) {
  const url = createDatabaseUrl();
  const db = createClient({ url });
  await db.executeMultiple(readFileSync(path.join(__dirname, 'format-1.sql'), 'utf8'));
  db.close();
  return startTestServer(t, { env: { DATABASE_URL: url } });
}

test('a format 1 database keeps its usage', async (t) => {
  const server = await startFormat1Server(t);
  const client = server.createClient({ installId: '00000000-0000-4000-8000-000000000001' });
  assert.deepEqual(await client.getAllowance(), {
    scansLeft: 0,
    nextScanDate: '2030-06-16',
    picksLeft: 0,
    nextPickAt: '2030-06-20T11:00:00.000Z',
  });
});

test('a format 1 database keeps its subscribers', async (t) => {
  const server = await startFormat1Server(t);
  const client = server.createClient({ installId: '00000000-0000-4000-8000-000000000002' });
  assert.equal(await client.isPremium(), true);
});

test('a format 1 database keeps its event counts', async (t) => {
  const { db } = await startFormat1Server(t);
  const { usage } = await summarizeEvents(db, { dayCount: 1, now: new Date(START_TIME) });
  assert.deepEqual(usage, [{ name: 'app_opened', properties: {}, total: 4 }]);
});

test('a database with a newer schema is refused', async () => {
  const url = createDatabaseUrl();
  const db = await openDatabase({ url });
  await db.execute('INSERT INTO schema_migrations VALUES (999)');
  db.close();
  await assert.rejects(openDatabase({ url }), /schema version 999 is newer/);
});

test('a missing parent directory is created', async (t) => {
  const db = await openDatabase({ url: `${createDatabaseUrl()}/new%20directory/nested.db` });
  t.after(() => db.close());
  assert.deepEqual((await db.execute('SELECT * FROM usage')).rows, []);
});

test('four processes can migrate one new database at once', async () => {
  const script = 'require(process.argv[1]).openDatabase({ url: process.argv[2] })';
  const args = ['--eval', script, require.resolve('../../db'), createDatabaseUrl()];
  const runs = Array.from({ length: 4 }, () => promisify(execFile)(process.execPath, args));
  await assert.doesNotReject(Promise.all(runs));
});
