// Filters the library by favourites, one collection and one tag.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Chip, ChipGroup } from '../../components/ui';
import { getCollectionName } from '../../i18n/wording';
import { selectTags } from '../../store/selectors/diary';
import { selectUsedCollections } from '../../store/selectors/library';

function FilterChips({ filters, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collections = useSelector(selectUsedCollections);
  const tags = useSelector(selectTags);

  function getToggleProps(filterName, id) {
    const isSelected = filters[filterName] === id;
    return {
      isSelected,
      onPress: () => onChange({ ...filters, [filterName]: isSelected ? null : id }),
    };
  }

  return (
    <ChipGroup scrolls>
      <Chip
        icon="star-outline"
        label={t('library.favorites')}
        isSelected={filters.favoritesOnly}
        onPress={() => onChange({ ...filters, favoritesOnly: !filters.favoritesOnly })}
      />
      {collections.map((collection) => (
        <Chip
          key={collection.id}
          label={getCollectionName(collection, t)}
          {...getToggleProps('collectionId', collection.id)}
        />
      ))}
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          icon="pricetag-outline"
          label={tag.name}
          {...getToggleProps('tagId', tag.id)}
        />
      ))}
      <Chip
        icon="options-outline"
        label={t('collections.title')}
        onPress={() => navigation.navigate('Collections')}
      />
    </ChipGroup>
  );
}

export default memo(FilterChips);
