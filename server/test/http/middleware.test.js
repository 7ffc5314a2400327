// Behaviour shared by the routes: health, rate limit, CORS, upload admission and logging.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { BYTES_PER_MEGABYTE } = require('../../lib/photo');
const { EXTRA_PHOTO_COUNT } = require('../../lib/uploadAdmission');
const { assertRefusal } = require('../support/apiClient');
const { encodeForm, postEncodedForm, startPartialUpload } = require('../support/rawUpload');
const { renderBlankImage } = require('../support/samplePhotos');
const { setUpReader, startTestServer } = require('../support/testServer');
const { waitUntil } = require('../support/waitUntil');

const ENTITLEMENT_PATH = '/entitlement?localDate=2030-06-15';

describe('health', () => {
  const reader = setUpReader();

  test('answers 200 without an install ID or a rate limit', async (t) => {
    const server = await startTestServer(t, { reader, env: { RATE_LIMIT_PER_MINUTE: '1' } });
    const client = server.createClient({ installId: null });
    await client.sendRequest('/health');
    assert.equal((await client.sendRequest('/health')).status, 200);
  });

  test('answers 503 while the reader is not running', async (t) => {
    const client = (await startTestServer(t)).createClient();
    assertRefusal(await client.sendRequest('/health'), 503, 'busy', /reader/);
  });

  test('answers 503 when the database fails', async (t) => {
    const server = await startTestServer(t, { reader });
    server.db.close();
    assertRefusal(await server.createClient().sendRequest('/health'), 503, 'busy', /database/);
  });
});

describe('rate limit', () => {
  async function sendFromTwoAddresses(t, env) {
    const server = await startTestServer(t, { env: { RATE_LIMIT_PER_MINUTE: '1', ...env } });
    const client = server.createClient();
    await client.sendRequest(ENTITLEMENT_PATH, { headers: { 'X-Forwarded-For': '192.0.2.1' } });
    return client.sendRequest(ENTITLEMENT_PATH, { headers: { 'X-Forwarded-For': '192.0.2.2' } });
  }

  test('ignores X-Forwarded-For by default', async (t) => {
    const response = await sendFromTwoAddresses(t);
    assertRefusal(response, 429, 'rate_limited');
    assert.match(response.headers.get('Retry-After'), /^\d+$/);
  });

  test('counts each forwarded address behind a trusted proxy', async (t) => {
    assert.equal((await sendFromTwoAddresses(t, { TRUSTED_PROXY_COUNT: '1' })).status, 200);
  });
});

describe('CORS', () => {
  const ORIGIN = 'https://app.example';

  async function getAllowedOrigin(t, origin, env) {
    const client = (await startTestServer(t, { env })).createClient();
    const { headers } = await client.sendRequest(ENTITLEMENT_PATH, { headers: { Origin: origin } });
    return headers.get('Access-Control-Allow-Origin');
  }

  test('allows no origin by default', async (t) => {
    assert.equal(await getAllowedOrigin(t, ORIGIN), null);
  });

  test('allows a configured origin', async (t) => {
    assert.equal(await getAllowedOrigin(t, ORIGIN, { CORS_ORIGINS: ORIGIN }), ORIGIN);
  });

  test('does not match an origin by prefix', async (t) => {
    assert.equal(await getAllowedOrigin(t, `${ORIGIN}.test`, { CORS_ORIGINS: ORIGIN }), null);
  });
});

