// The stores' own billing, for one monthly subscription.
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

const STATUS_BY_ERROR_CODE = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
};

const convertError = (error) => ({ status: STATUS_BY_ERROR_CODE[error.code] ?? 'error' });

function convertPurchase(storePurchase) {
  return { platform: Platform.OS, purchaseToken: storePurchase.purchaseToken, storePurchase };
}

// Google Play lists promotional offers beside the base plan, which has a single pricing phase.
function findBasePlan(product) {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export function createBilling({ productId, androidPackageName }) {
  const isPaid = (purchase) =>
    purchase.productId === productId && purchase.purchaseState === 'purchased';

  async function fetchProduct() {
    await Iap.initConnection();
    const [product] = await Iap.fetchProducts({ skus: [productId], type: 'subs' });
    if (!product) throw new Error(`The store has no subscription with productId=${productId}`);
    return product;
  }

  async function requestSubscription() {
    const offerToken = findBasePlan(await fetchProduct())?.offerTokenAndroid;
    const subscriptionOffers = offerToken ? [{ sku: productId, offerToken }] : [];
    const result = await Iap.requestPurchase({
      type: 'subs',
      request: { apple: { sku: productId }, google: { skus: [productId], subscriptionOffers } },
    });
    return Array.isArray(result) ? result[0] : result;
  }

  async function listPurchases() {
    await Iap.initConnection();
    const purchases = await Iap.getAvailablePurchases();
    return purchases.filter(isPaid).map(convertPurchase);
  }

  return {
    listPurchases,

    /** Resolves with the monthly price, as the store formats it. */
    async getOffer() {
      const product = await fetchProduct();
      return { displayPrice: (findBasePlan(product) ?? product).displayPrice };
    },

    /** Resolves with `{ status, purchase? }`: "success", "cancelled", "pending" or "error". */
    async purchase() {
      let listeners = [];
      try {
        // The outcome arrives through the listeners. The exception is an App Store transaction
        // that was delivered before: it is not emitted again, only returned by the request.
        const storePurchase = await new Promise((resolve, reject) => {
          listeners = [Iap.purchaseUpdatedListener(resolve), Iap.purchaseErrorListener(reject)];
          requestSubscription().then((result) => result && resolve(result), reject);
        });
        if (!isPaid(storePurchase)) return { status: 'pending' };
        return { status: 'success', purchase: convertPurchase(storePurchase) };
      } catch (error) {
        return convertError(error);
      } finally {
        listeners.forEach((listener) => listener.remove());
      }
    },

    /** Resolves with `{ status, purchases? }`: "success", "cancelled" or "error". */
    async restore() {
      try {
        await Iap.initConnection();
        await Iap.restorePurchases();
        return { status: 'success', purchases: await listPurchases() };
      } catch (error) {
        return convertError(error);
      }
    },

    finishPurchase: ({ storePurchase }) =>
      Iap.finishTransaction({ purchase: storePurchase, isConsumable: false }),

    /** Calls `listener(purchase)` for renewals and for pending purchases that complete. */
    subscribeToPurchases(listener) {
      const subscription = Iap.purchaseUpdatedListener((storePurchase) => {
        if (isPaid(storePurchase)) listener(convertPurchase(storePurchase));
      });
      return () => subscription.remove();
    },

    openSubscriptionSettings: () =>
      Iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: androidPackageName,
      }),
  };
}
