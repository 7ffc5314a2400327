// Every tasting of a period, grouped by day. Route parameter: the initial `period`.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import TastingCard from '../../components/drinks/TastingCard';
import EmptyPeriod from '../../components/stats/EmptyPeriod';
import PeriodSelector from '../../components/stats/PeriodSelector';
import { Screen, ScreenList, StackHeader } from '../../components/ui';
import { buildTimelineRows, isDayRow } from '../../lib/statistics/timeline';
import DayHeading from './DayHeading';
import usePeriodTastings from './usePeriodTastings';

const getRowKey = (row) => (isDayRow(row) ? row : row.id);
const getRowType = (row) => (isDayRow(row) ? 'day' : 'tasting');

export default function TimelineScreen({ route }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const { drinksById, tastings, today } = usePeriodTastings(period);
  const rows = useMemo(() => buildTimelineRows(tastings), [tastings]);

  function renderRow(row) {
    if (isDayRow(row)) return <DayHeading day={row} today={today} />;
    return <TastingCard tasting={row} drink={drinksById.get(row.drinkId)} />;
  }

  return (
    <Screen>
      <StackHeader title={t('stats.timeline')} />
      <PeriodSelector period={period} onChange={setPeriod} />
      <ScreenList
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderRow={renderRow}
        ListEmptyComponent={EmptyPeriod}
      />
    </Screen>
  );
}