describe('upload admission', () => {
  const photo = Buffer.alloc(5 * BYTES_PER_MEGABYTE);

  async function setUpPendingUpload(t, encodingOptions) {
    const server = await startTestServer(t, { env: { UPLOAD_MEMORY_MB: '9' } });
    const upload = await startPartialUpload(`${server.url}/scan`, { photo }, encodingOptions);
    return { server, upload, client: server.createClient() };
  }

  test('refuses an upload that does not fit beside one in progress', async (t) => {
    const { upload, client } = await setUpPendingUpload(t);
    const response = await client.postScan({ photo });
    await upload.abort();
    assertRefusal(response, 503, 'busy');
  });

  test('a chunked upload reserves only the bytes that have arrived', async (t) => {
    const { upload, client } = await setUpPendingUpload(t, { isChunked: true });
    const response = await client.postPick();
    await upload.abort();
    assert.equal(response.status, 200);
  });

  test('refuses a chunked upload once it exceeds the available memory', async (t) => {
    const { server, upload } = await setUpPendingUpload(t);
    const form = await encodeForm({ photo }, { isChunked: true });
    const response = await postEncodedForm(`${server.url}/scan`, form);
    await upload.abort();
    assertRefusal(response, 503, 'busy');
  });

  test('past the limit on photos in progress, admits only a small body', async (t) => {
    const server = await startTestServer(t, { env: { READER_QUEUE_LIMIT: '1' } });
    const fields = { photo: Buffer.alloc(100_000) };
    const startUpload = () => startPartialUpload(`${server.url}/scan`, fields);
    const uploads = await Promise.all(Array.from({ length: 2 + EXTRA_PHOTO_COUNT }, startUpload));

    const photoResponse = await server.createClient().postScan(fields);
    const textResponse = await server.createClient().postPick();
    await Promise.all(uploads.map((upload) => upload.abort()));
    assertRefusal(photoResponse, 503, 'busy');
    assert.equal(textResponse.status, 200);
  });

  test('a client without keep-alive gets an early refusal, not a reset', async (t) => {
    const server = await startTestServer(t);
    const { headers, body } = await encodeForm({ photo: Buffer.alloc(32 * BYTES_PER_MEGABYTE) });
    const form = { body, headers: { ...headers, Connection: 'close' } };
    assertRefusal(await postEncodedForm(`${server.url}/scan`, form), 413, 'too_large');
  });

  test('releases the memory of a finished upload', async (t) => {
    const { upload, client } = await setUpPendingUpload(t);
    await upload.finish();
    assertRefusal(await client.postScan({ photo }), 415, 'not_an_image');
  });

  test('releases the memory of a chunked upload', async (t) => {
    const { upload, client } = await setUpPendingUpload(t, { isChunked: true });
    await upload.finish();
    assertRefusal(await client.postScan({ photo }), 415, 'not_an_image');
  });

  test('releases the memory of an aborted upload', async (t) => {
    const { server, upload, client } = await setUpPendingUpload(t);
    await upload.abort();
    await waitUntil(() => server.readLog().includes('/scan'));
    assertRefusal(await client.postScan({ photo }), 415, 'not_an_image');
  });
});

describe('privacy', () => {
  test('a log line holds the route and outcome and nothing from the client', async (t) => {
    const server = await startTestServer(t);
    await server.createClient().postPick();
    const { level, time, durationMs, ...fields } = JSON.parse(await waitUntil(server.readLog));
    assert.deepEqual(fields, {
      method: 'POST',
      route: '/pick',
      status: 200,
      msg: 'Request completed',
    });
  });

  test('an unknown path is not logged', async (t) => {
    const server = await startTestServer(t);
    await server.createClient().sendRequest('/private-text');
    assert.doesNotMatch(await waitUntil(server.readLog), /private-text/);
  });

  test("an unexpected error's message reaches neither the client nor the log", async (t) => {
    const readText = () => Promise.reject(new TypeError('private-text\n    at private-text'));
    const server = await startTestServer(t, { reader: { readText } });
    const response = await server.createClient().postScan({ photo: await renderBlankImage() });
    assertRefusal(response, 500, 'internal_error', /^Internal server error$/);
    assert.match(server.readLog(), /TypeError.*middleware\.test\.js/);
    assert.doesNotMatch(server.readLog(), /private-text/);
  });

  test('responses may not be cached', async (t) => {
    const client = (await startTestServer(t)).createClient();
    assert.equal((await client.getEntitlement()).headers.get('Cache-Control'), 'no-store');
  });
});
