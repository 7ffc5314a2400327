import { DrinkLimitError } from '@aftersip/mobile/src/lib/errors';
import { hasPremium } from '@aftersip/mobile/src/lib/premium';
import { selectRemainingUses } from '@aftersip/mobile/src/store/selectors/device';
import { createDrink, updateDrink } from '@aftersip/mobile/src/store/thunks/drinks';
import {
  purchasePremium,
  refreshEntitlement,
  restorePremium,
} from '@aftersip/mobile/src/store/thunks/entitlement';
import { orderMenuItem } from '@aftersip/mobile/src/store/thunks/picks';
import { requestPick, scanLabel } from '@aftersip/mobile/src/store/thunks/recognition';
import { convertWishlistItem } from '@aftersip/mobile/src/store/thunks/wishlist';
import { FULL_ALLOWANCE } from '../support/fakeApi';
import { openTestStore } from '../support/openTestStore';

const TASTING = { tastedAt: '2026-03-10T20:00:00+01:00' };

function openStoreWithDrinks(drinkCount) {
  const drinks = Array.from({ length: drinkCount }, (_, index) => ({ name: `Drink ${index}` }));
  return openTestStore({ drinks, wishlist: [{ name: 'Barolo' }] });
}

describe('the drink limit', () => {
  test('of two simultaneous saves at 29 drinks, one succeeds', async () => {
    const { dispatch } = await openStoreWithDrinks(29);
    const results = await Promise.allSettled(
      ['A', 'B'].map((name) => dispatch(createDrink({ name }))),
    );
    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: expect.any(DrinkLimitError) },
    ]);
  });

  test('"I tried it" is refused at 30 drinks and leaves the item', async () => {
    const { dispatch, getDiary } = await openStoreWithDrinks(30);
    await expect(dispatch(convertWishlistItem(getDiary().wishlist[0].id, TASTING))).rejects.toThrow(
      DrinkLimitError,
    );
    expect(getDiary().wishlist).toHaveLength(1);
  });

  test('"I ordered it" is refused at 30 drinks', async () => {
    const { dispatch } = await openStoreWithDrinks(30);
    const pick = await dispatch(requestPick({ mode: 'solid', menuText: 'Beer' }));
    await expect(dispatch(orderMenuItem(pick, pick.choice))).rejects.toThrow(DrinkLimitError);
  });

  test('Premium lifts it', async () => {
    const { dispatch, getDiary } = await openStoreWithDrinks(30);
    await dispatch(purchasePremium());
    await dispatch(createDrink({ name: 'A' }));
    expect(getDiary().drinks).toHaveLength(31);
  });

  test('a drink past the limit stays editable without Premium', async () => {
    const { dispatch, getDiary } = await openStoreWithDrinks(40);
    await dispatch(updateDrink(getDiary().drinks[39].id, { name: 'Renamed', tags: [] }));
    expect(getDiary().drinks[39].name).toBe('Renamed');
  });
});

test.each([
  ['2026-03-13T12:00:00Z', true],
  ['2026-03-13T12:00:01Z', false],
])('at %s, Premium that expired on 10 March at noon is valid: %s', (now, expected) => {
  expect(hasPremium({ premium: true, expiresAt: '2026-03-10T12:00:00Z' }, new Date(now))).toBe(
    expected,
  );
});

describe('purchases', () => {
  test.each(['cancelled', 'error'])('the outcome "%s" grants nothing', async (purchaseOutcome) => {
    const { dispatch, getState } = await openTestStore({}, { purchaseOutcome });
    expect(await dispatch(purchasePremium())).toBe(purchaseOutcome);
    expect(getState().entitlement.premium).toBe(false);
  });

  test('a purchase that the server has not confirmed is not finished', async () => {
    const { dispatch, services } = await openTestStore();
    jest.spyOn(services.billing, 'finishPurchase');
    services.api.setNextResponse('confirmPurchase', { errorCode: 'billing_unavailable' });
    expect(await dispatch(purchasePremium())).toBe('unconfirmed');
    expect(services.billing.finishPurchase).not.toHaveBeenCalled();
  });

  test('an unconfirmed purchase is confirmed at the next refresh', async () => {
    const { dispatch, getState, services } = await openTestStore();
    await services.billing.purchase();
    await dispatch(refreshEntitlement());
    expect(getState().entitlement.premium).toBe(true);
  });

  test('a refund ends Premium at the next refresh', async () => {
    const { dispatch, getState, services } = await openTestStore();
    await dispatch(purchasePremium());
    services.api.setNextResponse('confirmPurchase', { errorCode: 'purchase_not_valid' });
    services.api.setNextResponse('getEntitlement', {
      result: { premium: false, expiresAt: null, allowance: FULL_ALLOWANCE },
    });
    await dispatch(refreshEntitlement());
    expect(getState().entitlement.premium).toBe(false);
  });

  test('a slow refresh does not undo a purchase', async () => {
    const { dispatch, getState, services } = await openTestStore();
    const freeEntitlement = await services.api.getEntitlement();
    services.api.getEntitlement = () => dispatch(purchasePremium()).then(() => freeEntitlement);
    await dispatch(refreshEntitlement());
    expect(getState().entitlement.premium).toBe(true);
  });

  test('restoring without a purchase finds none', async () => {
    const { dispatch } = await openTestStore();
    expect(await dispatch(restorePremium())).toBe('notFound');
  });
});

test.each([
  ['2026-03-10T23:59:00', 0],
  ['2026-03-11T00:00:00', 1],
])('at %s, a refusal on 10 March leaves %i scans', async (now, expected) => {
  const { dispatch, getState, services } = await openTestStore();
  const allowance = { ...FULL_ALLOWANCE, scansLeft: 0, nextScanDate: '2026-03-11' };
  services.api.setNextResponse('scanLabel', { errorCode: 'quota_used', allowance });
  await Promise.allSettled([dispatch(scanLabel({ photoUri: 'photos/label.jpg' }))]);
  expect(selectRemainingUses(getState(), 'scans', new Date(now))).toBe(expected);
});
