// Interrupts an action with the Paywall, and resumes it afterwards.
import { useStore } from 'react-redux';
import { DrinkLimitError } from '../lib/errors';
import { selectHasPremium, selectRemainingUses } from '../store/selectors/device';
import useScreenVisit from './useScreenVisit';

export default function usePaywall() {
  const visitScreen = useScreenVisit();
  const store = useStore();

  /** Resolves, once the calling screen has focus again, with whether the user has Premium. */
  async function showPaywall(trigger) {
    await visitScreen('Paywall', { trigger });
    return selectHasPremium(store.getState(), new Date());
  }

  /** `quota` is "scans" or "picks". Resolves with whether a request may be sent. */
  async function ensureAllowance(quota) {
    return selectRemainingUses(store.getState(), quota, new Date()) !== 0 || showPaywall(quota);
  }

  /** Dispatches a thunk that may add drinks. Resolves with null if the user declines Premium. */
  async function dispatchWithinDrinkLimit(thunk) {
    try {
      return await store.dispatch(thunk);
    } catch (error) {
      if (!(error instanceof DrinkLimitError)) throw error;
      return (await showPaywall('drinks')) ? store.dispatch(thunk) : null;
    }
  }

  return { dispatchWithinDrinkLimit, ensureAllowance, showPaywall };
}
