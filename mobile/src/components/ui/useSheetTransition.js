// Animates a sheet in and out, and runs a follow-up action only after its modal has gone:
// iOS cannot present a screen or a picker while another modal is being dismissed.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../theme';

export default function useSheetTransition(onClosed) {
  const navigation = useNavigation();
  const progress = useSharedValue(0);
  const [isVisible, setIsVisible] = useState(true);
  const closeRequestRef = useRef(null);

  useEffect(() => {
    // While an input has focus, the sheet's scroll view would spend the first tap on blurring it.
    Keyboard.dismiss();
    progress.set(withTiming(1, { duration: motion.sheetOpenMs }));
  }, [progress]);

  // A tapped reminder can open another screen, and iOS then removes the modal without onDismiss.
  useEffect(() => navigation.addListener('blur', onClosed), [navigation, onClosed]);

  function finishClosing() {
    onClosed();
    closeRequestRef.current.followUp?.();
  }

  function closeSheet(followUp) {
    if (closeRequestRef.current) return;
    closeRequestRef.current = { followUp };
    progress.set(withTiming(0, { duration: motion.sheetCloseMs }));
    // Only iOS reports the end of a dismissal, through the modal's onDismiss.
    setTimeout(
      Platform.OS === 'ios' ? () => setIsVisible(false) : finishClosing,
      motion.sheetCloseMs,
    );
  }

  return { closeSheet, finishClosing, isVisible, progress };
}
