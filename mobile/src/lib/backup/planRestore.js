// Decides what a backup adds to the diary. Nothing is deleted, and no newer edit is overwritten.
import { getId } from '../arrays';
import { getNextSortValue } from '../diary/collections';
import { createDrinkMatcher } from '../diary/drinkMatcher';
import { normalizeName } from '../diary/names';
import { buildTastingKey, pairByKeys, pairDrinks } from '../import/pairing';
import { mergeDrink, mergeTasting, reattachCollection } from './mergeEntities';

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

// `pairs` maps entities of the backup to stored ones.
function listUpdates(pairs, mergeEntity, addedIds) {
  return [...pairs].flatMap(([restored, stored]) => {
    const merged = mergeEntity(stored, restored, addedIds);
    return merged === stored ? [] : [merged];
  });
}

function listUnpaired(backupEntities, pairs) {
  return backupEntities.filter((entity) => !pairs.has(entity));
}

function planDrinks(storedDrinks, backupDrinks, addedIds) {
  const pairs = pairDrinks(storedDrinks, backupDrinks);
  const replacementIds = new Map([...pairs].map(([restored, stored]) => [restored.id, stored.id]));
  return {
    additions: listUnpaired(backupDrinks, pairs),
    updates: listUpdates(pairs, mergeDrink, addedIds),
    resolveId: (id) => replacementIds.get(id) ?? id,
  };
}

function planTastings(storedTastings, backupTastings) {
  // Equal tastings have different IDs when one file was imported on two phones.
  const pairs = pairByKeys(storedTastings, backupTastings, [getId, buildTastingKey]);
  return {
    additions: listUnpaired(backupTastings, pairs),
    updates: listUpdates(pairs, mergeTasting),
  };
}

function planWishlist(diary, backupDiary, addedIds) {
  const pairs = pairDrinks(diary.wishlist, backupDiary.wishlist);
  const storedLibrary = createDrinkMatcher(diary.drinks);
  const backupLibrary = createDrinkMatcher(backupDiary.drinks);
  const isTriedSinceBackup = (item) =>
    storedLibrary.findMatch(item) && !backupLibrary.findMatch(item);
  return {
    additions: listUnpaired(backupDiary.wishlist, pairs).filter(
      (item) => !isTriedSinceBackup(item),
    ),
    updates: listUpdates(pairs, reattachCollection, addedIds),
  };
}

/**
 * Returns `{ additions, updates }`: the new entities of each table, and the `drinks`, `tastings`
 * and `wishlist` items that replace stored ones.
 */
export function planRestore(diary, backupDiary) {
  const tags = mergeNamedEntities(diary.tags, backupDiary.tags);
  const collections = mergeNamedEntities(diary.collections, backupDiary.collections);
  const addedIds = {
    tags: new Set(tags.newEntities.map(getId)),
    collections: new Set(collections.newEntities.map(getId)),
  };
  const resolveCollection = (entity) => ({
    ...entity,
    collectionId: collections.resolveId(entity.collectionId),
  });

  const backupDrinks = backupDiary.drinks.map((drink) => ({
    ...resolveCollection(drink),
    tagIds: [...new Set(drink.tagIds.map(tags.resolveId))],
  }));
  const drinks = planDrinks(diary.drinks, backupDrinks, addedIds);
  const backupTastings = backupDiary.tastings.map((tasting) => ({
    ...tasting,
    drinkId: drinks.resolveId(tasting.drinkId),
  }));
  const tastings = planTastings(diary.tastings, backupTastings);
  const backupWishlist = backupDiary.wishlist.map(resolveCollection);
  const wishlist = planWishlist(diary, { ...backupDiary, wishlist: backupWishlist }, addedIds);

  const usedTagIds = new Set(
    [...drinks.additions, ...drinks.updates].flatMap(({ tagIds }) => tagIds),
  );
  const sortOffset = getNextSortValue(diary.collections) - getNextSortValue([]);
  return {
    updates: { drinks: drinks.updates, tastings: tastings.updates, wishlist: wishlist.updates },
    additions: {
      drinks: drinks.additions,
      tastings: tastings.additions,
      collections: collections.newEntities.map((collection) => ({
        ...collection,
        sort: collection.sort + sortOffset,
      })),
      tags: tags.newEntities.filter(({ id }) => usedTagIds.has(id)),
      wishlist: wishlist.additions,
      picks: listUnpaired(backupDiary.picks, pairByKeys(diary.picks, backupDiary.picks, [getId])),
    },
  };
}
