// Shown when a period has no tastings.
import { useTranslation } from 'react-i18next';
import useAddActions from '../../hooks/useAddActions';
import { Button, EmptyState } from '../ui';

export default function EmptyPeriod() {
  const { t } = useTranslation();
  const { startManualEntry } = useAddActions();
  return (
    <EmptyState
      icon="stats-chart-outline"
      title={t('stats.emptyTitle')}
      message={t('stats.emptyMessage')}
    >
      <Button icon="add" label={t('add.title')} onPress={startManualEntry} />
    </EmptyState>
  );
}
