// Reads the diary, with memoised indexes over it.
import { createSelector } from '@reduxjs/toolkit';
import { findById, groupBy, indexById } from '../../lib/arrays';
import { listAllCollections } from '../../lib/diary/collections';
import { createDrinkMatcher } from '../../lib/diary/drinkMatcher';

const NO_TASTINGS = [];

export const selectDiary = (state) => state.diary;
export const selectDrinks = (state) => state.diary.drinks;
export const selectTastings = (state) => state.diary.tastings;
export const selectCustomCollections = (state) => state.diary.collections;
export const selectTags = (state) => state.diary.tags;
export const selectWishlist = (state) => state.diary.wishlist;
export const selectPicks = (state) => state.diary.picks;

export const selectCollections = createSelector([selectCustomCollections], (customCollections) =>
  listAllCollections(customCollections).sort((left, right) => left.sort - right.sort),
);

export const selectCollectionsById = createSelector([selectCollections], indexById);
export const selectDrinksById = createSelector([selectDrinks], indexById);
export const selectTagsById = createSelector([selectTags], indexById);
export const selectDrinkMatcher = createSelector([selectDrinks], createDrinkMatcher);
export const selectWishlistMatcher = createSelector([selectWishlist], createDrinkMatcher);

export const selectTastingsByDrinkId = createSelector([selectTastings], (tastings) =>
  groupBy(tastings, ({ drinkId }) => drinkId),
);

export const selectDrink = (state, drinkId) => selectDrinksById(state).get(drinkId);
export const selectTasting = (state, tastingId) => findById(selectTastings(state), tastingId);
export const selectWishlistItem = (state, itemId) => findById(selectWishlist(state), itemId);
export const selectPick = (state, pickId) => findById(selectPicks(state), pickId);

export function selectDrinkTastings(state, drinkId) {
  return selectTastingsByDrinkId(state).get(drinkId) ?? NO_TASTINGS;
}

/** Returns the wishlist item that "I tried it" would add to this drink, or null. */
export function selectDrinkWishlistItem(state, drinkId) {
  const item = selectWishlistMatcher(state).findMatch(selectDrink(state, drinkId));
  return item && selectDrinkMatcher(state).findMatch(item)?.id === drinkId ? item : null;
}
