// Chooses the period of the statistics or the timeline.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PERIODS } from '../../lib/statistics/periods';
import { spacing } from '../../theme';
import { PillSelector } from '../ui';

export default function PeriodSelector({ period, onChange }) {
  const { t } = useTranslation();
  const options = PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }));
  return (
    <View style={styles.container}>
      <PillSelector
        label={t('stats.period')}
        options={options}
        value={period}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
