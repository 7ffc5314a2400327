// Opens the diary behind the splash screen, then provides the store and the stored preferences.
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import useServices from '../../hooks/useServices';
import { createAppStore } from '../../store/createAppStore';
import { selectSettings } from '../../store/selectors/device';
import { DEFAULT_SETTINGS } from '../../store/slices/settings';
import { FONT_ASSETS } from '../../theme';
import PreferencesProvider from './PreferencesProvider';
import UnreadableDiaryView from './UnreadableDiaryView';

function StoredPreferencesProvider({ children }) {
  const settings = useSelector(selectSettings);
  return <PreferencesProvider preferences={settings}>{children}</PreferencesProvider>;
}

export default function StoreProvider({ children }) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [attemptCount, setAttemptCount] = useState(1);
  const [loadResult, setLoadResult] = useState(null);
  const isReady = loadResult !== null && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    createAppStore(services).then(
      (store) => setLoadResult({ store }),
      (error) => setLoadResult({ error }),
    );
  }, [attemptCount, services]);

  useEffect(() => {
    if (isReady) services.system.hideSplashScreen();
  }, [isReady, services]);

  function retryLoading() {
    setLoadResult(null);
    setAttemptCount(attemptCount + 1);
  }

  if (!isReady) return null;
  if (!loadResult.store) {
    return (
      <PreferencesProvider preferences={DEFAULT_SETTINGS}>
        <UnreadableDiaryView error={loadResult.error} onRetry={retryLoading} />
      </PreferencesProvider>
    );
  }
  return (
    <Provider store={loadResult.store}>
      <StoredPreferencesProvider>{children}</StoredPreferencesProvider>
    </Provider>
  );
}
