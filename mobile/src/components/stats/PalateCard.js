// The styles and producers rated best, each with the number of ratings that it rests on.
import { useTranslation } from 'react-i18next';
import DrinkSummary from '../drinks/DrinkSummary';
import ScoreBadge from '../drinks/ScoreBadge';
import { Caption, Stack } from '../ui';
import ChartCard from './ChartCard';

function PalateList({ title, entries }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <Stack gap="sm">
      <Caption color="amberInk">{title}</Caption>
      {entries.map(({ name, average, ratingCount }) => (
        <Stack key={name} isRow accessible>
          <DrinkSummary
            name={name}
            nameVariant="emphasis"
            details={[t('counts.ratings', { count: ratingCount })]}
          />
          <ScoreBadge isAverage rating={average} />
        </Stack>
      ))}
    </Stack>
  );
}

export default function PalateCard({ topStyles, topProducers }) {
  const { t } = useTranslation();
  if (topStyles.length + topProducers.length === 0) return null;
  return (
    <ChartCard title={t('stats.palate')} subtitle={t('stats.palateHint')}>
      <PalateList title={t('stats.styles')} entries={topStyles} />
      <PalateList title={t('stats.producers')} entries={topProducers} />
    </ChartCard>
  );
}
