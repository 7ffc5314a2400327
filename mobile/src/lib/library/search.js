// Full-text search over the library, ignoring case and accents.
import { foldText } from '@aftersip/common/text';

/** Returns all the searchable text of each drink, in the order of `drinks`. */
export function buildSearchIndex(drinks, tastingsByDrinkId, tagsById) {
  return drinks.map(({ id, name, producer, style, origin, tagIds }) => {
    const parts = [name, producer, style, origin];
    for (const tagId of tagIds) parts.push(tagsById.get(tagId).name);
    for (const { location, notes } of tastingsByDrinkId.get(id) ?? []) parts.push(location, notes);
    return parts.filter(Boolean).map(foldText).join(' ');
  });
}

/** Returns the entries whose text contains every word of `query`. */
export function searchEntries(entries, query, searchIndex) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  const matchFlags = searchIndex.map((text) => words.every((word) => text.includes(word)));
  return entries.filter(({ drinkIndex }) => matchFlags[drinkIndex]);
}
