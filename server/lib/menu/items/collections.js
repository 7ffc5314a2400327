// Chooses each drink's collection by a vote of its heading, its own text and the drinks around it.
const { identifyDrink } = require('../../knowledge');
const { findDrinkWords } = require('../headings');
const { listNeighbors } = require('./neighbors');

// Drinks that menus commonly list under the heading of another collection.
const COLLECTIONS_LISTED_UNDER = {
  Coffee: ['Tea', 'Other'],
  Tea: ['Coffee', 'Other'],
  Spirits: ['Whisky'],
  Other: ['Coffee', 'Tea', 'Beer'],
};
const WEIGHTS = {
  ownText: 3,
  nameListedUnderHeading: 4,
  heading: 4,
  doubtfulHeading: 1.5,
  allNeighbors: 2,
  wholeMenu: 0.5,
};
const MIN_CONTRADICTING_NEIGHBORS = 2;

function inferCollection({ name, producer, style, description }) {
  return (
    identifyDrink({ name, producer, style, description }).collection ??
    findDrinkWords(name).at(-1)?.collections[0]
  );
}

/** Returns the collection with the greatest total in `votes`, a list of `[collection, weight]`. */
function findWinner(votes) {
  const totals = new Map();
  for (const [collection, weight] of votes) {
    if (collection) totals.set(collection, (totals.get(collection) ?? 0) + weight);
  }
  return [...totals].sort((a, b) => b[1] - a[1])[0]?.[0];
}

function getHeadingWeight({ collections, isInherited }, neighborCollections) {
  // When a heading is unreadable, its drinks appear to continue the section before it. Cocktails
  // are exempt, because their ingredients always suggest other collections.
  const isContradicted =
    !collections.includes('Cocktails') &&
    neighborCollections.length >= MIN_CONTRADICTING_NEIGHBORS &&
    !neighborCollections.some((collection) => collections.includes(collection));
  const isDoubtful = isInherited || isContradicted || collections.length > 1;
  return isDoubtful ? WEIGHTS.doubtfulHeading : WEIGHTS.heading;
}

function chooseCollection({ name, ownCollection, section }, neighbors, menuCollection) {
  const isCocktailSection = !section.isInherited && section.collections.join() === 'Cocktails';
  const neighborCollections = neighbors
    .map((neighbor) => neighbor.ownCollection)
    .filter(
      (collection) =>
        collection && !(isCocktailSection && !['Beer', 'Wine', 'Cocktails'].includes(collection)),
    );
  const headingWeight = getHeadingWeight(section, neighborCollections);
  const nameCollection = inferCollection({ name });
  const isListedUnderHeading = section.collections.some((collection) =>
    COLLECTIONS_LISTED_UNDER[collection]?.includes(nameCollection),
  );
  return findWinner([
    [ownCollection, WEIGHTS.ownText],
    [isListedUnderHeading && nameCollection, WEIGHTS.nameListedUnderHeading],
    ...section.collections.map((collection) => [collection, headingWeight]),
    ...neighborCollections.map((collection) => [
      collection,
      WEIGHTS.allNeighbors / neighborCollections.length,
    ]),
    [menuCollection ?? 'Other', WEIGHTS.wholeMenu],
  ]);
}

/** Returns `entries` with `collection`, which is Other where nothing suggests a better one. */
function addCollections(entries) {
  const drinks = entries.map((entry) => ({ ...entry, ownCollection: inferCollection(entry) }));
  const menuCollection = findWinner(drinks.map((drink) => [drink.ownCollection, 1]));
  return drinks.map((drink, index) => ({
    ...drink,
    collection: chooseCollection(drink, listNeighbors(drinks, index), menuCollection),
  }));
}

module.exports = { addCollections };
