// The descriptive fields of a drink that have a value.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption, Card, Stack, Text } from '../../components/ui';
import useCollectionName from '../../hooks/useCollectionName';
import { useFormatters } from '../../i18n/FormattersContext';
import { joinDetails } from '../../lib/formatters';
import { selectTagsById } from '../../store/selectors/diary';

export default function DrinkFacts({ drink }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const getCollectionName = useCollectionName();
  const tagsById = useSelector(selectTagsById);
  const facts = [
    { label: t('fields.collection'), value: getCollectionName(drink.collectionId) },
    { label: t('fields.style'), value: drink.style },
    { label: t('fields.origin'), value: drink.origin },
    { label: t('fields.abv'), value: drink.abv !== null && formatPercent(drink.abv) },
    {
      label: t('fields.tags'),
      value: joinDetails(drink.tagIds.map((id) => tagsById.get(id)?.name)),
    },
  ].filter(({ value }) => value);

  return (
    <Card style={styles.grid}>
      {facts.map(({ label, value }) => (
        <Stack key={label} accessible gap="xxs" style={styles.fact}>
          <Caption>{label}</Caption>
          <Text variant="emphasis">{value}</Text>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { flexGrow: 1, flexBasis: '45%' },
});
