// Finds the collection that a cell or a header names.
import { foldText } from '@aftersip/common/text';
import { findById } from '../arrays';
import { BUILT_IN_COLLECTIONS, OTHER_COLLECTION_ID } from '../diary/collections';
import { normalizeName } from '../diary/names';
import { removePlaceholder } from './cells';
import { getHeader } from './layout';

const NAME_PATTERNS = {
  wine: /^wines?$/,
  beer: /^beers?$/,
  coffee: /^coffees?$/,
  tea: /^teas?$/,
  cocktails: /^cocktails?$/,
  whisky: /^(?:whiske?ys?|whiskies)$/,
  spirits: /^spirits?$/,
};

const STYLE_PATTERNS = {
  wine: /^(?:red|white|rose|orange|sparkling|dessert) wines?$/,
  beer: /^(?:ale|ipa|lager|stout)s?$/,
  coffee: /^espressos?$/,
  tea: /^(?:black|green|white|herbal) teas?$/,
  whisky: /^(?:bourbon|scotch|single malt)$/,
  spirits: /^(?:brandy|gin|mezcal|rum|tequila|vodka)$/,
};

function findCollectionByPattern(text, patternsById) {
  const keyword = foldText(text);
  return BUILT_IN_COLLECTIONS.find(({ id }) => patternsById[id]?.test(keyword));
}

export function findCollectionByKeyword(text) {
  return (
    findCollectionByPattern(text, NAME_PATTERNS) ?? findCollectionByPattern(text, STYLE_PATTERNS)
  );
}

/** Returns the collection of a name header such as "Wine" or "Wine name", if it has one. */
export function findHeaderCollection(layout) {
  return findCollectionByKeyword(getHeader(layout, 'name').split(/[^a-z]|name/i)[0]);
}

function getDefaultName(layout) {
  const collection =
    findHeaderCollection(layout) ?? findById(BUILT_IN_COLLECTIONS, OTHER_COLLECTION_ID);
  return layout.source.collectionName ?? collection.name;
}

/**
 * Returns a function from a cell to `{ name, style }`: the stored name of its collection, which may
 * not exist yet, and the cell itself if it is a style such as "IPA".
 * `collectionLabels` maps each built-in ID to its name in the user's language.
 */
export function createCollectionParser(layout, { collectionLabels, customCollections }) {
  const defaultName = getDefaultName(layout);
  const knownNames = new Map([
    ...BUILT_IN_COLLECTIONS.map(({ id, name }) => [normalizeName(collectionLabels[id]), name]),
    ...customCollections.map(({ name }) => [normalizeName(name), name]),
  ]);

  return function parseCollection(text) {
    if (layout.source.hasExactCollectionNames) return { name: text || defaultName };
    if (removePlaceholder(text) === '') return { name: defaultName };

    const knownName =
      knownNames.get(normalizeName(text)) ?? findCollectionByPattern(text, NAME_PATTERNS)?.name;
    if (knownName) return { name: knownName };
    const styleCollection = findCollectionByPattern(text, STYLE_PATTERNS);
    return styleCollection ? { name: styleCollection.name, style: text } : { name: text };
  };
}
