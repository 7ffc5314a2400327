// The rows of the library, with their sort orders and filters.
import { findLatestRatedTasting } from '../diary/ratings';

export const SORT_ORDERS = ['recent', 'rating', 'name'];
export const EMPTY_FILTERS = { collectionId: null, tagId: null, favoritesOnly: false };

/** Returns one entry per drink, most recently tasted (or, if never tasted, added) first. */
export function buildLibraryEntries(drinks, tastingsByDrinkId) {
  const entries = drinks.map((drink) => {
    const tastings = tastingsByDrinkId.get(drink.id) ?? [];
    return {
      drink,
      tastings,
      latestRating: findLatestRatedTasting(tastings)?.rating ?? null,
      lastActivityTime: Date.parse(tastings[0]?.tastedAt ?? drink.createdAt),
    };
  });
  // Reversing first puts the drink that was added later ahead on a tie.
  return entries.reverse().sort((left, right) => right.lastActivityTime - left.lastActivityTime);
}

/** `recentEntries` is the result of buildLibraryEntries; `language` decides the order of names. */
export function sortEntries(recentEntries, sortOrder, language) {
  if (sortOrder === 'recent') return recentEntries;
  if (sortOrder === 'rating') {
    const getRating = (entry) => entry.latestRating ?? 0;
    return [...recentEntries].sort((left, right) => getRating(right) - getRating(left));
  }
  const collator = new Intl.Collator(language, { numeric: true });
  return [...recentEntries].sort((left, right) =>
    collator.compare(left.drink.name, right.drink.name),
  );
}

export function filterEntries(entries, { collectionId, tagId, favoritesOnly }) {
  return entries.filter(
    ({ drink }) =>
      (collectionId === null || drink.collectionId === collectionId) &&
      (tagId === null || drink.tagIds.includes(tagId)) &&
      (!favoritesOnly || drink.isFavorite),
  );
}
