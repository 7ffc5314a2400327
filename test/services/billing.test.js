import { createBilling } from '@aftersip/mobile/src/services/billing';
import { Linking, Platform } from 'react-native';
import { emitNativeEvent, nativeModules } from '../support/phone/nativeModules';

const { ExpoIap } = nativeModules;
const PRODUCT_ID = 'premium.monthly';

const buildPlayOffer = (offerTokenAndroid, displayPrice, phaseCount) => ({
  offerTokenAndroid,
  displayPrice,
  pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
});

const PRODUCT = Platform.select({
  ios: { id: PRODUCT_ID, platform: 'ios', displayPrice: '2,99 €' },
  android: {
    id: PRODUCT_ID,
    platform: 'android',
    displayPrice: 'Free',
    subscriptionOffers: [buildPlayOffer('trial', 'Free', 2), buildPlayOffer('base', '2,99 €', 1)],
  },
});

const STORE_PURCHASE = {
  id: 'transaction-1',
  transactionId: 'transaction-1',
  productId: PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: 'token-1',
  store: Platform.select({ ios: 'apple', android: 'google' }),
  transactionDate: 0,
  quantity: 1,
  isAutoRenewing: true,
};
const EXPECTED_PURCHASE = { platform: Platform.OS, purchaseToken: 'token-1' };

const billing = createBilling({ productId: PRODUCT_ID, androidPackageName: 'app.example' });
let emittedCount = 0;

// On iOS, expo-iap drops an event whose transaction it has seen before.
function emitNewPurchase(fields) {
  emittedCount += 1;
  emitNativeEvent('purchase-updated', { ...STORE_PURCHASE, id: `new-${emittedCount}`, ...fields });
}

function emitOnPurchaseRequest(emitEvent) {
  ExpoIap.requestPurchase.mockImplementation(async () => {
    setTimeout(emitEvent);
  });
}

beforeEach(() => {
  ExpoIap.fetchProducts.mockResolvedValue([PRODUCT]);
});

describe('getOffer', () => {
  test('gives the recurring price as the store formats it', async () => {
    expect(await billing.getOffer()).toEqual({ displayPrice: '2,99 €' });
  });

  test('rejects when the store lacks the product', async () => {
    ExpoIap.fetchProducts.mockResolvedValue([]);
    await expect(billing.getOffer()).rejects.toThrow(PRODUCT_ID);
  });
});

describe('purchase', () => {
  test('requests the subscription’s base plan', async () => {
    emitOnPurchaseRequest(emitNewPurchase);
    await billing.purchase();
    expect(ExpoIap.requestPurchase.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: { type: 'subs', request: { apple: { sku: PRODUCT_ID } } },
        android: { type: 'subs', subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base' }] },
      }),
    );
  });

  test('succeeds, and leaves the purchase unfinished for the server to confirm', async () => {
    emitOnPurchaseRequest(emitNewPurchase);
    expect(await billing.purchase()).toMatchObject({
      status: 'success',
      purchase: EXPECTED_PURCHASE,
    });
    expect(ExpoIap.finishTransaction).not.toHaveBeenCalled();
    expect(ExpoIap.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
  });

  test('succeeds with an earlier transaction, which is returned but not emitted', async () => {
    ExpoIap.requestPurchase.mockResolvedValue(
      Platform.select({ ios: STORE_PURCHASE, android: [STORE_PURCHASE] }),
    );
    expect(await billing.purchase()).toMatchObject({ status: 'success' });
  });

  test('is pending while the payment is', async () => {
    emitOnPurchaseRequest(() => emitNewPurchase({ purchaseState: 'pending' }));
    expect(await billing.purchase()).toEqual({ status: 'pending' });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'error'],
  ])('reports the store’s "%s" as "%s"', async (code, status) => {
    emitOnPurchaseRequest(() => emitNativeEvent('purchase-error', { code }));
    expect(await billing.purchase()).toEqual({ status });
  });

  test('is an error when the store cannot be connected', async () => {
    ExpoIap.initConnection.mockRejectedValue(new Error('Billing unavailable'));
    expect(await billing.purchase()).toEqual({ status: 'error' });
  });
});

describe('restore', () => {
  test('gives only the paid purchases of the product', async () => {
    ExpoIap.getAvailableItems.mockResolvedValue([
      { ...STORE_PURCHASE, productId: 'another.product' },
      { ...STORE_PURCHASE, purchaseState: 'pending' },
      STORE_PURCHASE,
    ]);
    expect(await billing.restore()).toMatchObject({
      status: 'success',
      purchases: [EXPECTED_PURCHASE],
    });
  });

  test('is an error when the store fails', async () => {
    ExpoIap.getAvailableItems.mockRejectedValue(new Error('Service unavailable'));
    expect(await billing.restore()).toEqual({ status: 'error' });
  });
});

test('finishPurchase acknowledges the purchase without consuming it', async () => {
  await billing.finishPurchase({ storePurchase: STORE_PURCHASE });
  const [nativeFunction, ...expectedArguments] = Platform.select({
    ios: [ExpoIap.finishTransaction, STORE_PURCHASE, false],
    android: [ExpoIap.acknowledgePurchaseAndroid, 'token-1'],
  });
  expect(nativeFunction).toHaveBeenCalledWith(...expectedArguments);
});

test('subscribeToPurchases reports a purchase only once it is paid', () => {
  const listener = jest.fn();
  billing.subscribeToPurchases(listener);
  emitNewPurchase({ purchaseState: 'pending' });
  emitNewPurchase({ purchaseState: 'purchased' });
  expect(listener.mock.calls).toMatchObject([[EXPECTED_PURCHASE]]);
});

test('openSubscriptionSettings opens the store’s page', async () => {
  await billing.openSubscriptionSettings();
  const [nativeFunction, expectedArgument] = Platform.select({
    ios: [Linking.openURL, 'https://apps.apple.com/account/subscriptions'],
    android: [
      ExpoIap.deepLinkToSubscriptionsAndroid,
      { skuAndroid: PRODUCT_ID, packageNameAndroid: 'app.example' },
    ],
  });
  expect(nativeFunction).toHaveBeenCalledWith(expectedArgument);
});
