// Manages custom collections and tags.
import { getNextSortValue } from '../../lib/diary/collections';
import { selectCollectionsById, selectCustomCollections } from '../selectors/diary';
import { diaryActions } from '../slices/diary';
import { commitChange } from './commit';

/** Resolves with the new ID. */
export function createCollection(name) {
  return commitChange((dispatch, getState, { services }) => {
    const id = services.generateId();
    const sort = getNextSortValue(selectCustomCollections(getState()));
    dispatch(diaryActions.collectionSaved({ id, name, builtIn: false, sort }));
    return id;
  });
}

export function renameCollection(collectionId, name) {
  return commitChange((dispatch, getState) => {
    const collection = selectCollectionsById(getState()).get(collectionId);
    dispatch(diaryActions.collectionSaved({ ...collection, name }));
  });
}

/** Its drinks and wishlist items move to Other. */
export function deleteCollection(collectionId) {
  return commitChange(diaryActions.collectionDeleted(collectionId));
}

export function renameTag(tagId, name) {
  return commitChange(diaryActions.tagRenamed({ id: tagId, name }));
}

export function deleteTag(tagId) {
  return commitChange(diaryActions.tagDeleted(tagId));
}
