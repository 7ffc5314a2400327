// Stands in for both stores' purchase verifiers in the development server.
const { MS_PER_DAY } = require('@aftersip/common/time');

const DEV_PURCHASE_PREFIX = 'dev-purchase-';
const SUBSCRIPTION_DAYS = 30;

const purchaseVerifier = {
  // The production server has no verifier with this name, so it ignores these purchases even when
  // it opens the same database.
  storeName: 'development',

  async verifyPurchase(purchaseToken) {
    if (!purchaseToken.startsWith(DEV_PURCHASE_PREFIX)) return null;
    return { purchaseId: purchaseToken, expiresAt: Date.now() + SUBSCRIPTION_DAYS * MS_PER_DAY };
  },
};

module.exports = { purchaseVerifier };
