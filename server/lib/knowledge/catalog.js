// Loads the data files into flat lists of entries that all have the same core fields.
const fs = require('node:fs');
const path = require('node:path');

const collectionRecords = require('./data/collections.json');
const countryRecords = require('./data/countries.json');
const descriptorRecords = require('./data/descriptors.json');
const ingredientRecords = require('./data/ingredients.json');
const relatedStyleGroups = require('./data/relatedStyles.json');

const ENTRY_DEFAULTS = {
  collection: null,
  style: null,
  origin: null,
  traits: [],
  prior: 0,
  aliases: [],
  shortNames: [],
};
const STYLE_DEFAULTS = {
  parents: [],
  ingredients: [],
  alsoListedUnder: [],
  isClassic: false,
  isSoftDrink: false,
};

/** Returns the records of every file in a data directory. A record inherits its group's fields. */
function loadGroupedRecords(directoryName) {
  const directory = path.join(__dirname, 'data', directoryName);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => require(path.join(directory, fileName)))
    .flatMap(({ entries, ...group }) => entries.map((record) => ({ ...group, ...record })));
}

function createEntry(kind, fields) {
  return { kind, ...ENTRY_DEFAULTS, ...fields };
}

const styles = loadGroupedRecords('styles').map((record) =>
  createEntry('style', { ...STYLE_DEFAULTS, ...record, style: record.name }),
);
const stylesByName = new Map(styles.map((style) => [style.name, style]));

/** Returns the style entry whose canonical name is `name`, or undefined. */
function getStyle(name) {
  return stylesByName.get(name);
}

/** Returns `name` and every broader style: Gueuze, Lambic, Sour Beer. */
function getStyleLineage(name) {
  return [name, ...getStyle(name).parents.flatMap(getStyleLineage)];
}

/** Returns the styles that taste like the style `name` although their family differs. */
function listRelatedStyles(name) {
  return relatedStyleGroups
    .filter((group) => group.includes(name))
    .flatMap((group) => group.filter((member) => member !== name));
}

function getImpliedCollection(record) {
  return record.collection ?? getStyle(record.style)?.collection ?? null;
}

const regions = loadGroupedRecords('regions').map((record) =>
  createEntry('region', {
    ...record,
    collection: getImpliedCollection(record),
    origin: `${record.name}, ${record.country}`,
  }),
);
const producers = loadGroupedRecords('producers').map((record) =>
  createEntry('producer', { ...record, collection: getImpliedCollection(record) }),
);
const collections = collectionRecords.map((record) =>
  createEntry('collection', { ...record, collection: record.name }),
);
const countries = countryRecords.map((record) =>
  createEntry('country', { ...record, origin: record.name }),
);
const descriptors = descriptorRecords.map((record) => createEntry('descriptor', record));
const ingredients = ingredientRecords.map((record) => createEntry('ingredient', record));

const regionsByOrigin = new Map(regions.map((region) => [region.origin, region]));

/** Returns `origin` and every origin that contains it: Chablis, then Burgundy, then France. */
function getOriginLineage(origin) {
  const country = origin.split(', ').at(-1);
  if (origin === country) return [country];
  const area = regionsByOrigin.get(origin)?.area;
  return [origin, ...getOriginLineage(area ? `${area}, ${country}` : country)];
}

module.exports = {
  collections,
  countries,
  descriptors,
  getOriginLineage,
  getStyle,
  getStyleLineage,
  ingredients,
  listRelatedStyles,
  producers,
  regions,
  styles,
};
