// Decides what a backup adds to the diary. Nothing is deleted, and no newer edit is overwritten.
import { getNextSortValue } from '../diary/collections';
import { createDrinkMatcher } from '../diary/drinkMatcher';
import { normalizeName } from '../diary/names';
import { buildTastingKey, getId, pairByKeys, pairDrinks } from '../import/pairing';

const OPTIONAL_DRINK_FIELDS = ['producer', 'style', 'origin', 'abv', 'photoUri'];

// For tags and collections. `resolveId` maps an ID in the backup to the ID in the merged diary.
function mergeNamedEntities(storedEntities, backupEntities) {
  const storedIds = new Set(storedEntities.map(getId));
  const idsByName = new Map(storedEntities.map(({ id, name }) => [normalizeName(name), id]));
  const replacementIds = new Map();
  const newEntities = [];
  for (const entity of backupEntities.filter(({ id }) => !storedIds.has(id))) {
    const name = normalizeName(entity.name);
    if (!idsByName.has(name)) {
      idsByName.set(name, entity.id);
      newEntities.push(entity);
    }
    replacementIds.set(entity.id, idsByName.get(name));
  }
  return { newEntities, resolveId: (id) => replacementIds.get(id) ?? id };
}

// Two records of one drink that were entered separately: the backup supplies what is missing.
function fillMissingFields(stored, restored) {
  const changes = {};
  for (const field of OPTIONAL_DRINK_FIELDS) {
    if (stored[field] === null && restored[field] !== null) changes[field] = restored[field];
  }
  if (stored.tagIds.length === 0 && restored.tagIds.length > 0) changes.tagIds = restored.tagIds;
  const isUnedited = stored.updatedAt === stored.createdAt;
  if (isUnedited && restored.isFavorite && !stored.isFavorite) changes.isFavorite = true;
  return Object.keys(changes).length > 0 ? { ...stored, ...changes } : stored;
}

function mergeDrink(stored, restored) {
  if (stored.id !== restored.id) return fillMissingFields(stored, restored);
  return Date.parse(restored.updatedAt) > Date.parse(stored.updatedAt) ? restored : stored;
}

function planDrinks(storedDrinks, backupDrinks) {
  const pairs = pairDrinks(storedDrinks, backupDrinks);
  const updatedDrinks = [];
  const replacementIds = new Map();
  for (const [restored, stored] of pairs) {
    const mergedDrink = mergeDrink(stored, restored);
    if (mergedDrink !== stored) updatedDrinks.push(mergedDrink);
    replacementIds.set(restored.id, stored.id);
  }
  return {
    newDrinks: backupDrinks.filter((drink) => !pairs.has(drink)),
    updatedDrinks,
    resolveId: (id) => replacementIds.get(id) ?? id,
  };
}

function listUnpaired(storedEntities, backupEntities, keyBuilders) {
  const pairs = pairByKeys(storedEntities, backupEntities, keyBuilders);
  return backupEntities.filter((entity) => !pairs.has(entity));
}

function listNewWishlistItems(diary, backupDiary) {
  const pairs = pairDrinks(diary.wishlist, backupDiary.wishlist);
  const storedLibrary = createDrinkMatcher(diary.drinks);
  const backupLibrary = createDrinkMatcher(backupDiary.drinks);
  const isTriedSinceBackup = (item) =>
    storedLibrary.findMatch(item) && !backupLibrary.findMatch(item);
  return backupDiary.wishlist.filter((item) => !pairs.has(item) && !isTriedSinceBackup(item));
}

/** Returns `{ additions, updatedDrinks }`; `additions` holds the new entities of each table. */
export function planRestore(diary, backupDiary) {
  const tags = mergeNamedEntities(diary.tags, backupDiary.tags);
  const collections = mergeNamedEntities(diary.collections, backupDiary.collections);
  const resolveCollection = (entity) => ({
    ...entity,
    collectionId: collections.resolveId(entity.collectionId),
  });

  const backupDrinks = backupDiary.drinks.map((drink) => ({
    ...resolveCollection(drink),
    tagIds: [...new Set(drink.tagIds.map(tags.resolveId))],
  }));
  const { newDrinks, updatedDrinks, resolveId } = planDrinks(diary.drinks, backupDrinks);
  const backupTastings = backupDiary.tastings.map((tasting) => ({
    ...tasting,
    drinkId: resolveId(tasting.drinkId),
  }));

  const usedTagIds = new Set([...newDrinks, ...updatedDrinks].flatMap(({ tagIds }) => tagIds));
  const sortOffset = getNextSortValue(diary.collections) - getNextSortValue([]);
  return {
    updatedDrinks,
    additions: {
      drinks: newDrinks,
      // Equal tastings have different IDs when one file was imported on two phones.
      tastings: listUnpaired(diary.tastings, backupTastings, [getId, buildTastingKey]),
      collections: collections.newEntities.map((collection) => ({
        ...collection,
        sort: collection.sort + sortOffset,
      })),
      tags: tags.newEntities.filter(({ id }) => usedTagIds.has(id)),
      wishlist: listNewWishlistItems(diary, backupDiary).map(resolveCollection),
      picks: listUnpaired(diary.picks, backupDiary.picks, [getId]),
    },
  };
}
