// Reduces an import to the remaining drink capacity of the free plan.
import { getId } from '../arrays';

function findLatestTimes(tastings) {
  const timesByDrinkId = new Map();
  for (const { drinkId, tastedAt } of tastings.filter(({ isUndated }) => !isUndated)) {
    timesByDrinkId.set(drinkId, Math.max(Date.parse(tastedAt), timesByDrinkId.get(drinkId) ?? 0));
  }
  return timesByDrinkId;
}

/**
 * Returns `additions` with only the `capacity` new drinks that were tasted last. Wishlist items and
 * tastings of stored drinks need no capacity, so they all stay.
 */
export function keepNewestDrinks(additions, capacity) {
  if (additions.drinks.length <= capacity) return additions;

  const timesByDrinkId = findLatestTimes(additions.tastings);
  const getTime = ({ id }) => timesByDrinkId.get(id) ?? 0;
  // Reversing first ranks the later row first among equal times, as in a sheet without dates.
  const rankedDrinks = [...additions.drinks]
    .reverse()
    .sort((left, right) => getTime(right) - getTime(left));
  const omittedIds = new Set(rankedDrinks.slice(capacity).map(getId));

  const drinks = additions.drinks.filter(({ id }) => !omittedIds.has(id));
  const usedIds = new Set(
    [...drinks, ...additions.wishlist].flatMap(({ collectionId, tagIds = [] }) => [
      collectionId,
      ...tagIds,
    ]),
  );
  return {
    drinks,
    tastings: additions.tastings.filter(({ drinkId }) => !omittedIds.has(drinkId)),
    wishlist: additions.wishlist,
    tags: additions.tags.filter(({ id }) => usedIds.has(id)),
    collections: additions.collections.filter(({ id }) => usedIds.has(id)),
  };
}
