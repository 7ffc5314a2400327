// Chooses the form's `collectionId`.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import useScreenVisit from '../../hooks/useScreenVisit';
import { getCollectionName } from '../../i18n/wording';
import { selectCollections } from '../../store/selectors/diary';
import { Chip, ChipGroup, FormField } from '../ui';
import useScrollOnError from './useScrollOnError';

export default function CollectionField({ control }) {
  const { t } = useTranslation();
  const store = useStore();
  const visitScreen = useScreenVisit();
  const collections = useSelector(selectCollections);
  const { field, fieldState } = useController({ control, name: 'collectionId' });
  const recordOffset = useScrollOnError(field.ref);

  async function createAndChooseCollection() {
    await visitScreen('CollectionEditor');
    const newCollection = selectCollections(store.getState()).find(
      (entry) => !collections.includes(entry),
    );
    if (newCollection) field.onChange(newCollection.id);
  }

  return (
    <FormField label={t('fields.collection')} error={fieldState.error} onLayout={recordOffset}>
      <ChipGroup role="radiogroup" aria-label={t('fields.collection')}>
        {collections.map((collection) => (
          <Chip
            key={collection.id}
            role="radio"
            label={getCollectionName(collection, t)}
            isSelected={collection.id === field.value}
            onPress={() => field.onChange(collection.id)}
          />
        ))}
        <Chip icon="add" label={t('collections.new')} onPress={createAndChooseCollection} />
      </ChipGroup>
    </FormField>
  );
}
