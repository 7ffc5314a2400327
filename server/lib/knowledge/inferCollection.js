// Decides a drink's collection by a weighted vote of the terms in its fields.
const { SPIRIT_COLLECTIONS } = require('@aftersip/common/collections');
const { getStyle, getStyleLineage } = require('./catalog');
const { isDrinkNoun } = require('./fieldMatches');
const { matchIngredients } = require('./terms');

const FIELD_WEIGHTS = { style: 5, name: 4, heading: 3, producer: 3, description: 1.5 };
const KIND_WEIGHTS = { style: 1, collection: 1, producer: 0.9, region: 0.7 };
const AMBIGUOUS_FACTOR = 0.4;
const INEXACT_FACTOR = 0.7;

// In "Coffee Stout" and "Bourbon Vanilla Tea" only the last noun says what the drink is.
const MODIFIER_FACTOR = 0.4;

const COCKTAIL_BASE_COLLECTIONS = [...SPIRIT_COLLECTIONS, 'Coffee', 'Tea'];
const MIN_RECIPE_PARTS = 3;

function isSpirit({ entry }) {
  return SPIRIT_COLLECTIONS.includes(entry.collection) && entry.kind !== 'region';
}

function countVotes(matches) {
  const nameNouns = matches.filter((match) => match.field === 'name' && isDrinkNoun(match));
  const headNoun = nameNouns.findLast((match) => !match.isAmbiguous);
  const votes = new Map();
  for (const match of matches) {
    const { collection, kind } = match.entry;
    let weight = FIELD_WEIGHTS[match.field] * KIND_WEIGHTS[kind];
    if (match.isAmbiguous) weight *= AMBIGUOUS_FACTOR;
    if (!match.isExact) weight *= INEXACT_FACTOR;
    if (headNoun && match !== headNoun && nameNouns.includes(match)) weight *= MODIFIER_FACTOR;
    votes.set(collection, (votes.get(collection) ?? 0) + weight);
  }
  return votes;
}

/** Returns whether the description lists a spirit and what it is mixed with. */
function isRecipe(matches, description) {
  const isNamedSpirit = matches.some(
    (match) => match.field !== 'description' && isSpirit(match) && !match.isAmbiguous,
  );
  const parts = matches.filter((match) => match.field === 'description');
  if (isNamedSpirit || !parts.some(isSpirit)) return false;
  const isTastingNote = parts.some(({ entry }) => entry.kind === 'region');
  const drinkCount = new Set(parts.map(({ entry }) => entry.style)).size;
  return !isTastingNote && drinkCount + matchIngredients(description).length >= MIN_RECIPE_PARTS;
}

/** Returns whether the name joins a spirit and a mixer, as "Vodka & Lemonade" does. */
function isSpiritWithMixer(matches) {
  const nameMatches = matches.filter((match) => match.field === 'name');
  const spiritIndex = nameMatches.findIndex((match) => isSpirit(match) && !match.isAmbiguous);
  const mixerIndex = nameMatches.findLastIndex(({ entry }) => getStyle(entry.style)?.isSoftDrink);
  return spiritIndex >= 0 && mixerIndex > spiritIndex;
}

/** Returns whether the name puts a tea before "latte", as "Matcha Vanilla Latte" does. */
function isTeaLatte(matches) {
  const nouns = matches.filter((match) => match.field === 'name' && isDrinkNoun(match));
  const headStyle = nouns.at(-1)?.entry.style;
  const isLatte = Boolean(headStyle) && getStyleLineage(headStyle).includes('Latte');
  return isLatte && nouns.some(({ entry }) => entry.collection === 'Tea');
}

/** Returns the built-in collection that `allMatches` point to, or null. */
function inferCollection(allMatches, description) {
  const matches = allMatches.filter(({ entry }) => entry.collection);
  if (matches.length === 0) return null;
  const [[winner]] = [...countVotes(matches)].sort((left, right) => right[1] - left[1]);
  const headingCollections = matches
    .filter((match) => match.field === 'heading')
    .map(({ entry }) => entry.collection);

  if (isSpiritWithMixer(matches)) return 'Cocktails';
  if (isTeaLatte(matches)) return 'Tea';
  if (headingCollections.includes(winner)) return winner;
  if (headingCollections.includes('Cocktails') && COCKTAIL_BASE_COLLECTIONS.includes(winner)) {
    return 'Cocktails';
  }
  return winner !== 'Beer' && isRecipe(matches, description) ? 'Cocktails' : winner;
}

module.exports = { inferCollection };
