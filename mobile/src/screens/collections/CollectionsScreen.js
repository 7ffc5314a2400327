// Manages collections and tags.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CollectionTile from '../../components/drinks/CollectionTile';
import { Row, RowGroup, Screen, ScreenScrollView, StackHeader } from '../../components/ui';
import { getCollectionName } from '../../i18n/wording';
import { BUILT_IN_COLLECTIONS } from '../../lib/diary/collections';
import { selectCustomCollections, selectTags } from '../../store/selectors/diary';
import { selectDrinkCounts } from '../../store/selectors/library';
import { sizes } from '../../theme';

export default function CollectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const customCollections = useSelector(selectCustomCollections);
  const tags = useSelector(selectTags);
  const drinkCounts = useSelector(selectDrinkCounts);
  const describeCount = (id) => t('counts.drinks', { count: drinkCounts.get(id) ?? 0 });

  function renderCollection(collection) {
    const openEditor = () =>
      navigation.navigate('CollectionEditor', { collectionId: collection.id });
    return (
      <Row
        key={collection.id}
        leading={<CollectionTile collectionId={collection.id} size={sizes.tileSmall} />}
        label={getCollectionName(collection, t)}
        value={describeCount(collection.id)}
        onPress={collection.builtIn ? undefined : openEditor}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('collections.title')} />
      <ScreenScrollView>
        <RowGroup title={t('collections.custom')}>
          {customCollections.map(renderCollection)}
          <Row
            icon="add"
            label={t('collections.new')}
            onPress={() => navigation.navigate('CollectionEditor')}
          />
        </RowGroup>
        <RowGroup title={t('collections.builtIn')}>
          {BUILT_IN_COLLECTIONS.map(renderCollection)}
        </RowGroup>
        <RowGroup title={t('fields.tags')} footnote={t('collections.tagsFootnote')}>
          {tags.length === 0 && <Row icon="pricetag-outline" label={t('collections.noTags')} />}
          {tags.map(({ id, name }) => (
            <Row
              key={id}
              icon="pricetag-outline"
              label={name}
              value={describeCount(id)}
              onPress={() => navigation.navigate('TagEditor', { tagId: id })}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
