// An earlier pick, which opens its result again.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CollectionTile from '../../components/drinks/CollectionTile';
import DrinkSummary from '../../components/drinks/DrinkSummary';
import { Card, Icon, Stack } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';
import { getLocalDay } from '../../lib/dates';
import { getBuiltInCollectionId } from '../../lib/diary/collections';

export default function PastPickCard({ pick }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const details = [
    formatDate(getLocalDay(pick.createdAt)),
    t(`pickModes.${pick.mode}.title`),
    t('counts.drinks', { count: pick.menuItems.length }),
  ];
  return (
    <Card isDense onPress={() => navigation.navigate('PickResult', { pick })}>
      <Stack isRow>
        <CollectionTile collectionId={getBuiltInCollectionId(pick.choice.collection)} />
        <DrinkSummary name={pick.choice.name} details={details} maxNameLines={3} />
        <Icon name="chevron-forward" size="sm" />
      </Stack>
    </Card>
  );
}
