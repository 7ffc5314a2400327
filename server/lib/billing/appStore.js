// Verifies App Store purchases. The client's signed transaction only identifies the subscription.
// Its state always comes from the App Store Server API, so an old transaction cannot undo a refund.
const { createPrivateKey } = require('node:crypto');
const { readFileSync } = require('node:fs');

const {
  APIError,
  AppStoreServerAPIClient,
  SignedDataVerifier,
  Status,
  VerificationException,
} = require('@apple/app-store-server-library');

// Online checks validate certificates against the current date, and a stored transaction outlives
// the certificate that signed it. Offline checks use the signing date.
const ENABLE_ONLINE_CHECKS = false;
const UNKNOWN_TRANSACTION_ERRORS = [
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

async function decodeClientTransaction(signatureVerifier, purchaseToken) {
  try {
    return await signatureVerifier.verifyAndDecodeTransaction(purchaseToken);
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

async function fetchSubscription(apiClient, originalTransactionId) {
  try {
    const { data: groups } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap((group) => group.lastTransactions)
      .find((subscription) => subscription.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) return null;
    throw error;
  }
}

async function decodeExpiry(signatureVerifier, subscription) {
  const { status, signedTransactionInfo, signedRenewalInfo } = subscription;
  if (status === Status.ACTIVE) {
    const transaction = await signatureVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
    return transaction.revocationDate ? null : transaction.expiresDate;
  }
  if (status === Status.BILLING_GRACE_PERIOD) {
    const renewal = await signatureVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    return renewal.gracePeriodExpiresDate;
  }
  return null;
}

/** Returns `verifyPurchase` for the App Store. `ApiClient` can be a subclass of Apple's client. */
function createAppStoreVerifier({
  productId,
  bundleId,
  appId,
  issuerId,
  keyId,
  keyFile,
  rootCertificateFiles,
  environments,
  ApiClient = AppStoreServerAPIClient,
}) {
  // Parsed here so that a malformed key fails at start rather than at the first purchase.
  const key = createPrivateKey(readFileSync(keyFile)).export({ type: 'pkcs8', format: 'pem' });
  const roots = rootCertificateFiles.map((file) => readFileSync(file));
  const clients = environments.map((environment) => ({
    apiClient: new ApiClient(key, keyId, issuerId, bundleId, environment),
    signatureVerifier: new SignedDataVerifier(
      roots,
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appId,
    ),
  }));

  return async function verifyPurchase(purchaseToken) {
    for (const { apiClient, signatureVerifier } of clients) {
      const transaction = await decodeClientTransaction(signatureVerifier, purchaseToken);
      if (transaction?.productId !== productId) continue;
      const purchaseId = transaction.originalTransactionId;
      const subscription = await fetchSubscription(apiClient, purchaseId);
      if (!subscription) return null;
      return { purchaseId, expiresAt: await decodeExpiry(signatureVerifier, subscription) };
    }
    return null;
  };
}

module.exports = { createAppStoreVerifier };
