// Handles Android's back button while the screen has focus and `isEnabled` is true.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

export default function useHardwareBack(isEnabled, onBack) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isActive]);
}
