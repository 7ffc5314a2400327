// Validates the data files: cross-references resolve and no spelling has two meanings.
const assert = require('node:assert/strict');
const { test } = require('node:test');

const { COLLECTION_NAMES } = require('@aftersip/common/collections');
const { FLAVOR_TRAITS } = require('@aftersip/common/reasons');

const catalog = require('../../lib/knowledge/catalog');
const ambiguousSpellings = require('../../lib/knowledge/data/ambiguousSpellings.json');
const relatedStyleGroups = require('../../lib/knowledge/data/relatedStyles.json');
const { TERM_ENTRIES, getSpellings, matchTerms } = require('../../lib/knowledge/terms');
const { joinTokenKeys, splitTokens } = require('../../lib/knowledge/tokens');

const ALL_ENTRIES = [...TERM_ENTRIES, ...catalog.ingredients];

const buildKey = (text) => joinTokenKeys(splitTokens(text));
const listValues = (entries, field) => entries.flatMap((entry) => entry[field] ?? []);

function assertAllKnown(values, knownValues) {
  const known = new Set(knownValues);
  const unknownValues = values.filter((value) => !known.has(value));
  assert.deepEqual(unknownValues, []);
}

function assertUniqueKeys(spellings) {
  const keys = spellings.map(buildKey).sort();
  const duplicateKeys = keys.filter((key, index) => key === keys[index - 1]);
  assert.deepEqual(duplicateKeys, []);
}

test('no two terms share a spelling', () => {
  assertUniqueKeys(TERM_ENTRIES.flatMap(getSpellings));
});

test('no two ingredients share a spelling', () => {
  assertUniqueKeys(catalog.ingredients.flatMap(getSpellings));
});

test('no two terms of one collection share a short name', () => {
  for (const collection of COLLECTION_NAMES) {
    const entries = TERM_ENTRIES.filter((entry) => entry.collection === collection);
    assertUniqueKeys(listValues(entries, 'shortNames'));
  }
});

test('every spelling matches its own entry', () => {
  const unmatchedSpellings = TERM_ENTRIES.flatMap((entry) =>
    getSpellings(entry).filter((spelling) => matchTerms(spelling)[0]?.entry !== entry),
  );
  assert.deepEqual(unmatchedSpellings, []);
});

test('every ambiguous spelling belongs to a term', () => {
  const termKeys = TERM_ENTRIES.flatMap(getSpellings).map(buildKey);
  assertAllKnown(ambiguousSpellings.map(buildKey), termKeys);
});

test('every style, region and producer has a built-in collection', () => {
  const entries = [...catalog.styles, ...catalog.regions, ...catalog.producers];
  const collections = entries.map((entry) => entry.collection);
  assertAllKnown(collections, COLLECTION_NAMES);
});

test('every implied style and parent style exists', () => {
  const references = [...listValues(TERM_ENTRIES, 'style'), ...listValues(TERM_ENTRIES, 'parents')];
  assertAllKnown(references, listValues(catalog.styles, 'name'));
});

test('every grape of a region exists', () => {
  assertAllKnown(listValues(catalog.regions, 'grapes'), listValues(catalog.styles, 'name'));
});

test('every related style exists', () => {
  assertAllKnown(relatedStyleGroups.flat(), listValues(catalog.styles, 'name'));
});

test('a style has the collection of its ancestors', () => {
  for (const style of catalog.styles) {
    const ancestors = catalog.getStyleLineage(style.name).map(catalog.getStyle);
    assertAllKnown(listValues(ancestors, 'collection'), [style.collection]);
  }
});

test('every cocktail ingredient is a style or an ingredient', () => {
  const names = listValues([...catalog.styles, ...catalog.ingredients], 'name');
  assertAllKnown(listValues(catalog.styles, 'ingredients'), names);
});

test('every trait is one that the app can word', () => {
  assertAllKnown(listValues(ALL_ENTRIES, 'traits'), FLAVOR_TRAITS);
});

test('every origin ends in a known country', () => {
  const origins = listValues(TERM_ENTRIES, 'origin');
  const countries = origins.map((origin) => catalog.getOriginLineage(origin).at(-1));
  assertAllKnown(countries, listValues(catalog.countries, 'name'));
});

test('every area is a region of the same country', () => {
  const subregions = catalog.regions.filter((region) => region.area);
  const areaOrigins = subregions.map((region) => `${region.area}, ${region.country}`);
  assertAllKnown(areaOrigins, listValues(catalog.regions, 'origin'));
});

test('every collection has a classic', () => {
  const classics = catalog.styles.filter((style) => style.isClassic);
  assertAllKnown(COLLECTION_NAMES, listValues(classics, 'collection'));
});
