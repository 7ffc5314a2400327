// Decides which installs have Premium. A stored purchase is verified again when it is used after
// its refresh time, which is how renewals and refunds arrive without the client reporting them.
const { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } = require('@aftersip/common/time');

const { ApiError, redactError } = require('../errors');
const { findPurchase, saveActivation, savePurchase, scheduleRefresh } = require('./purchaseTables');

const REFRESH_INTERVAL_MS = 6 * MS_PER_HOUR;
const RETRY_INTERVAL_MS = 5 * MS_PER_MINUTE;
// Equal to the app's offline grace period.
const OUTAGE_GRACE_MS = 3 * MS_PER_DAY;
const STORE_TIMEOUT_MS = 8_000;
const FREE_ENTITLEMENT = { premium: false, expiresAt: null };

function wasActiveWhenVerified({ expiresAt, verifiedAt }) {
  return expiresAt !== null && expiresAt > verifiedAt;
}

// An active purchase is verified again at its expiry, so the grace period applies only while the
// store cannot report whether it was renewed.
function grantsPremium(purchase, now) {
  return wasActiveWhenVerified(purchase) && now < purchase.expiresAt + OUTAGE_GRACE_MS;
}

// Apple's client has no timeout option.
function rejectAfterTimeout(timeoutMs) {
  return new Promise((_resolve, reject) => {
    const error = new Error(`No response within timeoutMs (${timeoutMs})`);
    setTimeout(reject, timeoutMs, error).unref();
  });
}

function createEntitlements({ db, purchaseVerifiers, logger, getNow }) {
  async function queryStore({ storeName, verifyPurchase }, purchaseToken) {
    try {
      return await Promise.race([
        verifyPurchase(purchaseToken),
        rejectAfterTimeout(STORE_TIMEOUT_MS),
      ]);
    } catch (error) {
      logger.warn({ storeName, error: redactError(error) }, 'Store request failed');
      throw new ApiError('billing_unavailable', 'The purchase cannot be verified with the store');
    }
  }

  async function saveVerifiedPurchase(purchase) {
    const { expiresAt, verifiedAt } = purchase;
    const intervalEnd = verifiedAt + REFRESH_INTERVAL_MS;
    const refreshAt = wasActiveWhenVerified(purchase)
      ? Math.min(expiresAt, intervalEnd)
      : intervalEnd;
    await savePurchase(db, { ...purchase, refreshAt });
  }

  // During a store outage the last verified state stands.
  async function refreshPurchase(purchase, verifier) {
    const verifiedAt = getNow().getTime();
    try {
      const state = await queryStore(verifier, purchase.purchaseToken);
      const refreshedPurchase = { ...purchase, expiresAt: state?.expiresAt ?? null, verifiedAt };
      await saveVerifiedPurchase(refreshedPurchase);
      return refreshedPurchase;
    } catch (error) {
      if (error.code !== 'billing_unavailable') throw error;
      await scheduleRefresh(db, purchase, verifiedAt + RETRY_INTERVAL_MS);
      return purchase;
    }
  }

  /** Returns `{ premium, expiresAt }`. `expiresAt` is null without Premium. */
  async function getEntitlement(installId) {
    const storedPurchase = await findPurchase(db, installId);
    // A purchase counts only on a server that has a verifier for the store that confirmed it.
    const verifier = Object.values(purchaseVerifiers).find(
      ({ storeName }) => storeName === storedPurchase?.storeName,
    );
    if (!verifier) return FREE_ENTITLEMENT;

    const now = getNow().getTime();
    const isStale = now >= storedPurchase.refreshAt;
    const purchase = isStale ? await refreshPurchase(storedPurchase, verifier) : storedPurchase;
    if (!grantsPremium(purchase, now)) return FREE_ENTITLEMENT;
    return { premium: true, expiresAt: new Date(purchase.expiresAt).toISOString() };
  }

  /** Gives the install Premium, or rejects with `purchase_not_valid` or `billing_unavailable`. */
  async function activatePurchase({ installId, platform, purchaseToken }) {
    const verifier = purchaseVerifiers[platform];
    const verifiedAt = getNow().getTime();
    const state = await queryStore(verifier, purchaseToken);
    if (!state) throw new ApiError('purchase_not_valid', 'purchaseToken: Not a Premium purchase');

    const purchase = { ...state, storeName: verifier.storeName, purchaseToken, verifiedAt };
    // Saved even when inactive, so that a refund reaches every install that the purchase serves.
    await saveVerifiedPurchase(purchase);
    if (!wasActiveWhenVerified(purchase)) {
      throw new ApiError('purchase_not_valid', 'purchaseToken: The subscription is not active');
    }
    await saveActivation(db, installId, purchase);
  }

  return { activatePurchase, getEntitlement };
}

module.exports = {
  OUTAGE_GRACE_MS,
  REFRESH_INTERVAL_MS,
  RETRY_INTERVAL_MS,
  STORE_TIMEOUT_MS,
  createEntitlements,
};
