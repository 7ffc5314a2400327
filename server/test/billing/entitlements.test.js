// What Premium gives an install, whichever store confirmed the purchase.
const assert = require('node:assert/strict');
const { EventEmitter, once } = require('node:events');
const { test } = require('node:test');

const { MS_PER_DAY } = require('@aftersip/common/time');
const pino = require('pino');

const { STORE_TIMEOUT_MS, createEntitlements } = require('../../lib/billing/entitlements');
const { MAX_INSTALLS_PER_PURCHASE } = require('../../lib/billing/purchaseTables');
const { countStatuses } = require('../support/apiClient');
const { createDatabaseUrl } = require('../support/temporaryFiles');
const { START_TIME, startTestServer } = require('../support/testServer');

const PURCHASE = { platform: 'ios', purchaseToken: 'token' };
const ACTIVE_STATE = { purchaseId: '1', expiresAt: START_TIME + MS_PER_DAY };
const REFUNDED_STATE = { purchaseId: '1', expiresAt: null };

async function setUpServer(t, env) {
  const verifier = { storeName: 'test', verifyPurchase: async () => ACTIVE_STATE };
  const server = await startTestServer(t, { env, purchaseVerifiers: { ios: verifier } });
  return { verifier, server, client: server.createClient() };
}

test('Premium has no pick limit', async (t) => {
  const { client } = await setUpServer(t);
  await client.postPurchase(PURCHASE);
  const responses = await Promise.all(Array.from({ length: 5 }, () => client.postPick()));
  assert.deepEqual(countStatuses(responses), { 200: 5 });
});

test('picks made with Premium do not count after it lapses', async (t) => {
  const { server, client } = await setUpServer(t);
  await client.postPurchase(PURCHASE);
  await client.postPick();
  server.advanceClock(MS_PER_DAY);
  assert.equal((await client.getAllowance()).picksLeft, 3);
});

test('a restore past the install limit deactivates the oldest install', async (t) => {
  const { server } = await setUpServer(t);
  const clients = Array.from({ length: MAX_INSTALLS_PER_PURCHASE + 1 }, () =>
    server.createClient(),
  );
  for (const client of clients) await client.postPurchase(PURCHASE);
  const premiumFlags = await Promise.all(clients.map((client) => client.isPremium()));
  assert.deepEqual(premiumFlags, [false, ...Array(MAX_INSTALLS_PER_PURCHASE).fill(true)]);
});

test('repeated restores on one install count once toward the limit', async (t) => {
  const { server, client } = await setUpServer(t);
  await client.postPurchase(PURCHASE);
  const otherClient = server.createClient();
  for (let count = 0; count < MAX_INSTALLS_PER_PURCHASE; count += 1) {
    await otherClient.postPurchase(PURCHASE);
  }
  assert.equal(await client.isPremium(), true);
});

test('restoring an inactive purchase keeps the active one', async (t) => {
  const { verifier, client } = await setUpServer(t);
  await client.postPurchase(PURCHASE);
  verifier.verifyPurchase = async () => ({ purchaseId: '2', expiresAt: null });
  await client.postPurchase({ ...PURCHASE, purchaseToken: 'older-token' });
  assert.equal(await client.isPremium(), true);
});

test('a slow response from before a refund does not undo it', async (t) => {
  const { verifier, server, client } = await setUpServer(t);
  const store = new EventEmitter();
  verifier.verifyPurchase = () => new Promise((resolve) => store.emit('query', resolve));
  const slowRequest = client.postPurchase(PURCHASE);
  const [resolveSlowQuery] = await once(store, 'query');

  server.advanceClock(1);
  verifier.verifyPurchase = async () => REFUNDED_STATE;
  await client.postPurchase(PURCHASE);
  resolveSlowQuery(ACTIVE_STATE);
  await slowRequest;

  assert.equal(await client.isPremium(), false);
});

test('a server ignores a stored purchase from a verifier that it does not have', async (t) => {
  const env = { DATABASE_URL: createDatabaseUrl() };
  const { client } = await setUpServer(t, env);
  assert.equal((await client.postPurchase(PURCHASE)).body.premium, true);
  const productionServer = await startTestServer(t, { env });
  const { installId } = client;
  assert.equal(await productionServer.createClient({ installId }).isPremium(), false);
});

test('a store that never responds is billing_unavailable after the timeout', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const entitlements = createEntitlements({
    purchaseVerifiers: { ios: { storeName: 'test', verifyPurchase: () => new Promise(() => {}) } },
    logger: pino({ level: 'silent' }),
    getNow: () => new Date(START_TIME),
  });
  const activation = entitlements.activatePurchase(PURCHASE);
  t.mock.timers.tick(STORE_TIMEOUT_MS);
  await assert.rejects(activation, { code: 'billing_unavailable' });
});
