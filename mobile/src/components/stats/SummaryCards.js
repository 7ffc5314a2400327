// The four figures of a period. Spend in other currencies is listed apart, never converted.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/FormattersContext';
import { joinDetails } from '../../lib/formatters';
import { spacing } from '../../theme';
import { Card, Icon, Stack, Text } from '../ui';

function FigureCard({ icon, label, value, variant = 'title' }) {
  return (
    <View style={styles.cell}>
      <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.card}>
        <Stack isRow gap="sm">
          <Icon name={icon} size="sm" color="amberInk" />
          <Text variant="control" color="secondaryInk">
            {label}
          </Text>
        </Stack>
        <Text variant={variant}>{value}</Text>
      </Card>
    </View>
  );
}

export default function SummaryCards({ summary, currency }) {
  const { t } = useTranslation();
  const { formatAverage, formatNumber, formatPrice } = useFormatters();
  const { [currency]: spendMinor = 0, ...otherSpend } = summary.spendByCurrency;
  const otherAmounts = Object.entries(otherSpend).map(([code, total]) => formatPrice(total, code));
  const average = summary.tastingCount === 0 ? 0 : summary.averageRating;
  return (
    <View style={styles.grid}>
      <FigureCard
        icon="wine-outline"
        label={t('stats.drinks')}
        value={formatNumber(summary.drinkCount)}
      />
      <FigureCard
        icon="journal-outline"
        label={t('stats.tastings')}
        value={formatNumber(summary.tastingCount)}
      />
      <FigureCard
        icon="wallet-outline"
        label={t('stats.spend')}
        value={formatPrice(spendMinor, currency)}
      />
      <FigureCard
        icon="star-outline"
        label={t('stats.average')}
        value={average === null ? '–' : formatAverage(average)}
      />
      {otherAmounts.length > 0 && (
        <FigureCard
          icon="globe-outline"
          label={t('stats.otherCurrencies')}
          value={joinDetails(otherAmounts)}
          variant="score"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Two to a line; a card whose figure needs more room takes a line of its own.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: spacing.xs },
  card: { flexGrow: 1, gap: spacing.xs, paddingEnd: spacing.xs },
});
