// A small line of how a drink's ratings changed. `ratings` has at least two, oldest first.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormatters } from '../../i18n/FormattersContext';
import { borders, sizes, spacing, useTheme } from '../../theme';

const X_MARGIN_PERCENT = 5;
const Y_MARGIN = spacing.sm;
// The axis spans at least this many rating points, so that a change of one does not look dramatic.
const MIN_AXIS_SPAN = 4;

function calculatePoints(ratings) {
  const highest = Math.max(...ratings);
  const lowest = Math.min(...ratings);
  const pointHeight = (sizes.trendChart - 2 * Y_MARGIN) / Math.max(highest - lowest, MIN_AXIS_SPAN);
  const stepPercent = (100 - 2 * X_MARGIN_PERCENT) / (ratings.length - 1);
  return ratings.map((rating, index) => ({
    x: `${X_MARGIN_PERCENT + index * stepPercent}%`,
    y: sizes.trendChart / 2 - (rating - (highest + lowest) / 2) * pointHeight,
  }));
}

export default function RatingTrend({ ratings }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors, mirrorInRtl } = useTheme();
  const points = calculatePoints(ratings);
  const label = t('drink.trend', { ratings: ratings.map(formatNumber).join(', ') });
  return (
    <View accessible role="img" aria-label={label} style={mirrorInRtl}>
      <Svg width="100%" height={sizes.trendChart} stroke={colors.amber} strokeWidth={borders.thick}>
        {points.slice(1).map(({ x, y }, index) => (
          <Line key={x} x1={points[index].x} y1={points[index].y} x2={x} y2={y} />
        ))}
        {points.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={spacing.xs} fill={colors.card} />
        ))}
      </Svg>
    </View>
  );
}
