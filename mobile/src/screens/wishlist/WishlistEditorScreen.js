// Adds a wishlist item by hand, or edits the one named by the route parameter `itemId`.
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import CollectionField from '../../components/editor/CollectionField';
import EditorLayout from '../../components/editor/EditorLayout';
import NameField from '../../components/editor/NameField';
import { TextField } from '../../components/ui';
import useEditorForm from '../../hooks/useEditorForm';
import useServices from '../../hooks/useServices';
import { wishlistFormSchema } from '../../lib/diary/formSchemas';
import { selectWishlistItem } from '../../store/selectors/diary';
import { createWishlistItem, updateWishlistItem } from '../../store/thunks/wishlist';

export default function WishlistEditorScreen({ route }) {
  const itemId = route.params?.itemId;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { analytics } = useServices();
  const item = useSelector((state) => selectWishlistItem(state, itemId));

  async function saveItem(fields) {
    await dispatch(item ? updateWishlistItem(itemId, fields) : createWishlistItem(fields));
    if (!item) analytics.trackEvent('wishlist_item_added', { source: 'manual' });
    return CommonActions.goBack();
  }

  const editor = useEditorForm({
    schema: wishlistFormSchema,
    defaultValues: {
      name: item?.name ?? '',
      producer: item?.producer ?? '',
      collectionId: item?.collectionId ?? null,
      note: item?.note ?? '',
    },
    onSave: saveItem,
  });
  const { control } = editor;

  return (
    <EditorLayout editor={editor} title={item ? t('drink.editTitle') : t('wishlist.add')}>
      <NameField control={control} name="name" label={t('fields.name')} autoFocus={!item} />
      <NameField control={control} name="producer" label={t('fields.producer')} />
      <CollectionField control={control} />
      <TextField
        multiline
        control={control}
        name="note"
        label={t('fields.notes')}
        placeholder={t('wishlist.notePlaceholder')}
      />
    </EditorLayout>
  );
}
