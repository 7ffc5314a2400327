// A drink to try, with the pick that it came from.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CollectionTile from '../../components/drinks/CollectionTile';
import DrinkSummary from '../../components/drinks/DrinkSummary';
import { Button, Card, IconButton, Stack, Text } from '../../components/ui';
import useCollectionName from '../../hooks/useCollectionName';
import useConfirmedDeletion from '../../hooks/useConfirmedDeletion';
import { useFormatters } from '../../i18n/FormattersContext';
import { getLocalDay } from '../../lib/dates';
import { deleteWishlistItem } from '../../store/thunks/wishlist';
import PickSource from './PickSource';

export default function WishlistCard({ item, isHighlighted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const getCollectionName = useCollectionName();
  const confirmAndDelete = useConfirmedDeletion();

  function confirmDeletion() {
    const title = t('common.deleteQuestion', { name: item.name });
    confirmAndDelete({ title, message: t('common.cannotUndo') }, deleteWishlistItem(item.id));
  }

  return (
    <Card role="group" aria-label={item.name} isHighlighted={isHighlighted}>
      <Stack isRow>
        <CollectionTile collectionId={item.collectionId} />
        <DrinkSummary
          name={item.name}
          details={[item.style ?? getCollectionName(item.collectionId), item.producer]}
          maxNameLines={3}
        >
          <Text variant="small" color="secondaryInk">
            {t('wishlist.addedOn', { date: formatDate(getLocalDay(item.addedAt)) })}
          </Text>
        </DrinkSummary>
      </Stack>
      {item.note && <Text>{item.note}</Text>}
      <PickSource item={item} />
      <Stack isRow gap="sm">
        <Stack grows>
          <Button
            isSmall
            variant="secondary"
            icon="checkmark"
            label={t('wishlist.tried')}
            onPress={() => navigation.navigate('TastingEditor', { wishlistItemId: item.id })}
          />
        </Stack>
        <IconButton
          isFilled
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('WishlistEditor', { itemId: item.id })}
        />
        <IconButton
          isFilled
          icon="trash-outline"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
      </Stack>
    </Card>
  );
}
