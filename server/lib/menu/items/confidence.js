// Estimates the probability that each entry is a drink, from its own text and its surroundings.
const { computeFraction, computeMedian } = require('../../text/statistics');
const { collectEvidence } = require('./evidence');
const { listNeighbors } = require('./neighbors');

// All weights are log-odds.
const PRIOR = -1;
const TEXT_WEIGHTS = {
  namesDrink: 2,
  mayNameDrink: 0.75,
  isKnownDrink: 1,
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
  isUnderOwnDrinksHeading: 1.25,
  isUnderOtherHeading: -3.5,
  isBareAmongDetailed: -1.5,
  isBareAndIsolated: -3,
  isUnpricedSmallPrint: -2.5,
  isUnpricedSentence: -2.5,
  isIllegible: -3,
};
// The weights of a unanimous vote by the neighbouring entries, and by all entries of the menu.
const NEIGHBOR_WEIGHT = 2;
const MENU_WEIGHT = 1;
// An entry whose own score reaches this, in either direction, casts a vote.
const DECISIVE_SCORE = 1.5;
const MIN_LEGIBLE_CONFIDENCE = 0.65;
const SMALL_PRINT_RATIO = 0.85;
// In lines of text.
const ISOLATING_GAP = 1.5;

function sumWeights(weights, facts) {
  return Object.entries(weights).reduce(
    (sum, [fact, weight]) => (facts[fact] ? sum + weight : sum),
    0,
  );
}

/** Returns a number from -1 (all of `entries` are food) to 1 (all are drinks). */
function countVotes(entries) {
  return (
    computeFraction(entries, ({ textScore }) => textScore >= DECISIVE_SCORE) -
    computeFraction(entries, ({ textScore }) => textScore <= -DECISIVE_SCORE)
  );
}

const isUnpriced = (entry) => entry.price === null && entry.abv === null;
const isBare = (entry) => isUnpriced(entry) && !entry.description;

function collectContext(entry, next, menu) {
  const { section, nameLine, name } = entry;
  const isFirstInGroup = nameLine.gapAbove >= menu.typicalGap + ISOLATING_GAP;
  const isLastInGroup =
    next?.section !== section ||
    next.columnIndex !== entry.columnIndex ||
    next.nameLine.gapAbove >= menu.typicalGap + ISOLATING_GAP;
  return {
    isUnderDrinksHeading: section.kind === 'drinks',
    isUnderOwnDrinksHeading: section.kind === 'drinks' && !section.isInherited,
    isUnderOtherHeading: section.kind === 'food' || section.kind === 'extras',
    isBareAmongDetailed: menu.isDetailed && isBare(entry),
    isBareAndIsolated:
      nameLine.isPhotographed &&
      isUnpriced(entry) &&
      isLastInGroup &&
      (isFirstInGroup || entry.neighborCount === 0) &&
      menu.entryCount > 2,
    isUnpricedSmallPrint:
      isUnpriced(entry) && nameLine.fontSize < SMALL_PRINT_RATIO * menu.fontSize,
    isUnpricedSentence: menu.hasShortNames && entry.price === null && nameLine.isProse,
    isIllegible: nameLine.confidence < MIN_LEGIBLE_CONFIDENCE || /^[a-z]{1,2}$/i.test(name),
  };
}

/** Returns `entries` with `confidence`, from 0 to 1. */
function addConfidences(entries) {
  const scoredEntries = entries.map((entry) => ({
    ...entry,
    textScore: sumWeights(TEXT_WEIGHTS, collectEvidence(entry)),
  }));
  const menu = {
    entryCount: entries.length,
    hasShortNames: computeFraction(entries, (entry) => entry.nameLine.isProse) < 0.3,
    isDetailed: computeFraction(entries, isBare) < 0.5,
    fontSize: computeMedian(entries.map((entry) => entry.nameLine.fontSize)),
    typicalGap: computeMedian(entries.map((entry) => entry.nameLine.gapAbove)),
  };
  const baseScore = PRIOR + MENU_WEIGHT * countVotes(scoredEntries);

  return scoredEntries.map((entry, index) => {
    const neighbors = listNeighbors(scoredEntries, index);
    const context = collectContext(
      { ...entry, neighborCount: neighbors.length },
      entries[index + 1],
      menu,
    );
    const score =
      baseScore +
      entry.textScore +
      sumWeights(CONTEXT_WEIGHTS, context) +
      NEIGHBOR_WEIGHT * countVotes(neighbors);
    return { ...entry, confidence: 1 / (1 + Math.exp(-score)) };
  });
}

module.exports = { addConfidences };
