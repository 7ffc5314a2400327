// Creates a collection, or renames or deletes the one named by the route parameter `collectionId`.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getCollectionName } from '../../i18n/wording';
import { BUILT_IN_COLLECTIONS } from '../../lib/diary/collections';
import { selectCollections } from '../../store/selectors/diary';
import {
  createCollection,
  deleteCollection,
  renameCollection,
} from '../../store/thunks/collections';
import NameEditor from './NameEditor';

export default function CollectionEditorScreen({ route }) {
  const collectionId = route.params?.collectionId;
  const { t } = useTranslation();
  const collections = useSelector(selectCollections);
  // A built-in name is taken in English, which exports use, and in the user's language.
  const translatedBuiltIns = BUILT_IN_COLLECTIONS.map((collection) => ({
    ...collection,
    name: getCollectionName(collection, t),
  }));
  return (
    <NameEditor
      title={collectionId ? t('collections.editCollection') : t('collections.new')}
      entities={[...collections, ...translatedBuiltIns]}
      entityId={collectionId}
      buildSaveThunk={(name) =>
        collectionId ? renameCollection(collectionId, name) : createCollection(name)
      }
      deleteThunk={deleteCollection(collectionId)}
      deleteMessage={t('collections.deleteCollectionMessage')}
    />
  );
}
