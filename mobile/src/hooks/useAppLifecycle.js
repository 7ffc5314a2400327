// What happens when the app starts, comes to the foreground and leaves it. Failures are not shown:
// the user asked for none of this work, and each part is repeated at the next start.
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ignoreFailure } from '../lib/errors';
import { selectSettings } from '../store/selectors/device';
import { confirmPurchase, refreshEntitlement } from '../store/thunks/entitlement';
import { deleteOrphanPhotos } from '../store/thunks/photos';
import { updateSettings } from '../store/thunks/settings';
import useAppStateListener from './useAppStateListener';
import useServices from './useServices';

export default function useAppLifecycle() {
  const dispatch = useDispatch();
  const { analytics, billing } = useServices();
  const { analyticsOn, isOnboarded } = useSelector(selectSettings);

  function recordAppOpened() {
    if (!isOnboarded) return;
    analytics.trackEvent('app_opened');
    ignoreFailure(dispatch(updateSettings({ lastOpenedAt: new Date().toISOString() })));
    ignoreFailure(dispatch(refreshEntitlement()));
  }
  const recordAppStarted = useEffectEvent(recordAppOpened);

  useEffect(() => {
    // Nothing is recorded before onboarding has shown the opt-out.
    analytics.setEnabled(isOnboarded && analyticsOn);
  }, [analytics, analyticsOn, isOnboarded]);

  useEffect(() => {
    recordAppStarted();
  }, [isOnboarded]);

  useEffect(() => {
    ignoreFailure(dispatch(deleteOrphanPhotos()));
  }, [dispatch]);

  useEffect(
    () =>
      billing.subscribeToPurchases((purchase) =>
        ignoreFailure(dispatch(confirmPurchase(purchase))),
      ),
    [billing, dispatch],
  );

  useAppStateListener('active', recordAppOpened);
  useAppStateListener('background', analytics.flushEvents);
}
