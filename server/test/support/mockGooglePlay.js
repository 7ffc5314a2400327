// A loopback mock of the Android Publisher API, and the real verifier pointed at it.
const { auth } = require('@googleapis/androidpublisher');
const express = require('express');

const { createPurchaseVerifiers } = require('../../lib/billing');
const { writeTemporaryFile } = require('./temporaryFiles');
const { serveOnLoopback } = require('./testServer');

const PACKAGE_NAME = 'com.example.test';
const PRODUCT_ID = 'premium';
const PURCHASE_TOKEN = 'test.play-token_1';
const ROUTE = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens/:token`;
const PLAY_STATE_BY_STATE = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  cancelled: 'SUBSCRIPTION_STATE_CANCELED',
  gracePeriod: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  paymentFailed: 'SUBSCRIPTION_STATE_ON_HOLD',
  pending: 'SUBSCRIPTION_STATE_PENDING',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
};

function sendApiError(res, status) {
  return res.status(status).json({ error: { code: status, message: `Failed: ${res.req.url}` } });
}

function createMockApi(store) {
  return express().get(ROUTE, (req, res) => {
    store.requestCount += 1;
    if (store.failureStatus) return sendApiError(res, store.failureStatus);
    if (req.params.token !== PURCHASE_TOKEN) return sendApiError(res, 400);
    const { state, expiresAt, productId = PRODUCT_ID } = store.subscription;
    return res.json({
      subscriptionState: PLAY_STATE_BY_STATE[state],
      lineItems: [{ productId, expiryTime: new Date(expiresAt).toISOString() }],
    });
  });
}

/** Serves one `subscription` (`{ state, expiresAt }`), which the test can change on the result. */
async function startMockGooglePlay(testContext, { subscription }) {
  const store = { subscription, requestCount: 0, failureStatus: null };
  const rootUrl = await serveOnLoopback(testContext, createMockApi(store));
  // A preset access token keeps the client from contacting Google's OAuth endpoint.
  const authClient = new auth.OAuth2({ credentials: { access_token: 'test-access-token' } });
  const serviceAccount = { client_email: 'test@example.com', private_key: 'unused' };

  return Object.assign(store, {
    purchase: { platform: 'android', purchaseToken: PURCHASE_TOKEN },
    unknownToken: 'unknown-token',
    purchaseVerifiers: createPurchaseVerifiers({
      productId: PRODUCT_ID,
      googlePlay: {
        packageName: PACKAGE_NAME,
        keyFile: writeTemporaryFile(JSON.stringify(serviceAccount)),
        clientOptions: { rootUrl, auth: authClient, noProxy: [rootUrl] },
      },
    }),
  });
}

module.exports = { startMockGooglePlay };
