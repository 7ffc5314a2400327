// Settings: their defaults, and the errors that stop the server from starting.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { parseConfig } = require('../../config');
const { createPurchaseVerifiers } = require('../../lib/billing');
const { DEFAULT_ENV } = require('../support/serverProcess');
const { writeTemporaryFile } = require('../support/temporaryFiles');

const INVALID_SETTINGS = [
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'aftersip.db'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['CORS_ORIGINS', '*'],
  ['CORS_ORIGINS', 'https://app.example/path'],
  ['UPLOAD_MEMORY_MB', '8'],
  ['READER_PROCESS_COUNT', '1.5'],
  ['APP_STORE_ENVIRONMENTS', 'Xcode'],
  ['APP_STORE_ENVIRONMENTS', 'Production,LocalTesting'],
];

test('the defaults are port 4000, a local database and no store', () => {
  const { port, database, appStore, googlePlay } = parseConfig({});
  assert.deepEqual([port, appStore, googlePlay], [4000, null, null]);
  assert.match(database.url, /^file:.*\/server\/data\/aftersip\.db$/);
});

test('an unedited .env.example gives the defaults', () => {
  assert.deepEqual(parseConfig(DEFAULT_ENV), parseConfig({}));
});

test('a list may have spaces after its commas', () => {
  const { corsOrigins } = parseConfig({ CORS_ORIGINS: 'https://a.example, https://b.example' });
  assert.deepEqual(corsOrigins, ['https://a.example', 'https://b.example']);
});

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}=${value} is refused by name`, () => {
    assert.throws(() => parseConfig({ [name]: value }), new RegExp(name));
  });
}

test("one of a store's settings makes the others required", () => {
  const env = { GOOGLE_PLAY_PACKAGE_NAME: 'com.example.test' };
  assert.throws(() => parseConfig(env), /GOOGLE_PLAY_KEY_FILE/);
});

test('the App Store environment defaults to Production alone', () => {
  const { appStore } = parseConfig({
    APP_STORE_BUNDLE_ID: 'com.example.test',
    APP_STORE_APP_ID: '1',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_KEY_ID: 'key',
    APP_STORE_KEY_FILE: 'key.p8',
    APP_STORE_ROOT_CERTIFICATE_FILES: 'root.cer',
  });
  assert.deepEqual(appStore.environments, ['Production']);
});

test('a key file without a service account is refused at start', () => {
  const config = parseConfig({
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.test',
    GOOGLE_PLAY_KEY_FILE: writeTemporaryFile('{}'),
  });
  assert.throws(() => createPurchaseVerifiers(config), /not a service account key file/);
});
