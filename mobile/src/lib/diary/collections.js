// The built-in collections. They are constants: the diary stores custom collections only.
import { COLLECTION_NAMES } from '@aftersip/common/collections';

export const OTHER_COLLECTION_ID = 'other';

export const BUILT_IN_COLLECTIONS = COLLECTION_NAMES.map((name, index) => ({
  id: name.toLowerCase(),
  name,
  builtIn: true,
  sort: index,
}));

/** Returns the ID of the built-in collection that the API calls `name`. */
export function getBuiltInCollectionId(name) {
  return BUILT_IN_COLLECTIONS.find((entry) => entry.name === name)?.id ?? OTHER_COLLECTION_ID;
}

export function listAllCollections(customCollections) {
  return [...BUILT_IN_COLLECTIONS, ...customCollections];
}

export function getNextSortValue(customCollections) {
  const collections = listAllCollections(customCollections);
  return Math.max(...collections.map(({ sort }) => sort)) + 1;
}
