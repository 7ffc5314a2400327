// Premium subscriptions.
//
// A purchase verifier is `{ storeName, verifyPurchase(purchaseToken) }`. `verifyPurchase` requests
// the subscription's current state from the store and resolves with `{ purchaseId, expiresAt }`,
// or with null when the token identifies no Premium purchase. `expiresAt` is a timestamp, or null
// when the store grants no access. It rejects when the store does not respond.
const { createAppStoreVerifier } = require('./appStore');
const { createEntitlements } = require('./entitlements');
const { createGooglePlayVerifier } = require('./googlePlay');

class MissingStoreCredentialsError extends Error {}

async function rejectWithoutCredentials() {
  throw new MissingStoreCredentialsError('The store has no credentials in the configuration');
}

/** Returns the purchase verifier of each platform. */
function createPurchaseVerifiers({ appStore, googlePlay, productId }) {
  return {
    ios: {
      storeName: 'app_store',
      verifyPurchase: appStore
        ? createAppStoreVerifier({ ...appStore, productId })
        : rejectWithoutCredentials,
    },
    android: {
      storeName: 'google_play',
      verifyPurchase: googlePlay
        ? createGooglePlayVerifier({ ...googlePlay, productId })
        : rejectWithoutCredentials,
    },
  };
}

module.exports = { createEntitlements, createPurchaseVerifiers };
