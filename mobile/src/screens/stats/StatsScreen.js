// The Stats tab: figures, charts and rankings for a period.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ActivityChart from '../../components/stats/ActivityChart';
import CollectionChart from '../../components/stats/CollectionChart';
import EmptyPeriod from '../../components/stats/EmptyPeriod';
import PalateCard from '../../components/stats/PalateCard';
import PeriodSelector from '../../components/stats/PeriodSelector';
import SummaryCards from '../../components/stats/SummaryCards';
import TopDrinksCard from '../../components/stats/TopDrinksCard';
import { Button, ButtonRow, Screen, ScreenScrollView, TabHeader } from '../../components/ui';
import { buildActivity } from '../../lib/statistics/activity';
import { summarizeTastings } from '../../lib/statistics/summary';
import { selectSettings } from '../../store/selectors/device';
import usePeriodTastings from './usePeriodTastings';

export default function StatsScreen({ navigation }) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState('all');
  const { drinksById, tastings, today } = usePeriodTastings(period);
  const { currency } = useSelector(selectSettings);
  const summary = useMemo(() => summarizeTastings(tastings, drinksById), [tastings, drinksById]);
  const activity = useMemo(
    () => (tastings.length > 0 ? buildActivity(tastings, period, today) : null),
    [tastings, period, today],
  );

  function openRandomDrink() {
    const drinkIds = [...drinksById.keys()];
    const drinkId = drinkIds[Math.floor(Math.random() * drinkIds.length)];
    navigation.navigate('DrinkDetail', { drinkId });
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.stats')} />
      <PeriodSelector period={period} onChange={setPeriod} />
      <ScreenScrollView gap="md">
        <SummaryCards summary={summary} currency={currency} />
        {drinksById.size > 0 && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon="time-outline"
              label={t('stats.timeline')}
              onPress={() => navigation.navigate('Timeline', { period })}
            />
            <Button
              variant="secondary"
              icon="shuffle"
              label={t('stats.randomPick')}
              onPress={openRandomDrink}
            />
          </ButtonRow>
        )}
        {activity ? (
          <>
            <ActivityChart activity={activity} />
            <CollectionChart collectionCounts={summary.collectionCounts} />
            <TopDrinksCard topDrinks={summary.topDrinks} />
            <PalateCard topStyles={summary.topStyles} topProducers={summary.topProducers} />
          </>
        ) : (
          <EmptyPeriod />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
