// Full-text search over the library, ignoring case and accents.
import { foldText } from '@aftersip/common/text';

function buildSearchText({ drink, tastings }, tagsById) {
  const parts = [drink.name, drink.producer, drink.style, drink.origin];
  for (const tagId of drink.tagIds) parts.push(tagsById.get(tagId).name);
  for (const { location, notes } of tastings) parts.push(location, notes);
  return parts.filter(Boolean).map(foldText).join(' ');
}

/** Returns a Map from drink ID to all of that drink's searchable text. */
export function buildSearchIndex(entries, tagsById) {
  return new Map(entries.map((entry) => [entry.drink.id, buildSearchText(entry, tagsById)]));
}

/** Returns the entries whose text contains every word of `query`. */
export function searchEntries(entries, query, searchIndex) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ drink }) => {
    const text = searchIndex.get(drink.id);
    return words.every((word) => text.includes(word));
  });
}
