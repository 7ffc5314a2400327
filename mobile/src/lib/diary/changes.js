// Every change to the diary, as a pure function from the diary to the next diary. Each one keeps
// references intact: no tasting without its drink, no unused tag, no missing collection.
import { indexById, removeById, upsertById } from '../arrays';
import { OTHER_COLLECTION_ID } from './collections';
import { insertTasting, sortTastings } from './tastingOrder';

function removeUnusedTags(diary) {
  const usedTagIds = new Set(diary.drinks.flatMap(({ tagIds }) => tagIds));
  const tags = diary.tags.filter(({ id }) => usedTagIds.has(id));
  return tags.length === diary.tags.length ? diary : { ...diary, tags };
}

export function putDrink(diary, { drink, newTags = [] }) {
  return removeUnusedTags({
    ...diary,
    drinks: upsertById(diary.drinks, drink),
    tags: newTags.length > 0 ? [...diary.tags, ...newTags] : diary.tags,
  });
}

export function removeDrink(diary, drinkId) {
  return removeUnusedTags({
    ...diary,
    drinks: removeById(diary.drinks, drinkId),
    tastings: diary.tastings.filter((tasting) => tasting.drinkId !== drinkId),
  });
}

export function putTasting(diary, tasting) {
  return { ...diary, tastings: insertTasting(diary.tastings, tasting) };
}

export function removeTasting(diary, tastingId) {
  return { ...diary, tastings: removeById(diary.tastings, tastingId) };
}

export function putCollection(diary, collection) {
  return { ...diary, collections: upsertById(diary.collections, collection) };
}

export function removeCollection(diary, collectionId) {
  function moveToOther(entity) {
    if (entity.collectionId !== collectionId) return entity;
    return { ...entity, collectionId: OTHER_COLLECTION_ID };
  }
  return {
    ...diary,
    collections: removeById(diary.collections, collectionId),
    drinks: diary.drinks.map(moveToOther),
    wishlist: diary.wishlist.map(moveToOther),
  };
}

export function setTagName(diary, { id, name }) {
  return { ...diary, tags: diary.tags.map((tag) => (tag.id === id ? { id, name } : tag)) };
}

export function removeTag(diary, tagId) {
  function detachTag(drink) {
    if (!drink.tagIds.includes(tagId)) return drink;
    return { ...drink, tagIds: drink.tagIds.filter((id) => id !== tagId) };
  }
  return { ...diary, tags: removeById(diary.tags, tagId), drinks: diary.drinks.map(detachTag) };
}

export function putWishlistItem(diary, item) {
  return { ...diary, wishlist: upsertById(diary.wishlist, item) };
}

export function removeWishlistItem(diary, itemId) {
  return { ...diary, wishlist: removeById(diary.wishlist, itemId) };
}

export function putPick(diary, pick) {
  return { ...diary, picks: upsertById(diary.picks, pick) };
}

export function removePick(diary, pickId) {
  const detachPick = (item) => (item.pickId === pickId ? { ...item, pickId: null } : item);
  return {
    ...diary,
    picks: removeById(diary.picks, pickId),
    wishlist: diary.wishlist.map(detachPick),
  };
}

/** `entitiesByTable` has the shape of a diary. Each entity is added, or replaces one with its ID. */
export function putEntities(diary, entitiesByTable) {
  const nextDiary = { ...diary };
  for (const [tableName, entities] of Object.entries(entitiesByTable)) {
    nextDiary[tableName] = [...indexById([...diary[tableName], ...entities]).values()];
  }
  return removeUnusedTags({ ...nextDiary, tastings: sortTastings(nextDiary.tastings) });
}
