// Chooses each drink's collection by a vote of its heading, its own text and the drinks around it.
const { identifyDrink } = require('../../knowledge');
const { findDrinkWords } = require('../headings');
const { findTerms } = require('../vocabulary');
const { listNeighbors } = require('./neighbors');

// Drinks that menus commonly list under the heading of another collection.
const COLLECTIONS_LISTED_UNDER = {
  Wine: ['Cocktails'],
  Coffee: ['Tea', 'Other'],
  Tea: ['Coffee', 'Other'],
  Whisky: ['Cocktails'],
  Spirits: ['Whisky', 'Cocktails'],
  Other: ['Coffee', 'Tea', 'Beer'],
};
const WEIGHTS = {
  nameAndDetails: 3,
  detailsAlone: 2,
  nameListedUnderHeading: 4,
  heading: 4,
  doubtfulHeading: 1.25,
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

/** When a heading is unreadable, its drinks appear to continue the section before it. */
function isContradicted({ collections }, neighbors) {
  if (neighbors.some(({ ownCollection }) => collections.includes(ownCollection))) return false;
  // The spirits in a description may be the ingredients of a cocktail.
  const witnesses = neighbors.filter(
    ({ ownCollection, nameCollection }) =>
      ['Beer', 'Wine', 'Cocktails'].includes(ownCollection) || nameCollection,
  );
  return witnesses.length >= MIN_CONTRADICTING_NEIGHBORS;
}

function isListedUnderOtherHeading({ name, nameCollection, section }) {
  // "Absolut Lemon" is a flavoured spirit, although it reads like a mixed drink.
  const isBrand = findTerms(name).some((term) => term.kind === 'producer');
  if (isBrand && nameCollection === 'Cocktails') return false;
  return section.collections.some((heading) =>
    COLLECTIONS_LISTED_UNDER[heading]?.includes(nameCollection),
  );
}

function chooseCollection(drink, neighbors, menuCollection) {
  const { ownCollection, nameCollection, section } = drink;
  const isDoubtful =
    section.isInherited || section.collections.length > 1 || isContradicted(section, neighbors);
  const headingWeight = isDoubtful ? WEIGHTS.doubtfulHeading : WEIGHTS.heading;
  const voters = neighbors.filter((neighbor) => neighbor.ownCollection);
  return findWinner([
    [
      ownCollection,
      ownCollection === nameCollection ? WEIGHTS.nameAndDetails : WEIGHTS.detailsAlone,
    ],
    [isListedUnderOtherHeading(drink) && nameCollection, WEIGHTS.nameListedUnderHeading],
    ...section.collections.map((collection) => [collection, headingWeight]),
    ...voters.map((voter) => [voter.ownCollection, WEIGHTS.allNeighbors / voters.length]),
    [menuCollection ?? 'Other', WEIGHTS.wholeMenu],
  ]);
}

/** Returns `entries` with `collection`, which is Other where nothing suggests a better one. */
function addCollections(entries) {
  const drinks = entries.map((entry) => {
    const nameCollection = inferCollection({ name: entry.name });
    const hasDetails = entry.description || entry.producer;
    return {
      ...entry,
      nameCollection,
      ownCollection: hasDetails ? inferCollection(entry) : nameCollection,
    };
  });
  const menuCollection = findWinner(drinks.map((drink) => [drink.ownCollection, 1]));
  return drinks.map((drink, index) => ({
    ...drink,
    collection: chooseCollection(drink, listNeighbors(drinks, index), menuCollection),
  }));
}

module.exports = { addCollections };
