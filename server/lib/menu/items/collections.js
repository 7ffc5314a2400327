// Chooses each drink's collection from its heading, its own text and the drinks around it.
const { identifyDrink } = require('../../knowledge');
const { findDrinkWords } = require('../headings');

// Drinks that menus commonly list under the heading of another collection.
const GUEST_COLLECTIONS = {
  Coffee: ['Tea', 'Other'],
  Tea: ['Coffee', 'Other'],
  Spirits: ['Whisky'],
  Other: ['Coffee', 'Tea', 'Beer'],
};
// A heading is overruled by this many drinks, since the heading they belong to may be unreadable.
const MIN_OVERRULING_COUNT = 3;

function inferOwnCollection({ name, producer, style, description }) {
  return (
    identifyDrink({ name, producer, style, description }).collection ??
    findDrinkWords(name).at(-1)?.collections[0] ??
    null
  );
}

function findMostCommon(values) {
  const counts = new Map();
  for (const value of values.filter(Boolean)) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}

function chooseCollection(entry, neighbors, menuCollection) {
  const { ownCollection, nameCollection, section } = entry;
  const { collections, isInherited } = section;
  const localCollection = findMostCommon(neighbors.map((other) => other.ownCollection));
  if (collections.length !== 1 || isInherited) {
    return ownCollection ?? localCollection ?? collections[0] ?? menuCollection ?? 'Other';
  }
  const [headingCollection] = collections;
  if (GUEST_COLLECTIONS[headingCollection]?.includes(nameCollection)) return nameCollection;
  const isOverruled =
    nameCollection &&
    headingCollection !== 'Cocktails' &&
    neighbors.filter(
      (other) => other.nameCollection === nameCollection && other.ownCollection === nameCollection,
    ).length >= MIN_OVERRULING_COUNT;
  return isOverruled ? nameCollection : headingCollection;
}

/** Returns `entries` with `collection`, which is Other where nothing suggests a better one. */
function addCollections(entries) {
  const drinks = entries.map((entry) => ({
    ...entry,
    ownCollection: inferOwnCollection(entry),
    nameCollection: inferOwnCollection({ name: entry.name }),
  }));
  const menuCollection = findMostCommon(drinks.map((drink) => drink.ownCollection));
  return drinks.map((drink, index) => {
    const neighbors = drinks
      .slice(Math.max(0, index - 2), index + 3)
      .filter((other) => other.section === drink.section);
    return { ...drink, collection: chooseCollection(drink, neighbors, menuCollection) };
  });
}

module.exports = { addCollections };
