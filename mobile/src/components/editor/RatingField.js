// The form's `rating`: a large figure with a word for it, over the slider.
import { MAX_RATING, MIN_RATING } from '@aftersip/common/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useServices from '../../hooks/useServices';
import { useFormatters } from '../../i18n/FormattersContext';
import { sizes, spacing } from '../../theme';
import { Button, Caption, Card, IconButton, Stack, Text } from '../ui';
import RatingSlider from './RatingSlider';

const FIRST_STEP_RATING = 5;

export default function RatingField({ control }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatNumber } = useFormatters();
  const { field } = useController({ control, name: 'rating' });
  const rating = field.value;
  const isRated = rating !== null;

  function changeRating(nextRating) {
    if (nextRating === rating) return;
    haptics.playSelection();
    field.onChange(nextRating);
  }

  function stepRating(step) {
    const nextRating = isRated ? rating + step : FIRST_STEP_RATING;
    changeRating(Math.min(Math.max(nextRating, MIN_RATING), MAX_RATING));
  }

  return (
    <Card style={styles.card}>
      <Stack isRow style={styles.header}>
        <Caption>{t('fields.rating')}</Caption>
        {isRated && (
          <Button
            isSmall
            variant="plain"
            label={t('rating.clear')}
            onPress={() => changeRating(null)}
          />
        )}
      </Stack>
      <Stack isRow>
        <IconButton
          isFilled
          icon="remove"
          label={t('rating.decrease')}
          onPress={() => stepRating(-1)}
        />
        <View style={styles.figure}>
          <Text variant="figure" color={isRated ? 'amberInk' : 'secondaryInk'} isCentered isCompact>
            {isRated ? formatNumber(rating) : '–'}
          </Text>
          <Text variant="emphasis" color="secondaryInk" isCentered>
            {isRated ? t(`rating.words.${rating}`) : t('rating.unrated')}
          </Text>
        </View>
        <IconButton
          isFilled
          icon="add"
          label={t('rating.increase')}
          onPress={() => stepRating(1)}
        />
      </Stack>
      <RatingSlider
        rating={rating}
        onChange={(value) => changeRating(Math.round(value))}
        onStep={stepRating}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  header: { justifyContent: 'space-between', minHeight: sizes.touchTarget, marginEnd: -spacing.md },
  figure: { flex: 1 },
});
