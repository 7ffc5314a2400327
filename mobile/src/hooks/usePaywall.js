// Interrupts an action with the Paywall, and lets it carry on afterwards.
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { DrinkLimitError } from '../lib/errors';
import { selectHasPremium, selectRemainingUses } from '../store/selectors/device';

export default function usePaywall() {
  const navigation = useNavigation();
  const store = useStore();

  /** Resolves, once the calling screen has focus again, with whether the user has Premium. */
  function showPaywall(trigger) {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(selectHasPremium(store.getState(), new Date()));
      });
      navigation.navigate('Paywall', { trigger });
    });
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
