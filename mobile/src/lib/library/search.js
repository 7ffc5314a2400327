// Full-text search over the library, ignoring case and accents.
import { foldText } from '@aftersip/common/text';

// Entities are immutable, so the folded text of each is computed once.
const foldedTextCache = new WeakMap();

function getFoldedText(entity, fieldNames) {
  let text = foldedTextCache.get(entity);
  if (text === undefined) {
    text = foldText(fieldNames.map((fieldName) => entity[fieldName] ?? '').join(' '));
    foldedTextCache.set(entity, text);
  }
  return text;
}

/** Returns a Map from drink ID to all of that drink's searchable text. */
export function buildSearchIndex(entries, tagsById) {
  const searchIndex = new Map();
  for (const { drink, tastings } of entries) {
    const parts = [
      getFoldedText(drink, ['name', 'producer', 'style', 'origin']),
      ...drink.tagIds.map((tagId) => getFoldedText(tagsById.get(tagId), ['name'])),
      ...tastings.map((tasting) => getFoldedText(tasting, ['location', 'notes'])),
    ];
    searchIndex.set(drink.id, parts.join(' '));
  }
  return searchIndex;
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
