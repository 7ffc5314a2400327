// The rows of the library, with their sort orders and filters.

export const SORT_ORDERS = ['recent', 'rating', 'name'];
export const EMPTY_FILTERS = { collectionId: null, tagId: null, favoritesOnly: false };

/** Returns one entry per drink, most recently tasted (or, if never tasted, added) first. */
export function buildLibraryEntries(drinks, sortedTastings) {
  const entries = drinks.map((drink, drinkIndex) => ({
    drink,
    drinkIndex,
    latestRating: null,
    lastActivityTime: null,
  }));
  const entriesByDrinkId = new Map(entries.map((entry) => [entry.drink.id, entry]));

  // Collected newest first, which leaves the sort little to do.
  const tastedEntries = [];
  for (const { drinkId, rating, tastedAt } of sortedTastings) {
    const entry = entriesByDrinkId.get(drinkId);
    entry.latestRating ??= rating;
    if (entry.lastActivityTime !== null) continue;
    entry.lastActivityTime = Date.parse(tastedAt);
    tastedEntries.push(entry);
  }

  // Reversing puts the drink that was added later ahead on a tie.
  const untastedEntries = entries.filter((entry) => entry.lastActivityTime === null).reverse();
  for (const entry of untastedEntries) entry.lastActivityTime = Date.parse(entry.drink.createdAt);

  return [...tastedEntries, ...untastedEntries].sort(
    (left, right) => right.lastActivityTime - left.lastActivityTime,
  );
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
