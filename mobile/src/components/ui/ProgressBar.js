// A thin bar filled to `fraction`, from 0 to 1.
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radii, sizes } from '../../theme';

export default function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: sizes.progressBar, borderRadius: radii.pill, backgroundColor: colors.outline },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.amber },
}));
