// Estimates the probability that each entry is a drink on offer. Two things must hold: it is an
// item of the menu and not a slogan or a stray description, and that item is a drink and not food.
const { computeFraction } = require('../../text/statistics');
const { collectEvidence } = require('./evidence');
const { listIrregularities } = require('./irregularities');
const { listNeighbors } = require('./neighbors');

// All priors and weights are log-odds.
const DRINK_PRIOR = -1;
const TEXT_WEIGHTS = {
  namesDrink: 2,
  mayNameDrink: 0.75,
  isKnownDrink: 1,
  describesDrink: 1,
  describesAlcohol: 1,
  hasAbv: 4,
  hasVolume: 1.5,
  hasPrintedStyle: 3,
  hasCompany: 2,
  describesFood: -2.5,
  hasFoodModifier: -2.5,
  isDish: -5,
  isExtra: -7,
};
const SECTION_WEIGHTS = { drinks: 2.25, food: -3.5, extras: -3.5 };
const INHERITED_SECTION_WEIGHT = 1.25;
// The weights of a unanimous vote by the neighbouring entries, and by all entries of the menu.
const NEIGHBOR_WEIGHT = 2;
const MENU_WEIGHT = 1;
// An entry whose text scores this much, in either direction, casts a vote.
const DECISIVE_SCORE = 1.5;

const ITEM_PRIOR = 4;
const IRREGULARITY_WEIGHTS = {
  lacksPrice: -1.5,
  lacksDetails: -1.25,
  hasOtherCase: -1,
  hasOtherSize: -1.75,
  isIsolated: -3.25,
  isSentence: -2.75,
  hasHeadingWords: -1.5,
  isIllegible: -3,
  isFragment: -4.5,
};

const toProbability = (logOdds) => 1 / (1 + Math.exp(-logOdds));

function sumWeights(weights, facts) {
  return Object.keys(weights).reduce((sum, fact) => (facts[fact] ? sum + weights[fact] : sum), 0);
}

/** Returns a number from -1 (all of `entries` are food) to 1 (all are drinks). */
function countVotes(entries) {
  return (
    computeFraction(entries, ({ textScore }) => textScore >= DECISIVE_SCORE) -
    computeFraction(entries, ({ textScore }) => textScore <= -DECISIVE_SCORE)
  );
}

function getSectionWeight({ kind, isInherited }) {
  return isInherited ? INHERITED_SECTION_WEIGHT : (SECTION_WEIGHTS[kind] ?? 0);
}

/** Returns `entries` with their `evidence` and `confidence`, from 0 to 1. */
function addConfidences(entries) {
  const irregularities = listIrregularities(entries);
  const scoredEntries = entries.map((entry) => {
    const evidence = collectEvidence(entry);
    return { ...entry, evidence, textScore: sumWeights(TEXT_WEIGHTS, evidence) };
  });
  const menuScore = DRINK_PRIOR + MENU_WEIGHT * countVotes(scoredEntries);

  return scoredEntries.map((entry, index) => {
    const neighborScore = NEIGHBOR_WEIGHT * countVotes(listNeighbors(scoredEntries, index));
    const drinkScore =
      menuScore + neighborScore + getSectionWeight(entry.section) + entry.textScore;
    const itemScore = ITEM_PRIOR + sumWeights(IRREGULARITY_WEIGHTS, irregularities[index]);
    return { ...entry, confidence: toProbability(drinkScore) * toProbability(itemScore) };
  });
}

module.exports = { addConfidences };
