// A pulsing block in the shape of content that is loading.
import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, motion, opacities, radii, spacing } from '../../theme';

export default function Skeleton({ width = '100%', height = spacing.lg }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: motion.pulseMs }), -1, true));
  }, [opacity]);

  return <Animated.View style={[styles.block, { width, height }, pulseStyle]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radii.xs, backgroundColor: colors.outline },
}));
