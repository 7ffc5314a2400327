// The vocabularies that text is matched against.
const { COLLECTION_NAMES } = require('@aftersip/common/collections');

const catalog = require('./catalog');
const { createMatcher } = require('./matcher');

const TERM_ENTRIES = [
  ...catalog.collections,
  ...catalog.styles,
  ...catalog.regions,
  ...catalog.countries,
  ...catalog.producers,
  ...catalog.descriptors,
];

// Short names of descriptors are cask terms: "sherry" is a cask only beside a whisky or a beer.
const CASK_AGED_COLLECTIONS = ['Whisky', 'Beer'];

function getSpellings(entry) {
  return [entry.name, ...entry.aliases];
}

function createShortNameMatcher(collection) {
  const styles = catalog.styles.filter((style) => style.collection === collection);
  const regions = catalog.regions.filter((region) => region.collection === collection);
  const descriptors = CASK_AGED_COLLECTIONS.includes(collection) ? catalog.descriptors : [];
  return createMatcher([...styles, ...regions, ...descriptors], (entry) => entry.shortNames);
}

const matchTerms = createMatcher(TERM_ENTRIES, getSpellings);
const matchIngredients = createMatcher(catalog.ingredients, getSpellings);
const shortNameMatchers = new Map(
  COLLECTION_NAMES.map((collection) => [collection, createShortNameMatcher(collection)]),
);

/** Matches the words that are terms only within `collection`, such as "green" within Tea. */
function matchShortNames(text, collection) {
  return shortNameMatchers.get(collection)?.(text) ?? [];
}

/**
 * Returns the known drink terms in `text`, in order and without overlap. `kind` is style (grapes
 * and cocktails included), producer, region, country, collection ("wine") or descriptor ("peated").
 */
function findTerms(text) {
  return matchTerms(text).map(({ entry, ...match }) => {
    const { kind, name, collection, style, origin } = entry;
    return { kind, name, collection, style, origin, ...match };
  });
}

module.exports = {
  TERM_ENTRIES,
  findTerms,
  getSpellings,
  matchIngredients,
  matchShortNames,
  matchTerms,
};
