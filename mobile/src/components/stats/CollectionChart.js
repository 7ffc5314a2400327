// A bar per collection, in its own hue. `collectionCounts` is sorted largest first.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import useCollectionName from '../../hooks/useCollectionName';
import { useFormatters } from '../../i18n/FormattersContext';
import { getCollectionColor, sizes, useTheme } from '../../theme';
import { Stack, Text } from '../ui';
import ChartCard from './ChartCard';

const MIN_BAR_PERCENT = 4;
const BAR_SHAPE = { height: sizes.chartBar, rx: sizes.chartBar / 2 };

function CollectionBar({ collectionId, tastingCount, maxCount }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors, mirrorInRtl } = useTheme();
  const getCollectionName = useCollectionName();
  const name = getCollectionName(collectionId);
  const percent = Math.max((100 * tastingCount) / maxCount, MIN_BAR_PERCENT);
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${name}: ${t('counts.tastings', { count: tastingCount })}`}
      gap="xs"
    >
      <Stack isRow style={styles.labels}>
        <Text variant="control" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="control" color="secondaryInk" style={styles.count}>
          {formatNumber(tastingCount)}
        </Text>
      </Stack>
      <View style={mirrorInRtl}>
        <Svg width="100%" height={sizes.chartBar}>
          <Rect {...BAR_SHAPE} width="100%" fill={colors.inset} />
          <Rect
            {...BAR_SHAPE}
            width={`${percent}%`}
            fill={getCollectionColor(colors, collectionId)}
          />
        </Svg>
      </View>
    </Stack>
  );
}

export default function CollectionChart({ collectionCounts }) {
  const { t } = useTranslation();
  const maxCount = collectionCounts[0].tastingCount;
  return (
    <ChartCard title={t('stats.byCollection')} subtitle={t('stats.byCollectionHint')}>
      {collectionCounts.map((entry) => (
        <CollectionBar key={entry.collectionId} maxCount={maxCount} {...entry} />
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  count: { flexShrink: 0 },
});
