// Returns a function from a collection's ID to its name in the user's language.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getCollectionName } from '../i18n/wording';
import { selectCollectionsById } from '../store/selectors/diary';

export default function useCollectionName() {
  const { t } = useTranslation();
  const collectionsById = useSelector(selectCollectionsById);

  return function getName(collectionId) {
    const collection = collectionsById.get(collectionId);
    return collection ? getCollectionName(collection, t) : null;
  };
}
