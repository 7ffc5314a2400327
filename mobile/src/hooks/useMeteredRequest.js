// Runs a scan or a pick: cancellable, and interrupted by the Paywall when the allowance is used.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import usePaywall from './usePaywall';

const OUTCOME_BY_ERROR_CODE = {
  no_drink_found: 'not_found',
  no_menu_found: 'not_found',
  offline: 'offline',
};

const MESSAGE_KEY_BY_ERROR_CODE = {
  busy: 'errors.busy',
  no_drink_found: 'errors.noDrinkFound',
  no_menu_found: 'errors.noMenuFound',
  offline: 'errors.offline',
  rate_limited: 'errors.busy',
  timeout: 'errors.timeout',
  unreachable: 'errors.unreachable',
};

/** `quota` is "scans" or "picks". */
export default function useMeteredRequest(quota) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { ensureAllowance, showPaywall } = usePaywall();
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function attemptRequest(buildThunk) {
    controllerRef.current = new AbortController();
    try {
      return {
        outcome: 'success',
        result: await dispatch(buildThunk(controllerRef.current.signal)),
      };
    } catch ({ code }) {
      if (code === 'cancelled' || code === 'quota_used') return { outcome: code };
      return {
        outcome: OUTCOME_BY_ERROR_CODE[code] ?? 'error',
        messageKey: MESSAGE_KEY_BY_ERROR_CODE[code] ?? 'errors.server',
      };
    }
  }

  /**
   * `buildThunk(signal)` returns the request. Resolves with `{ outcome, result?, messageKey? }`,
   * where `outcome` is "success", "not_found", "quota_used", "offline", "cancelled" or "error".
   */
  async function sendRequest(buildThunk) {
    // The user can leave while a photo is being stored.
    if (!navigation.isFocused()) return { outcome: 'cancelled' };
    if (!(await ensureAllowance(quota))) return { outcome: 'quota_used' };
    const response = await attemptRequest(buildThunk);
    const shouldRetry = response.outcome === 'quota_used' && (await showPaywall(quota));
    return shouldRetry ? attemptRequest(buildThunk) : response;
  }

  return { cancelRequest: () => controllerRef.current?.abort(), sendRequest };
}
