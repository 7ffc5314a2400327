// Billing without a store: `chooseOutcome()` decides how each purchase ends. Only the development
// server accepts its purchase tokens.

const TOKEN_KEY = 'devPurchaseToken';
const OUTCOMES = ['success', 'pending', 'error', 'cancelled'];
const PENDING_APPROVAL_DELAY_MS = 5000;

/** Android shows three buttons; dismissing the dialog is "cancelled". */
export async function askPurchaseOutcome(showDialog) {
  const buttons = OUTCOMES.map((outcome) => ({ id: outcome, text: outcome }));
  const message = 'How should this purchase end?';
  return (await showDialog({ title: 'Billing switch', message, buttons })) ?? 'cancelled';
}

export function createBillingSwitch({ chooseOutcome, generateId, secureStorage }) {
  const listeners = new Set();
  const buildPurchase = (purchaseToken) => ({ platform: 'ios', purchaseToken });

  async function completePurchase() {
    const purchaseToken = `dev-purchase-${generateId()}`;
    await secureStorage.setItem(TOKEN_KEY, purchaseToken);
    return buildPurchase(purchaseToken);
  }

  async function approvePendingPurchase() {
    const purchase = await completePurchase();
    listeners.forEach((listener) => listener(purchase));
  }

  async function listPurchases() {
    const purchaseToken = await secureStorage.getItem(TOKEN_KEY);
    return purchaseToken ? [buildPurchase(purchaseToken)] : [];
  }

  return {
    listPurchases,
    getOffer: async () => ({ displayPrice: '€2.99' }),
    restore: async () => ({ status: 'success', purchases: await listPurchases() }),
    finishPurchase: async () => {},

    async purchase() {
      const status = await chooseOutcome();
      if (status === 'success') return { status, purchase: await completePurchase() };
      if (status === 'pending') setTimeout(approvePendingPurchase, PENDING_APPROVAL_DELAY_MS);
      return { status };
    },

    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // Stands for cancelling in the store: Premium then runs until its expiry.
    openSubscriptionSettings: () => secureStorage.removeItem(TOKEN_KEY),
  };
}
