// The production entry point as a real process: start-up, a shared database and shutdown.
const assert = require('node:assert/strict');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const net = require('node:net');
const { test } = require('node:test');

const { formatUtcDate } = require('@aftersip/common/time');

const { assertRefusal, countStatuses, createApiClient } = require('../support/apiClient');
const { startPartialUpload } = require('../support/rawUpload');
const { renderSampleLabel } = require('../support/samplePhotos');
const { startServerProcess } = require('../support/serverProcess');
const { createDatabaseUrl } = require('../support/temporaryFiles');
const { READER_TIMEOUT_MS } = require('../support/testServer');

async function startServer(t, env) {
  const server = await startServerProcess({ READER_TIMEOUT_MS, ...env });
  t.after(server.stop);
  return server;
}

test('an invalid setting stops the server with its name', async (t) => {
  await assert.rejects(startServer(t, { PORT: 'http' }), /code 1: Invalid configuration.*PORT/s);
});

test('a missing model directory stops the server with its path', async (t) => {
  const env = { OCR_MODEL_DIRECTORY: 'missing-models' };
  await assert.rejects(startServer(t, env), /code 1: .*missing-models/s);
});

test('a development purchase is not accepted', async (t) => {
  const client = createApiClient((await startServer(t, { NODE_ENV: 'development' })).url);
  const response = await client.postPurchase({ platform: 'ios', purchaseToken: 'dev-purchase-1' });
  assertRefusal(response, 503, 'billing_unavailable');
});

test('exactly 3 of 20 simultaneous picks succeed across two processes', async (t) => {
  const env = { DATABASE_URL: createDatabaseUrl() };
  const servers = await Promise.all([startServer(t, env), startServer(t, env)]);
  const installId = randomUUID();
  const requests = servers.flatMap(({ url }) =>
    Array.from({ length: 10 }, () => createApiClient(url, { installId }).postPick()),
  );
  assert.deepEqual(countStatuses(await Promise.all(requests)), { 200: 3, 402: 17 });
});

test('SIGTERM lets a request in flight finish, then exits with 0', async (t) => {
  const server = await startServer(t);
  const fields = { localDate: formatUtcDate(Date.now()), photo: await renderSampleLabel() };
  const upload = await startPartialUpload(`${server.url}/scan`, fields);
  const exitCode = server.stop();
  await server.waitForLog('Server stopping');
  assert.equal((await upload.finish()).status, 200);
  assert.equal(await exitCode, 0);
});

test('SIGTERM closes a connection without a request before the shutdown timeout', async (t) => {
  const server = await startServer(t);
  const { hostname, port } = new URL(server.url);
  const unusedSocket = net.connect(port, hostname);
  await once(unusedSocket, 'connect');
  const upload = await startPartialUpload(`${server.url}/scan`, { localDate: 'invalid' });
  server.stop();
  await once(unusedSocket, 'close');
  // The shutdown timeout would have closed this upload's connection as well.
  assertRefusal(await upload.finish(), 400, 'invalid_request');
});
