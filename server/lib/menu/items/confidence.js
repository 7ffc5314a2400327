// Estimates the probability that each entry is a drink, from its own text and its surroundings.
const { computeFraction } = require('../../text/statistics');
const { collectEvidence } = require('./evidence');

// All weights are log-odds.
const PRIOR = -1;
const TEXT_WEIGHTS = {
  namesDrink: 2,
  mayNameDrink: 0.75,
  startsWithBrand: 0.5,
  describesDrink: 1,
  describesAlcohol: 1,
  hasAbv: 4,
  hasVolume: 1.5,
  hasPrintedStyle: 2,
  describesFood: -2.5,
  hasFoodModifier: -2.5,
  isDish: -5,
  isExtra: -7,
};
const CONTEXT_WEIGHTS = {
  isUnderDrinksHeading: 1,
  isUnderOwnDrinksHeading: 1,
  isUnderOtherHeading: -3.5,
  lacksPrice: -1.5,
  isIsolated: -1.5,
  isIllegible: -3,
};
const NEIGHBOR_WEIGHT = 2.5;
const NEIGHBOR_RADIUS = 3;
// An entry whose own score reaches this, in either direction, is a vote on its neighbours.
const DECISIVE_SCORE = 1.5;
const MIN_LEGIBLE_CONFIDENCE = 0.65;

function sumWeights(weights, facts) {
  return Object.entries(weights).reduce(
    (sum, [fact, weight]) => (facts[fact] ? sum + weight : sum),
    0,
  );
}

function listNeighbors(entries, index) {
  const { section, columnIndex } = entries[index];
  return entries
    .slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS + 1)
    .filter(
      (other) =>
        other !== entries[index] && other.section === section && other.columnIndex === columnIndex,
    );
}

function scoreContext(entry, neighbors, isPricedMenu) {
  const { section, price, nameLine, name } = entry;
  const vote =
    computeFraction(neighbors, ({ textScore }) => textScore >= DECISIVE_SCORE) -
    computeFraction(neighbors, ({ textScore }) => textScore <= -DECISIVE_SCORE);
  const lacksPrice = isPricedMenu && price === null;
  const facts = {
    isUnderDrinksHeading: section.kind === 'drinks',
    isUnderOwnDrinksHeading: section.kind === 'drinks' && !section.isInherited,
    isUnderOtherHeading: section.kind === 'food' || section.kind === 'extras',
    lacksPrice,
    isIsolated: lacksPrice && neighbors.length === 0,
    isIllegible: nameLine.confidence < MIN_LEGIBLE_CONFIDENCE || /^[a-z]{1,2}$/i.test(name),
  };
  return sumWeights(CONTEXT_WEIGHTS, facts) + NEIGHBOR_WEIGHT * vote;
}

/** Returns `entries` with `confidence`, from 0 to 1. */
function addConfidences(entries) {
  const isPricedMenu = computeFraction(entries, (entry) => entry.price !== null) > 0.5;
  const scoredEntries = entries.map((entry) => ({
    ...entry,
    textScore: sumWeights(TEXT_WEIGHTS, collectEvidence(entry)),
  }));
  return scoredEntries.map((entry, index) => {
    const contextScore = scoreContext(entry, listNeighbors(scoredEntries, index), isPricedMenu);
    return { ...entry, confidence: 1 / (1 + Math.exp(-(PRIOR + entry.textScore + contextScore))) };
  });
}

module.exports = { addConfidences };
