// Tokens that each store's verifier must not accept.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { MS_PER_DAY } = require('@aftersip/common/time');
const jwt = require('jsonwebtoken');

const { assertRefusal } = require('../support/apiClient');
const { createCertificateChain } = require('../support/certificateChain');
const { TRANSACTION, signTransaction, startMockAppStore } = require('../support/mockAppStore');
const { startMockGooglePlay } = require('../support/mockGooglePlay');
const { START_TIME, startTestServer } = require('../support/testServer');

const subscription = { state: 'active', expiresAt: START_TIME + MS_PER_DAY };

async function postPurchase(t, store, purchaseToken = store.purchase.purchaseToken) {
  const server = await startTestServer(t, { purchaseVerifiers: store.purchaseVerifiers });
  return server.createClient().postPurchase({ ...store.purchase, purchaseToken });
}

function buildModifiedTransaction() {
  const [header, , signature] = signTransaction({ productId: 'other' }).split('.');
  const [, payload] = signTransaction().split('.');
  return [header, payload, signature].join('.');
}

describe('App Store', () => {
  const INVALID_TOKENS = {
    'text that is not a JWS': 'not-a-transaction',
    'an unsigned transaction': jwt.sign(TRANSACTION, null, { algorithm: 'none' }),
    'a transaction signed by another chain': createCertificateChain().signPayload(TRANSACTION),
    'a transaction modified after signing': buildModifiedTransaction(),
    "another app's transaction": signTransaction({ bundleId: 'com.example.other' }),
    "another product's transaction": signTransaction({ productId: 'other' }),
    'an Xcode transaction': signTransaction({ environment: 'Xcode' }),
    'a Sandbox transaction': signTransaction({ environment: 'Sandbox' }),
  };

  for (const [description, purchaseToken] of Object.entries(INVALID_TOKENS)) {
    test(`${description} is refused without querying the store`, async (t) => {
      const store = await startMockAppStore(t, { subscription });
      assertRefusal(await postPurchase(t, store, purchaseToken), 422, 'purchase_not_valid');
      assert.equal(store.requestCount, 0);
    });
  }

  test('a Sandbox transaction is accepted when that environment is configured', async (t) => {
    const environments = ['Production', 'Sandbox'];
    const store = await startMockAppStore(t, { subscription, environments });
    const { body } = await postPurchase(t, store, signTransaction({ environment: 'Sandbox' }));
    assert.equal(body.premium, true);
  });
});

describe('Google Play', () => {
  const INVALID_SUBSCRIPTIONS = {
    "another product's subscription": { ...subscription, productId: 'other' },
    'a pending payment': { ...subscription, state: 'pending' },
  };

  for (const [description, invalidSubscription] of Object.entries(INVALID_SUBSCRIPTIONS)) {
    test(`${description} is refused`, async (t) => {
      const store = await startMockGooglePlay(t, { subscription: invalidSubscription });
      assertRefusal(await postPurchase(t, store), 422, 'purchase_not_valid');
    });
  }

  test('a malformed token is refused', async (t) => {
    const store = await startMockGooglePlay(t, { subscription });
    assertRefusal(await postPurchase(t, store, '..'), 422, 'purchase_not_valid');
  });
});

for (const platform of ['ios', 'android']) {
  test(`${platform} purchases are billing_unavailable without credentials`, async (t) => {
    const client = (await startTestServer(t)).createClient();
    const response = await client.postPurchase({ platform, purchaseToken: 'token' });
    assertRefusal(response, 503, 'billing_unavailable');
  });
}
