// The heading of a day in the timeline.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';
import { spacing } from '../../theme';

// Indexed by the number of days ago.
const RELATIVE_DAY_KEYS = ['stats.today', 'stats.yesterday'];

export default function DayHeading({ day, today }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const relativeKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(parseISO(today), parseISO(day))];
  return (
    <Text role="heading" variant="emphasis" color="secondaryInk" style={styles.heading}>
      {relativeKey ? t(relativeKey) : formatFullDate(day)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
