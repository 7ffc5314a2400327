// Orders the candidates of a menu: first by the rules that always hold, then by score.
const { scoreAffinity } = require('./affinity');
const { isRated, isRatedLow } = require('./ratingScale');
const { relateByCloseStyle } = require('./relations');
const { trainTasteModel } = require('./tasteModel');

// No score lifts a candidate above one in an earlier tier.
const TIERS = { novel: 0, regular: 1, softDrink: 2, alcohol: 3, excluded: 4 };

// Adjustments to the predicted score, in standard deviations of the user's ratings.
const CLASSIC_BONUS = 0.1;
const NO_SUPPORT_PENALTY = 0.3;
const UNRECOGNIZED_PENALTY = 0.1;
const ZERO_CONFIDENCE_PENALTY = 1;
const STYLE_VARIANT_PENALTY = 1;

// Above this the parser's confidence varies with wording, which must not reorder real drinks.
const CERTAIN_CONFIDENCE = 0.9;

function selectTier({ item, loggedDrink, newStyle, newCollection }, history, mode) {
  if (loggedDrink && (mode === 'new' || isRatedLow(loggedDrink))) return TIERS.excluded;
  if (item.isAlcoholic && avoidsAlcohol(history)) return TIERS.alcohol;
  if (item.isSoftDrink && !hasOnlySoftDrinks(history)) return TIERS.softDrink;
  if (!loggedDrink && isProbablySoftDrink(item)) return TIERS.softDrink;
  return mode === 'new' && (newStyle || newCollection) ? TIERS.novel : TIERS.regular;
}

function isProbablySoftDrink({ collection, styleKey, source }) {
  return collection === 'Other' && !styleKey && !source.abv;
}

function hasOnlySoftDrinks(history) {
  return history.length > 0 && history.every((drink) => drink.isSoftDrink);
}

/** A history of coffee alone says nothing about alcohol, but one with only mocktails does. */
function avoidsAlcohol(history) {
  return (
    history.some((drink) => drink.isAlcoholFreeVersion) &&
    !history.some((drink) => drink.isAlcoholic)
  );
}

/** Where no rating bears on `item`, a classic beats a known drink, which beats an unknown line. */
function scoreRecognition(item) {
  if (item.isClassic) return CLASSIC_BONUS;
  return item.styleKey || item.producerKey ? 0 : -UNRECOGNIZED_PENALTY;
}

function measureDoubt({ confidence = 1 }) {
  return Math.max(0, 1 - confidence / CERTAIN_CONFIDENCE);
}

function computeScore(candidate, history, mode, model) {
  const { item, loggedDrink, newStyle, reason } = candidate;
  let score =
    loggedDrink && isRated(loggedDrink)
      ? model.standardizeRating(loggedDrink.rating)
      : model.predictScore(item);
  score -= ZERO_CONFIDENCE_PENALTY * measureDoubt(item.source);

  const hasEvidence = 'drink' in reason;
  if (!hasEvidence) score += scoreRecognition(item);
  if (mode === 'solid' && (!hasEvidence || isRatedLow(reason))) score -= NO_SUPPORT_PENALTY;

  // A session IPA is barely new to someone who drinks double IPA.
  const isVariant =
    mode === 'new' && newStyle && history.some((drink) => relateByCloseStyle(item, drink));
  return isVariant ? score - STYLE_VARIANT_PENALTY : score + scoreAffinity(candidate, history);
}

/** A menu can list one drink several times, such as by the glass and by the bottle. */
function moveRepeatsLast(candidates) {
  const firstByKey = new Map();
  const repeats = [];
  for (const candidate of candidates) {
    const key = `${candidate.item.producerKey}:${candidate.item.nameKey}`;
    if (firstByKey.has(key)) repeats.push(candidate);
    else firstByKey.set(key, candidate);
  }
  return [...firstByKey.values(), ...repeats];
}

/** Returns `candidates`, best first. Ties keep the order of the menu. */
function orderCandidates(candidates, history, mode) {
  const model = trainTasteModel(history.filter(isRated));
  const sortedCandidates = candidates
    .map((candidate) => ({
      ...candidate,
      tier: selectTier(candidate, history, mode),
      score: computeScore(candidate, history, mode, model),
    }))
    .sort((left, right) => left.tier - right.tier || right.score - left.score);
  return moveRepeatsLast(sortedCandidates);
}

module.exports = { orderCandidates };
