// Verifies Google Play purchases through the Android Publisher API.
const { readFileSync } = require('node:fs');

const { androidpublisher, auth } = require('@googleapis/androidpublisher');

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// The token becomes a URL path segment, where "." and ".." would select another resource.
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;
// A malformed token, an unknown one, and one that expired too long ago to be queried.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// A cancelled subscription runs until the end of the period that was paid for.
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_CANCELED',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
];

function createAuthClient(keyFile) {
  const { client_email: email, private_key: key } = JSON.parse(readFileSync(keyFile, 'utf8'));
  if (!email || !key) throw new Error(`${keyFile} is not a service account key file`);
  return new auth.JWT({ email, key, scopes: [OAUTH_SCOPE] });
}

async function fetchSubscription(client, { packageName, token }) {
  try {
    const { data } = await client.purchases.subscriptionsv2.get({ packageName, token });
    return data;
  } catch (error) {
    // The status is read from the API's error body: the OAuth endpoint also answers 400, for a
    // revoked key, which says nothing about the purchase.
    if (UNKNOWN_TOKEN_STATUSES.includes(error.response?.data?.error?.code)) return null;
    throw error;
  }
}

/** Returns `verifyPurchase` for Google Play. `clientOptions` are passed to Google's client. */
function createGooglePlayVerifier({ productId, packageName, keyFile, clientOptions }) {
  const client = androidpublisher({
    version: 'v3',
    auth: createAuthClient(keyFile),
    retry: false,
    ...clientOptions,
  });

  return async function verifyPurchase(purchaseToken) {
    if (!TOKEN_PATTERN.test(purchaseToken)) return null;
    const subscription = await fetchSubscription(client, { packageName, token: purchaseToken });
    const lineItem = subscription?.lineItems?.find((item) => item.productId === productId);
    if (!lineItem) return null;
    const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
    return {
      purchaseId: purchaseToken,
      expiresAt: isEntitled ? Date.parse(lineItem.expiryTime) : null,
    };
  };
}

module.exports = { createGooglePlayVerifier };
