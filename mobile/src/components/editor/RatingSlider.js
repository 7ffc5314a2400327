// The 1 to 10 slider. The wrapper is the accessible element, because the native slider has no
// "unrated" state and announces its value as a percentage.
import { MAX_RATING, MIN_RATING } from '@aftersip/common/limits';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import useServices from '../../hooks/useServices';
import { getLanguageDirection, resolveLanguage } from '../../i18n/languages';
import { sizes, useTheme } from '../../theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// `inverted` mirrors the native slider, so the layout must not mirror it a second time.
const LEFT_TO_RIGHT = Platform.select({ native: { direction: 'ltr' } });

// UIKit lays the slider out by the system's language, whichever language is chosen in the app.
function getNativeDirection(system) {
  if (Platform.OS !== 'ios') return 'ltr';
  return getLanguageDirection(resolveLanguage('system', system.getLocales()));
}

export default function RatingSlider({ rating, onChange, onStep }) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const { system } = useServices();
  const isRated = rating !== null;
  return (
    <View
      accessible
      // On iOS, role="slider" lacks the trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      aria-label={t('fields.rating')}
      aria-valuemin={MIN_RATING}
      aria-valuemax={MAX_RATING}
      aria-valuenow={rating ?? MIN_RATING}
      aria-valuetext={isRated ? t('rating.value', { rating }) : t('rating.unrated')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View aria-hidden style={LEFT_TO_RIGHT}>
        <Slider
          tapToSeek
          inverted={direction !== getNativeDirection(system)}
          step={1}
          minimumValue={MIN_RATING}
          maximumValue={MAX_RATING}
          value={rating ?? MIN_RATING}
          onValueChange={onChange}
          // Releasing the thumb where it rests is the only signal that the user chose the minimum.
          onSlidingComplete={onChange}
          minimumTrackTintColor={colors.amber}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={isRated ? colors.amber : colors.controlOutline}
          thumbSize={sizes.sliderThumb}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
