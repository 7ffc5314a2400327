// A rating or an average in an amber badge; null shows as unrated.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/FormattersContext';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Text } from '../ui';

const HIGH_RATING = 8;

const TEXT_COLORS = { high: 'inkOnAmber', rated: 'amberInk', unrated: 'secondaryInk' };

function getTone(rating) {
  if (rating === null) return 'unrated';
  return rating >= HIGH_RATING ? 'high' : 'rated';
}

export default function ScoreBadge({ rating, isAverage = false }) {
  const { t } = useTranslation();
  const { formatAverage, formatNumber } = useFormatters();
  const styles = useStyles();
  const formatRating = isAverage ? formatAverage : formatNumber;
  const tone = getTone(rating);
  return (
    <View
      accessible
      role="img"
      aria-label={rating === null ? t('rating.unrated') : t('rating.value', { rating })}
      style={[styles.badge, styles[tone]]}
    >
      <Text variant="score" color={TEXT_COLORS[tone]} isCompact>
        {rating === null ? '–' : formatRating(rating)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: sizes.scoreBadge,
    minHeight: sizes.scoreBadge,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  high: { backgroundColor: colors.amber },
  rated: { backgroundColor: colors.amberWash },
  unrated: { backgroundColor: colors.inset },
}));
