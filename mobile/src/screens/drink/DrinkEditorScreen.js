// Adds or edits a drink. Route parameters: `drinkId` to edit, or `scannedFields` from a scan.
import { useTranslation } from 'react-i18next';
import CollectionField from '../../components/editor/CollectionField';
import EditorLayout from '../../components/editor/EditorLayout';
import NameField from '../../components/editor/NameField';
import PhotoField from '../../components/editor/PhotoField';
import TagField from '../../components/editor/TagField';
import { TextField } from '../../components/ui';
import KnownDrinkNotice from './KnownDrinkNotice';
import useDrinkEditor from './useDrinkEditor';

export default function DrinkEditorScreen({ route }) {
  const { drinkId, scannedFields } = route.params ?? {};
  const { t } = useTranslation();
  const { editor, acceptKnownDrink } = useDrinkEditor({ drinkId, scannedFields });
  const { control } = editor;

  return (
    <EditorLayout editor={editor} title={drinkId ? t('drink.editTitle') : t('drink.newTitle')}>
      <PhotoField editor={editor} />
      <NameField control={control} name="name" label={t('fields.name')} autoFocus={!route.params} />
      <NameField control={control} name="producer" label={t('fields.producer')} />
      {!drinkId && <KnownDrinkNotice control={control} onAccept={acceptKnownDrink} />}
      <CollectionField control={control} />
      <NameField
        control={control}
        name="style"
        label={t('fields.style')}
        placeholder={t('drink.stylePlaceholder')}
      />
      <NameField
        control={control}
        name="origin"
        label={t('fields.origin')}
        placeholder={t('drink.originPlaceholder')}
      />
      <TextField control={control} name="abv" label={t('fields.abvPercent')} inputMode="decimal" />
      <TagField control={control} />
    </EditorLayout>
  );
}
