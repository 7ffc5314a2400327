// Finds the collection that a cell or a header names.
import { foldText } from '@aftersip/common/text';
import { findById } from '../arrays';
import { BUILT_IN_COLLECTIONS, OTHER_COLLECTION_ID } from '../diary/collections';
import { normalizeName } from '../diary/names';
import { removePlaceholder } from './cells';
import { getHeader } from './layout';

const KEYWORD_PATTERNS = {
  wine: /^(?:(?:red|white|rose|orange|sparkling|dessert) )?wines?$/,
  beer: /^(?:beer|ale|ipa|lager|stout)s?$/,
  coffee: /^(?:coffee|espresso)s?$/,
  tea: /^(?:(?:black|green|white|herbal) )?teas?$/,
  cocktails: /^cocktails?$/,
  whisky: /^(?:whiske?ys?|whiskies|bourbon|scotch|single malt)$/,
  spirits: /^(?:spirits?|brandy|gin|mezcal|rum|tequila|vodka)$/,
};

export function findCollectionByKeyword(text) {
  const keyword = foldText(text);
  return BUILT_IN_COLLECTIONS.find(({ id }) => KEYWORD_PATTERNS[id]?.test(keyword));
}

// A sheet whose names stand under "Wine" or "Wine name" holds wines.
function getDefaultName(layout) {
  const collection =
    findCollectionByKeyword(getHeader(layout, 'name').split(/[\s_]/)[0]) ??
    findById(BUILT_IN_COLLECTIONS, OTHER_COLLECTION_ID);
  return layout.source.collectionName ?? collection.name;
}

/**
 * Returns a function from a cell to the stored name of its collection, which may not exist yet.
 * `collectionLabels` maps each built-in ID to its name in the user's language.
 */
export function createCollectionNameParser(layout, { collectionLabels, customCollections }) {
  const defaultName = getDefaultName(layout);
  const knownNames = new Map([
    ...BUILT_IN_COLLECTIONS.map(({ id, name }) => [normalizeName(collectionLabels[id]), name]),
    ...customCollections.map(({ name }) => [normalizeName(name), name]),
  ]);

  return function parseCollectionName(text) {
    if (layout.source.hasExactCollectionNames) return text || defaultName;
    if (removePlaceholder(text) === '') return defaultName;
    return knownNames.get(normalizeName(text)) ?? findCollectionByKeyword(text)?.name ?? text;
  };
}
