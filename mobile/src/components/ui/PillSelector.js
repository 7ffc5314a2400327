// One choice among a few `options` (`{ value, label }`), marked by a sliding thumb.
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import useServices from '../../hooks/useServices';
import { createThemedStyles, motion, radii, sizes, spacing, useTheme } from '../../theme';
import Text from './Text';
import Touchable from './Touchable';

export default function PillSelector({ label, options, value, onChange }) {
  const { haptics } = useServices();
  const { direction } = useTheme();
  const styles = useStyles();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const targetPercent = selectedIndex * (direction === 'rtl' ? -100 : 100);
  const offsetPercent = useDerivedValue(() => withSpring(targetPercent, motion.spring));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  function selectOption(option) {
    haptics.playLightImpact();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.thumbFrame, { width: `${100 / options.length}%` }, slideStyle]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectOption(option)}
          style={styles.option}
        >
          <Text
            variant="control"
            color={option.value === value ? 'ink' : 'secondaryInk'}
            isCentered
            isCompact
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.inset },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: spacing.xs },
  thumb: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
    boxShadow: shadows.low,
  },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
