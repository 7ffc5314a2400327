// The life of a subscription, through each store's real client library and a mock of its API.
const assert = require('node:assert/strict');
const { describe, test } = require('node:test');

const { PREMIUM_ALLOWANCE } = require('@aftersip/common/allowance');
const { MS_PER_DAY } = require('@aftersip/common/time');

const {
  OUTAGE_GRACE_MS,
  REFRESH_INTERVAL_MS,
  RETRY_INTERVAL_MS,
} = require('../../lib/billing/entitlements');
const { assertRefusal } = require('../support/apiClient');
const { startMockAppStore } = require('../support/mockAppStore');
const { startMockGooglePlay } = require('../support/mockGooglePlay');
const { START_TIME, startTestServer } = require('../support/testServer');

const PERIOD_MS = 30 * MS_PER_DAY;
const MOCK_STORES = { 'App Store': startMockAppStore, 'Google Play': startMockGooglePlay };

for (const [storeName, startMockStore] of Object.entries(MOCK_STORES)) {
  describe(storeName, () => {
    async function setUpStore(t, state = 'active') {
      const subscription = { state, expiresAt: START_TIME + PERIOD_MS };
      const store = await startMockStore(t, { subscription });
      const server = await startTestServer(t, { purchaseVerifiers: store.purchaseVerifiers });
      return { store, server, client: server.createClient() };
    }

    async function setUpSubscriber(t) {
      const { store, server, client } = await setUpStore(t);
      assert.equal((await client.postPurchase(store.purchase)).status, 200);
      return { store, server, client };
    }

    test('a purchase gives Premium until the expiry that the store reports', async (t) => {
      const { store, client } = await setUpStore(t);
      const { body } = await client.postPurchase(store.purchase);
      assert.deepEqual(body, {
        premium: true,
        expiresAt: '2030-07-15T11:00:00.000Z',
        allowance: PREMIUM_ALLOWANCE,
      });
    });

    for (const state of ['cancelled', 'gracePeriod']) {
      test(`state ${state} gives Premium`, async (t) => {
        const { store, client } = await setUpStore(t, state);
        assert.equal((await client.postPurchase(store.purchase)).body.premium, true);
      });
    }

    for (const state of ['expired', 'paymentFailed', 'refunded']) {
      test(`state ${state} is refused`, async (t) => {
        const { store, client } = await setUpStore(t, state);
        assertRefusal(await client.postPurchase(store.purchase), 422, 'purchase_not_valid');
        assert.equal(await client.isPremium(), false);
      });
    }

    test('a token that the store does not know is refused', async (t) => {
      const { store, client } = await setUpStore(t);
      const purchase = { ...store.purchase, purchaseToken: store.unknownToken };
      assertRefusal(await client.postPurchase(purchase), 422, 'purchase_not_valid');
    });

    test('a restore gives a new install Premium', async (t) => {
      const { store, server } = await setUpSubscriber(t);
      const { body } = await server.createClient().postPurchase(store.purchase);
      assert.equal(body.premium, true);
    });

    test('a renewal is found at the moment of expiry', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      server.advanceClock(PERIOD_MS - 1);
      await client.getEntitlement();
      store.subscription.expiresAt += PERIOD_MS;
      server.advanceClock(1);
      assert.equal((await client.getEntitlement()).body.expiresAt, '2030-08-14T11:00:00.000Z');
    });

    test('Premium ends at expiry without a renewal', async (t) => {
      const { server, client } = await setUpSubscriber(t);
      server.advanceClock(PERIOD_MS);
      const { premium, expiresAt } = (await client.getEntitlement()).body;
      assert.deepEqual({ premium, expiresAt }, { premium: false, expiresAt: null });
    });

    test('a refund ends Premium at the next refresh', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      store.subscription.state = 'refunded';
      server.advanceClock(REFRESH_INTERVAL_MS);
      assert.equal(await client.isPremium(), false);
    });

    test('replaying the token from before a refund does not undo it', async (t) => {
      const { store, client } = await setUpSubscriber(t);
      store.subscription.state = 'refunded';
      assertRefusal(await client.postPurchase(store.purchase), 422, 'purchase_not_valid');
      assert.equal(await client.isPremium(), false);
    });

    test('the store is not queried between refreshes', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      server.advanceClock(REFRESH_INTERVAL_MS - 1);
      await client.getEntitlement();
      assert.equal(store.requestCount, 1);
    });

    for (const failureStatus of [401, 429, 500]) {
      test(`HTTP ${failureStatus} from the store is billing_unavailable`, async (t) => {
        const { store, client } = await setUpStore(t);
        store.failureStatus = failureStatus;
        assertRefusal(await client.postPurchase(store.purchase), 503, 'billing_unavailable');
      });
    }

    test('a subscriber keeps Premium during a store outage', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      store.failureStatus = 500;
      server.advanceClock(REFRESH_INTERVAL_MS);
      assert.equal(await client.isPremium(), true);
    });

    test('a store outage at the renewal date does not end Premium', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      store.failureStatus = 500;
      server.advanceClock(PERIOD_MS);
      // The second request falls within the retry interval, so it uses the stored purchase.
      assert.deepEqual([await client.isPremium(), await client.isPremium()], [true, true]);
    });

    test('a store outage that outlasts the grace period ends Premium', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      store.failureStatus = 500;
      server.advanceClock(PERIOD_MS + OUTAGE_GRACE_MS);
      assert.equal(await client.isPremium(), false);
    });

    test('an expiry that the store confirms after an outage ends Premium', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      store.failureStatus = 500;
      server.advanceClock(PERIOD_MS);
      await client.getEntitlement();
      store.failureStatus = null;
      server.advanceClock(RETRY_INTERVAL_MS);
      assert.equal(await client.isPremium(), false);
    });

    test('a failed refresh is retried only after the retry interval', async (t) => {
      const { store, server, client } = await setUpSubscriber(t);
      store.failureStatus = 500;
      server.advanceClock(REFRESH_INTERVAL_MS);
      await client.getEntitlement();
      await client.getEntitlement();
      assert.equal(store.requestCount, 2);
      server.advanceClock(RETRY_INTERVAL_MS);
      await client.getEntitlement();
      assert.equal(store.requestCount, 3);
    });

    test('a store failure is logged without the token', async (t) => {
      const { store, server, client } = await setUpStore(t);
      store.failureStatus = 500;
      await client.postPurchase(store.purchase);
      assert.match(server.readLog(), /"status":500.*Store request failed/);
      assert.equal(server.readLog().includes(store.purchase.purchaseToken), false);
    });
  });
}
