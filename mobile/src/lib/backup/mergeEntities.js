// Merges a stored entity with its counterpart in a backup. Each function returns `stored` itself if
// nothing changes. `addedIds` holds the IDs of the `tags` and `collections` that the restore adds.
import { OTHER_COLLECTION_ID } from '../diary/collections';
import { findMissingFields } from '../diary/entities';

const getModifiedTime = ({ updatedAt, createdAt }) => Date.parse(updatedAt ?? createdAt);

// Two records of one drink that were entered separately: the backup supplies what is missing.
function fillMissingFields(stored, restored) {
  const changes = findMissingFields(stored, restored);
  if (stored.tagIds.length === 0 && restored.tagIds.length > 0) changes.tagIds = restored.tagIds;
  const isUnedited = stored.updatedAt === stored.createdAt;
  if (isUnedited && restored.isFavorite && !stored.isFavorite) changes.isFavorite = true;
  return Object.keys(changes).length > 0 ? { ...stored, ...changes } : stored;
}

function reattachTags(stored, restored, addedIds) {
  const tagIds = restored.tagIds.filter((tagId) => addedIds.tags.has(tagId));
  return tagIds.length > 0 ? { ...stored, tagIds: [...stored.tagIds, ...tagIds] } : stored;
}

/** Reverts the move to Other that deleting a collection applied to a drink or wishlist item. */
export function reattachCollection(stored, { id, collectionId }, addedIds) {
  const isDetached = stored.id === id && stored.collectionId === OTHER_COLLECTION_ID;
  return isDetached && addedIds.collections.has(collectionId)
    ? { ...stored, collectionId }
    : stored;
}

export function mergeDrink(stored, restored, addedIds) {
  if (stored.id !== restored.id) return fillMissingFields(stored, restored);
  if (getModifiedTime(restored) > getModifiedTime(stored)) return restored;
  if (getModifiedTime(restored) < getModifiedTime(stored)) return stored;
  // Deleting a tag or a collection does not change `updatedAt`.
  return reattachCollection(reattachTags(stored, restored, addedIds), restored, addedIds);
}

export function mergeTasting(stored, restored) {
  const isNewer = stored.id === restored.id && getModifiedTime(restored) > getModifiedTime(stored);
  return isNewer ? restored : stored;
}
