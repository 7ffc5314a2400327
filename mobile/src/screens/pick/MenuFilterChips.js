// Filters the whole menu by collection. `value` is an API collection name, or null for all.
import { COLLECTION_NAMES } from '@aftersip/common/collections';
import { Chip, ChipGroup } from '../../components/ui';
import useCollectionName from '../../hooks/useCollectionName';
import { getBuiltInCollectionId } from '../../lib/diary/collections';

export default function MenuFilterChips({ menuItems, value, onChange }) {
  const getCollectionName = useCollectionName();
  const names = COLLECTION_NAMES.filter((name) =>
    menuItems.some((item) => item.collection === name),
  );
  if (names.length < 2) return null;
  return (
    <ChipGroup scrolls>
      {names.map((name) => (
        <Chip
          key={name}
          label={getCollectionName(getBuiltInCollectionId(name))}
          isSelected={name === value}
          onPress={() => onChange(name === value ? null : name)}
        />
      ))}
    </ChipGroup>
  );
}
