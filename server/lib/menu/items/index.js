// Turns entries into menu items: keeps the drinks, and identifies each one.
const { MAX_NAME_LENGTH } = require('@aftersip/common/limits');
const { buildNameKey } = require('@aftersip/common/text');

const { identifyDrink } = require('../../knowledge');
const { addCollections } = require('./collections');
const { addConfidences } = require('./confidence');
const { isDrinksMenu } = require('./drinksMenu');
const { assignFields } = require('./fields');

const MIN_ITEM_CONFIDENCE = 0.5;

function truncateText(text) {
  return text ? text.slice(0, MAX_NAME_LENGTH).toWellFormed().trim() : null;
}

function buildItem(entry) {
  const { name, producer, style, description, collection, abv, price, section } = entry;
  const known = identifyDrink({
    name,
    producer,
    style,
    description,
    collection,
    heading: section.title,
  });
  return {
    name: truncateText(name),
    producer: truncateText(producer ?? known.producer),
    collection,
    style: truncateText(style ?? known.style),
    origin: known.origin,
    abv,
    price,
    description: truncateText(description),
    confidence: entry.confidence,
  };
}

/** Keeps the first of the items that differ only in serving or price. */
function removeDuplicates(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = [item.name, item.producer, item.style, item.collection]
      .map((text) => buildNameKey(text ?? ''))
      .join();
    if (!itemsByKey.has(key)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

/** Returns the items for the drinks among `entries`, or `[]` without clear evidence of one. */
function buildItems(entries) {
  const scoredEntries = addConfidences(assignFields(entries));
  const drinks = scoredEntries.filter((entry) => entry.confidence >= MIN_ITEM_CONFIDENCE);
  if (!isDrinksMenu(drinks, scoredEntries)) return [];
  return removeDuplicates(addCollections(drinks).map(buildItem));
}

module.exports = { buildItems };
