// Requests that are refused before any reading. The reader is not running in these tests.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { MAX_CONTEXT_DRINKS, MAX_MENU_TEXT_LENGTH } = require('@aftersip/common/limits');

const { MAX_PHOTO_BYTES } = require('../../lib/photo');
const { assertRefusal } = require('../support/apiClient');
const { renderBlankImage, renderOversizedImage } = require('../support/samplePhotos');
const { startTestServer } = require('../support/testServer');

const DRINK = { name: 'Harbor IPA', collection: 'Beer' };
const TEXT_FILE = Buffer.from('not a photo');
const SVG_FILE = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

const postContext = (client, context) => client.postPick({ context: JSON.stringify(context) });
const postRawBody = (client, path, contentType, body) =>
  client.sendRequest(path, { method: 'POST', headers: { 'Content-Type': contentType }, body });

// Each case is [description, the field that the message must name, the request].
function describeRefusals(status, code, cases) {
  describe(`${status} ${code}`, () => {
    for (const [description, messagePattern, sendRequest] of cases) {
      test(description, async (t) => {
        const server = await startTestServer(t);
        assertRefusal(await sendRequest(server.createClient()), status, code, messagePattern);
        assert.deepEqual((await server.db.execute('SELECT * FROM usage')).rows, []);
      });
    }
  });
}

describeRefusals(400, 'invalid_request', [
  ['no localDate', /localDate/, (client) => client.sendRequest('/entitlement')],
  ['an impossible day', /localDate/, (client) => client.postPick({ localDate: '2030-06-31' })],
  ['a past day', /localDate/, (client) => client.postPick({ localDate: '2030-06-13' })],
  ['a future day', /localDate/, (client) => client.postScan({ localDate: '2030-06-17' })],
  ['no photo', /photo/, (client) => client.postScan()],
  ['a file in another field', /image/, (client) => client.postScan({ image: TEXT_FILE })],
  ['an unknown mode', /mode/, (client) => client.postPick({ mode: 'random' })],
  ['a blank menu', /menuText/, (client) => client.postPick({ menuText: ' ' })],
  ['two menus', /menuText/, (client) => client.postPick({ photo: TEXT_FILE, menuText: 'IPA' })],
  ['no context', /context/, (client) => client.postPick({ context: undefined })],
  ['a context that is not JSON', /context/, (client) => client.postPick({ context: '[' })],
  ['a context that is not an array', /context/, (client) => postContext(client, DRINK)],
  ['an unnamed drink', /context.0.name/, (client) => postContext(client, [{ ...DRINK, name: '' }])],
  [
    'too many drinks',
    /context/,
    (client) => postContext(client, Array(MAX_CONTEXT_DRINKS + 1).fill(DRINK)),
  ],
  ['an unknown platform', /platform/, (client) => client.postPurchase({ platform: 'web' })],
  ['no token', /purchaseToken/, (client) => client.postPurchase({ platform: 'ios' })],
  ['no body', /Content-Type/, (client) => client.sendRequest('/entitlement', { method: 'POST' })],
  ['malformed JSON', /body/, (client) => postRawBody(client, '/events', 'application/json', '{')],
  [
    'JSON with another content type',
    /Content-Type/,
    (client) => postRawBody(client, '/entitlement', 'text/plain', '{}'),
  ],
  [
    'JSON for a form',
    /Content-Type/,
    (client) => postRawBody(client, '/pick', 'application/json', '{}'),
  ],
  [
    'a truncated form',
    /body/,
    (client) => postRawBody(client, '/scan', 'multipart/form-data; boundary=b', '--b\r\n'),
  ],
]);

describeRefusals(404, 'not_found', [
  ['an unknown path', /path/, (client) => client.sendRequest('/drinks')],
  ['a malformed path', /path/, (client) => client.sendRequest('/%E0%A4%A')],
  ['an unsupported method', /method/, (client) => client.sendRequest('/scan')],
]);

describeRefusals(413, 'too_large', [
  [
    '8 MB and one byte',
    /photo/,
    (client) => client.postScan({ photo: Buffer.alloc(MAX_PHOTO_BYTES + 1) }),
  ],
  ['16 MB', /photo/, (client) => client.postScan({ photo: Buffer.alloc(2 * MAX_PHOTO_BYTES) })],
  [
    'over 50 megapixels',
    /photo/,
    async (client) => client.postScan({ photo: await renderOversizedImage() }),
  ],
  [
    'a long menu',
    /menuText/,
    (client) => client.postPick({ menuText: 'a'.repeat(MAX_MENU_TEXT_LENGTH + 1) }),
  ],
  ['a long field', /context/, (client) => client.postPick({ context: ' '.repeat(200_000) })],
  ['a long text file', /context/, (client) => client.postPick({ context: Buffer.alloc(200_000) })],
  ['long JSON', /body/, (client) => client.postPurchase({ purchaseToken: 'a'.repeat(40_000) })],
]);

describeRefusals(415, 'not_an_image', [
  ['text', /photo/, (client) => client.postPick({ photo: TEXT_FILE })],
  ['an empty file', /photo/, (client) => client.postScan({ photo: Buffer.alloc(0) })],
  [
    'only a signature',
    /photo/,
    (client) => client.postScan({ photo: Buffer.from('ffd8ff', 'hex') }),
  ],
  ['SVG', /photo/, (client) => client.postScan({ photo: SVG_FILE })],
  [
    'GIF',
    /photo/,
    async (client) => client.postScan({ photo: await renderBlankImage({ format: 'gif' }) }),
  ],
]);

for (const installId of [null, 'not-a-uuid']) {
  for (const method of ['postScan', 'postPick', 'getEntitlement', 'postPurchase']) {
    test(`${method} refuses the install ID ${installId}`, async (t) => {
      const client = (await startTestServer(t)).createClient({ installId });
      assertRefusal(await client[method](), 400, 'invalid_request', /X-Install-Id/);
    });
  }
}
