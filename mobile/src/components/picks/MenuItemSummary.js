// A menu item's glyph, name, details, diary marks and price.
import useCollectionName from '../../hooks/useCollectionName';
import { useFormatters } from '../../i18n/FormattersContext';
import { getBuiltInCollectionId } from '../../lib/diary/collections';
import { sizes } from '../../theme';
import CollectionTile from '../drinks/CollectionTile';
import DrinkSummary from '../drinks/DrinkSummary';
import { Stack, Text } from '../ui';
import DiaryMarks from './DiaryMarks';
import useMenuItemMarks from './useMenuItemMarks';

export default function MenuItemSummary({ item, isProminent = false }) {
  const { formatMenuPrice, formatPercent } = useFormatters();
  const getCollectionName = useCollectionName();
  const marks = useMenuItemMarks(item);
  const collectionId = getBuiltInCollectionId(item.collection);
  const details = [
    item.style && item.style !== item.name ? item.style : getCollectionName(collectionId),
    item.producer,
    item.abv !== null && formatPercent(item.abv),
  ];
  return (
    <Stack isRow>
      <CollectionTile
        collectionId={collectionId}
        size={isProminent ? sizes.thumbnail : sizes.tileMedium}
      />
      <DrinkSummary
        name={item.name}
        details={details}
        nameVariant={isProminent ? 'heading' : 'headline'}
        maxNameLines={4}
      >
        <DiaryMarks marks={marks} />
      </DrinkSummary>
      {item.price !== null && (
        <Text variant="emphasis" color="secondaryInk">
          {formatMenuPrice(item.price)}
        </Text>
      )}
    </Stack>
  );
}
