// The current time for a screen: refreshed on focus, on return to the app, and every minute.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useAppStateListener from './useAppStateListener';

const REFRESH_INTERVAL_MS = 60_000;

export default function useCurrentTime() {
  const [now, setNow] = useState(() => new Date());
  const refreshTime = useCallback(() => setNow(new Date()), []);

  useAppStateListener('active', refreshTime);
  useFocusEffect(
    useCallback(() => {
      refreshTime();
      const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [refreshTime]),
  );

  return now;
}
