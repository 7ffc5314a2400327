// Views derived from the library as a whole.
import { createSelector } from '@reduxjs/toolkit';
import { findLatestRatedTasting, getAverageRating } from '../../lib/diary/ratings';
import { buildLibraryEntries } from '../../lib/library/entries';
import { buildSearchIndex } from '../../lib/library/search';
import { buildPickContext } from '../../lib/picks/context';
import {
  selectCollections,
  selectCollectionsById,
  selectDrinkMatcher,
  selectDrinks,
  selectDrinkTastings,
  selectTagsById,
  selectTastings,
  selectTastingsByDrinkId,
  selectWishlistMatcher,
} from './diary';

export const selectLibraryEntries = createSelector(
  [selectDrinks, selectTastings],
  buildLibraryEntries,
);

export const selectSearchIndex = createSelector(
  [selectDrinks, selectTastingsByDrinkId, selectTagsById],
  buildSearchIndex,
);

export const selectPickContext = createSelector(
  [selectLibraryEntries, selectTastings, selectCollectionsById],
  buildPickContext,
);

/** A Map from each collection ID and tag ID in use to its number of drinks. */
export const selectDrinkCounts = createSelector([selectDrinks], (drinks) => {
  const drinkCounts = new Map();
  for (const { collectionId, tagIds } of drinks) {
    for (const id of [collectionId, ...tagIds]) drinkCounts.set(id, (drinkCounts.get(id) ?? 0) + 1);
  }
  return drinkCounts;
});

export const selectUsedCollections = createSelector(
  [selectCollections, selectDrinkCounts],
  (collections, drinkCounts) => collections.filter(({ id }) => drinkCounts.has(id)),
);

/** Returns `{ name, averageRating }` of the library's drink that is the same as `item`, or null. */
export function selectLoggedDrink(state, item) {
  const drink = selectDrinkMatcher(state).findMatch(item);
  if (!drink) return null;
  return {
    name: drink.name,
    averageRating: getAverageRating(selectDrinkTastings(state, drink.id)),
  };
}

/** Returns a new object on each call; compare results shallowly. */
export function selectMenuItemMarks(state, item) {
  const drink = selectDrinkMatcher(state).findMatch(item);
  return {
    isLogged: drink !== null,
    latestRating: findLatestRatedTasting(selectDrinkTastings(state, drink?.id))?.rating ?? null,
    wishlistItemId: selectWishlistMatcher(state).findMatch(item)?.id,
  };
}
