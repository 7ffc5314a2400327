// Adds or edits a tasting. Route parameters: `tastingId` to edit; `wishlistItemId` for "I tried
// it"; or `drinkId`, with `isRepeat` to start from the last price and place.
import { useTranslation } from 'react-i18next';
import DrinkSummary from '../../components/drinks/DrinkSummary';
import DrinkThumbnail from '../../components/drinks/DrinkThumbnail';
import EditorLayout from '../../components/editor/EditorLayout';
import LocationField from '../../components/editor/LocationField';
import PriceField from '../../components/editor/PriceField';
import RatingField from '../../components/editor/RatingField';
import TastedAtField from '../../components/editor/TastedAtField';
import DeleteButton from '../../components/editor/DeleteButton';
import { Stack, TextField } from '../../components/ui';
import { deleteTasting } from '../../store/thunks/tastings';
import { sizes } from '../../theme';
import useTastingEditor from './useTastingEditor';

export default function TastingEditorScreen({ route }) {
  const { tastingId } = route.params;
  const { t } = useTranslation();
  const { drink, editor } = useTastingEditor(route.params);
  const { control } = editor;

  return (
    <EditorLayout
      editor={editor}
      title={tastingId ? t('tasting.editTitle') : t('tasting.newTitle')}
    >
      <Stack isRow>
        <DrinkThumbnail drink={drink} size={sizes.tileMedium} />
        <DrinkSummary name={drink.name} details={[drink.style, drink.producer]} />
      </Stack>
      <RatingField control={control} />
      <PriceField control={control} />
      <LocationField control={control} />
      <TastedAtField control={control} />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('tasting.notesPlaceholder')}
      />
      {tastingId && (
        <DeleteButton
          editor={editor}
          question={{ title: t('tasting.deleteTitle'), message: t('common.cannotUndo') }}
          thunk={deleteTasting(tastingId)}
        />
      )}
    </EditorLayout>
  );
}
