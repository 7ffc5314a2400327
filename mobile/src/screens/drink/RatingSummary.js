// A drink's average rating, beside the line of how its ratings changed.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RatingTrend from '../../components/drinks/RatingTrend';
import { Caption, Card, Stack, Text } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';
import { getAverageRating } from '../../lib/diary/ratings';

const MAX_TREND_POINTS = 12;

export default function RatingSummary({ tastings }) {
  const { t } = useTranslation();
  const { formatAverage } = useFormatters();
  const ratings = tastings.map(({ rating }) => rating).filter((rating) => rating !== null);
  if (ratings.length === 0) return null;
  return (
    <Card>
      <Stack isRow gap="xl">
        <View accessible style={styles.average}>
          <Caption>{t('stats.average')}</Caption>
          <Text variant="largeTitle" color="amberInk">
            {formatAverage(getAverageRating(tastings))}
          </Text>
          <Text variant="detail" color="secondaryInk">
            {t('counts.ratings', { count: ratings.length })}
          </Text>
        </View>
        {ratings.length > 1 && (
          <Stack grows>
            <RatingTrend ratings={ratings.slice(0, MAX_TREND_POINTS).reverse()} />
          </Stack>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ average: { maxWidth: '60%' } });
