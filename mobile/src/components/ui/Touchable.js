// The base of every tappable surface: it dims and springs inward while pressed.
import { Pressable } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion, opacities } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export default function Touchable({ role = 'button', disabled = false, onPress, style, ...props }) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? opacities.disabled : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, motion.pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
