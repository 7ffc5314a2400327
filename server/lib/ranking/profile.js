// Builds the one shape in which menu items and logged drinks are compared.
const { COLLECTION_NAMES } = require('@aftersip/common/collections');
const { buildNameKey } = require('@aftersip/common/text');

const { describeDrink } = require('../knowledge');
const { buildDrinkNameKey } = require('./names');

// Other holds any kind of drink and many users file whisky under Spirits, so these two are only a
// hint, as the name of a custom collection is.
const SPECIFIC_COLLECTIONS = COLLECTION_NAMES.filter(
  (name) => !['Other', 'Spirits'].includes(name),
);

function describeInCollection(drink) {
  return SPECIFIC_COLLECTIONS.includes(drink.collection)
    ? describeDrink({ ...drink, heading: drink.origin })
    : describeDrink({ ...drink, collection: null, heading: drink.collection });
}

/** Returns the attributes of `describeDrink` with the `source` drink, its rating and its keys. */
function buildProfile(source) {
  const attributes = describeInCollection(source);
  const nameKey = buildDrinkNameKey(source.name);
  const producerKey = buildNameKey(attributes.producer ?? '');
  const styleKey = buildNameKey(source.style ?? attributes.styles[0] ?? '');
  return {
    ...attributes,
    source,
    collection: attributes.collection ?? source.collection,
    rating: source.averageRating ?? null,
    nameKey,
    producerKey,
    styleKey,
    // A menu often prints the producer or the style as part of the name.
    fullNameKeys: [nameKey, producerKey + nameKey].flatMap((key) => [key, key + styleKey]),
  };
}

module.exports = { buildProfile };
