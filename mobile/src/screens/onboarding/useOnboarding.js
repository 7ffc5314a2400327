// Holds the currency chosen during onboarding, and ends onboarding.
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServices from '../../hooks/useServices';
import { getDefaultCurrency } from '../../lib/currencies';
import { updateSettings } from '../../store/thunks/settings';

export default function useOnboarding() {
  const dispatch = useDispatch();
  const { analytics, reminders, system } = useServices();
  const [currency, setCurrency] = useState(() => getDefaultCurrency(system.getLocales()[0]));

  const [finishOnboarding] = useAsyncAction(async ({ shouldRequestPermission }) => {
    if (shouldRequestPermission) await reminders.requestPermission();
    const lastOpenedAt = new Date().toISOString();
    await dispatch(updateSettings({ currency, isOnboarded: true, lastOpenedAt }));
    analytics.trackEvent('onboarding_completed');
  });

  return { currency, setCurrency, finishOnboarding };
}
