// Loads the store's offer, runs purchases, and closes the Paywall once the user has Premium.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { showToast } from '../../components/ui';
import useCurrentTime from '../../hooks/useCurrentTime';
import usePurchase from '../../hooks/usePurchase';
import useServices from '../../hooks/useServices';
import { selectHasPremium } from '../../store/selectors/device';

const LOADING_OFFER = { offer: null, hasFailed: false };

function useOffer() {
  const { billing } = useServices();
  const [offerState, setOfferState] = useState(LOADING_OFFER);
  const isLoading = offerState === LOADING_OFFER;

  useEffect(() => {
    if (!isLoading) return;
    billing.getOffer().then(
      (offer) => setOfferState({ offer, hasFailed: false }),
      () => setOfferState({ offer: null, hasFailed: true }),
    );
  }, [billing, isLoading]);

  return { offerState, reloadOffer: () => setOfferState(LOADING_OFFER) };
}

export default function usePaywallState(trigger) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { analytics, haptics } = useServices();
  const now = useCurrentTime();
  const hasPremium = useSelector((state) => selectHasPremium(state, now));
  const [outcome, setOutcome] = useState(null);

  const closeWithSuccess = useEffectEvent(() => {
    haptics.playSuccess();
    showToast(t('purchaseOutcomes.success'));
    navigation.goBack();
  });

  useEffect(() => {
    analytics.trackEvent('paywall_shown', { trigger });
  }, [analytics, trigger]);

  // Watching the entitlement also covers a pending purchase that the store reports later.
  useEffect(() => {
    if (hasPremium && isFocused) closeWithSuccess();
  }, [hasPremium, isFocused]);

  return { ...useOffer(), ...usePurchase(setOutcome), outcome: hasPremium ? null : outcome };
}
