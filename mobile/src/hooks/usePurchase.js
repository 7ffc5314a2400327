// Buys or restores Premium.
import { useDispatch } from 'react-redux';
import { purchasePremium, restorePremium } from '../store/thunks/entitlement';
import useAsyncAction from './useAsyncAction';

/** `onOutcome` receives a key of `purchaseOutcomes`. It is not called when the user cancels. */
export default function usePurchase(onOutcome) {
  const dispatch = useDispatch();
  const [runStoreAction, isBusy] = useAsyncAction(async (thunk) => {
    const outcome = await dispatch(thunk);
    if (outcome !== 'cancelled') onOutcome(outcome);
  });

  return {
    isBusy,
    buyPremium: () => runStoreAction(purchasePremium()),
    restorePurchase: () => runStoreAction(restorePremium()),
  };
}
