// Fades a list row upward when it first mounts. Only the first few rows animate.
import { useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { motion, spacing } from '../../theme';

function FadeUp({ delayMs, children }) {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.rowEntranceMs })));
  }, [delayMs, progress]);

  return <Animated.View style={entranceStyle}>{children}</Animated.View>;
}

export default function RowEntrance({ index, children }) {
  // The list recycles this instance for other indices, which must not animate again.
  const [initialIndex] = useState(index);
  if (initialIndex >= motion.staggeredRowCount) return children;
  return <FadeUp delayMs={initialIndex * motion.rowStaggerMs}>{children}</FadeUp>;
}
