// Buys, restores and refreshes Premium. Only the server's answer grants it.
import { ignoreFailure } from '../../lib/errors';
import { selectEntitlement } from '../selectors/device';
import { entitlementReceived } from '../slices/entitlement';

function storeEntitlement({ premium, expiresAt, allowance }) {
  const lastVerifiedAt = new Date().toISOString();
  return entitlementReceived({ premium, expiresAt, allowance, lastVerifiedAt });
}

/** Has the server verify `purchase`. Resolves with whether the install now has Premium. */
export function confirmPurchase(purchase) {
  return async (dispatch, _getState, { services }) => {
    const entitlement = await services.api.confirmPurchase(purchase);
    dispatch(storeEntitlement(entitlement));
    // Finishing comes last: the store delivers an unfinished purchase again, or refunds it. For the
    // same reason a failure to finish is harmless.
    await ignoreFailure(services.billing.finishPurchase(purchase));
    return entitlement.premium;
  };
}

function confirmAnyPurchase(purchases) {
  return async (dispatch) => {
    for (const purchase of purchases) {
      try {
        if (await dispatch(confirmPurchase(purchase))) return true;
      } catch (error) {
        if (error.code !== 'purchase_not_valid') throw error;
      }
    }
    return false;
  };
}

/**
 * The store can hold a purchase that the server has not seen: a renewal, an approved pending
 * purchase, or one whose confirmation failed. It is confirmed before Premium counts as lapsed.
 */
export function refreshEntitlement() {
  return async (dispatch, getState, { services }) => {
    const purchases = await services.billing.listPurchases().catch(() => []);
    const isConfirmed = await dispatch(confirmAnyPurchase(purchases)).catch(() => false);
    if (isConfirmed) return;

    const entitlementBefore = selectEntitlement(getState());
    const entitlement = await services.api.getEntitlement();
    // A purchase, scan or pick that ended during the request has stored a newer answer.
    if (selectEntitlement(getState()) === entitlementBefore)
      dispatch(storeEntitlement(entitlement));
  };
}

/** Resolves with "success", "cancelled", "pending", "unconfirmed" or "error". */
export function purchasePremium() {
  return async (dispatch, _getState, { services }) => {
    const { status, purchase } = await services.billing.purchase();
    services.analytics.trackEvent('purchase_finished', { outcome: status });
    if (status !== 'success') return status;
    const isConfirmed = await dispatch(confirmPurchase(purchase)).catch(() => false);
    return isConfirmed ? 'success' : 'unconfirmed';
  };
}

/** Resolves with "success", "cancelled", "notFound", "unconfirmed" or "error". */
export function restorePremium() {
  return async (dispatch, _getState, { services }) => {
    const { status, purchases } = await services.billing.restore();
    if (status !== 'success') return status;
    try {
      return (await dispatch(confirmAnyPurchase(purchases))) ? 'success' : 'notFound';
    } catch {
      return 'unconfirmed';
    }
  };
}
