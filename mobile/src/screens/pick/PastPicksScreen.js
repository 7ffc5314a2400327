// Earlier picks, newest first.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, EmptyState, Screen, ScreenList, StackHeader } from '../../components/ui';
import useAddActions from '../../hooks/useAddActions';
import { sortNewestFirst } from '../../lib/arrays';
import { selectPicks } from '../../store/selectors/diary';
import PastPickCard from './PastPickCard';

const renderPick = (pick) => <PastPickCard pick={pick} />;

export default function PastPicksScreen() {
  const { t } = useTranslation();
  const { startSmartPick } = useAddActions();
  const picks = useSelector(selectPicks);
  const sortedPicks = useMemo(() => sortNewestFirst(picks, 'createdAt'), [picks]);
  return (
    <Screen>
      <StackHeader title={t('pick.pastPicks')} />
      <ScreenList
        data={sortedPicks}
        renderRow={renderPick}
        ListEmptyComponent={
          <EmptyState
            icon="sparkles-outline"
            title={t('pick.noPicksTitle')}
            message={t('pick.noPicksMessage')}
          >
            <Button label={t('pick.start')} onPress={startSmartPick} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
