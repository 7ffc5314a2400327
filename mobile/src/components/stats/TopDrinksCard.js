// The best-rated drinks of the period.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/FormattersContext';
import { sizes, spacing } from '../../theme';
import DrinkSummary from '../drinks/DrinkSummary';
import DrinkThumbnail from '../drinks/DrinkThumbnail';
import ScoreBadge from '../drinks/ScoreBadge';
import { Stack, Text, Touchable } from '../ui';
import ChartCard from './ChartCard';

export default function TopDrinksCard({ topDrinks }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  if (topDrinks.length === 0) return null;
  return (
    <ChartCard title={t('stats.topRated')} subtitle={t('stats.topRatedHint')}>
      {topDrinks.map(({ drink, average, ratingCount }, index) => (
        <Touchable
          key={index}
          onPress={() => navigation.navigate('DrinkDetail', { drinkId: drink.id })}
        >
          <Stack isRow>
            <Text variant="control" color="secondaryInk" isCentered isCompact style={styles.rank}>
              {formatNumber(index + 1)}
            </Text>
            <DrinkThumbnail drink={drink} size={sizes.tileMedium} />
            <DrinkSummary
              name={drink.name}
              details={[t('counts.ratings', { count: ratingCount })]}
            />
            <ScoreBadge isAverage rating={average} />
          </Stack>
        </Touchable>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: spacing.lg } });
