// Tastings over the period, a column per day, week, month or year.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useFormatters } from '../../i18n/FormattersContext';
import { sizes, spacing, useTheme } from '../../theme';
import { Stack, Text } from '../ui';
import ChartCard from './ChartCard';

const FORMATTER_NAMES = {
  day: 'formatDayAndMonth',
  week: 'formatDayAndMonth',
  month: 'formatMonth',
  year: 'formatYear',
};
const COLUMN_FILL_RATIO = 0.7;
const MIN_COLUMN_HEIGHT = spacing.xxs;

function calculateColumn(index, columnCount, heightRatio) {
  const slotPercent = 100 / columnCount;
  const height = Math.max(heightRatio * sizes.activityChart, MIN_COLUMN_HEIGHT);
  return {
    x: `${(index + (1 - COLUMN_FILL_RATIO) / 2) * slotPercent}%`,
    y: sizes.activityChart - height,
    width: `${slotPercent * COLUMN_FILL_RATIO}%`,
    height,
  };
}

export default function ActivityChart({ activity: { unit, buckets } }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { colors, mirrorInRtl } = useTheme();
  const formatStart = formatters[FORMATTER_NAMES[unit]];
  const maxCount = Math.max(...buckets.map(({ tastingCount }) => tastingCount));
  const description = buckets
    .filter(({ tastingCount }) => tastingCount > 0)
    .map(
      ({ startDay, tastingCount: count }) =>
        `${formatStart(startDay)}: ${t('counts.tastings', { count })}`,
    )
    .join('; ');

  return (
    <ChartCard title={t('stats.activity')} subtitle={t(`stats.activityUnits.${unit}`)}>
      <Stack accessible role="img" aria-label={description} gap="xs">
        <Text variant="small" color="secondaryInk">
          {formatters.formatNumber(maxCount)}
        </Text>
        <View style={mirrorInRtl}>
          <Svg width="100%" height={sizes.activityChart}>
            <Line
              x1={0}
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.outline}
              strokeDasharray={[spacing.xs, spacing.xs]}
            />
            {buckets.map(({ startDay, tastingCount }, index) => (
              <Rect
                key={startDay}
                rx={spacing.xxs}
                fill={tastingCount > 0 ? colors.amber : colors.outline}
                {...calculateColumn(index, buckets.length, tastingCount / maxCount)}
              />
            ))}
          </Svg>
        </View>
        <Stack isRow style={styles.axis}>
          {[buckets[0], buckets.at(-1)].map(({ startDay }) => (
            <Text key={startDay} variant="small" color="secondaryInk">
              {formatStart(startDay)}
            </Text>
          ))}
        </Stack>
      </Stack>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ axis: { justifyContent: 'space-between' } });
