// Animates a sheet in and out, and runs a follow-up action only after its modal has gone:
// iOS cannot present a screen or a picker while another modal is being dismissed.
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../../theme';

export default function useSheetTransition(onClosed) {
  const progress = useSharedValue(0);
  const [isVisible, setIsVisible] = useState(true);
  const closeRequestRef = useRef(null);

  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.sheetOpenMs }));
  }, [progress]);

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
