// Chooses the form's `collectionId`.
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getCollectionName } from '../../i18n/wording';
import { selectCollections } from '../../store/selectors/diary';
import { Chip, ChipGroup, FormField } from '../ui';

export default function CollectionField({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const collections = useSelector(selectCollections);
  const { field, fieldState } = useController({ control, name: 'collectionId' });
  return (
    <FormField label={t('fields.collection')} error={fieldState.error}>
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
        <Chip
          icon="add"
          label={t('collections.new')}
          onPress={() => navigation.navigate('CollectionEditor')}
        />
      </ChipGroup>
    </FormField>
  );
}
