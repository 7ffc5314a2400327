// Calls `listener` each time the app enters `expectedState` ("active" or "background").
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export default function useAppStateListener(expectedState, listener) {
  const handleChange = useEffectEvent((state) => {
    if (state === expectedState) listener();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, []);
}
