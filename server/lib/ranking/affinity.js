// Scores an item by its resemblance to single logged drinks. The taste model needs many ratings to
// separate its effects, so this term decides for a short history and fades as the history grows.
const { isRated, measureLiking } = require('./ratingScale');
const { CLOSE_RELATIONS, DISTANT_RELATIONS, MODERATE_RELATIONS } = require('./relations');

const SIMILARITY_LEVELS = [
  { relations: CLOSE_RELATIONS, similarity: 1 },
  { relations: MODERATE_RELATIONS, similarity: 0.6 },
  { relations: DISTANT_RELATIONS, similarity: 0.25 },
];

// In standard deviations of the user's ratings.
const MAX_AFFINITY = 1.5;
const ZERO_WEIGHT_RATING_COUNT = 20;

// Between a liked and a disliked relative, an item still beats one that resembles neither.
const DISLIKE_FACTOR = 0.5;

function measureSimilarity(item, drink) {
  const level = SIMILARITY_LEVELS.find(({ relations }) =>
    relations.some((relate) => relate(item, drink)),
  );
  return level?.similarity ?? 0;
}

/** Returns the weighted sum of the largest positive and negative effect in `history`. */
function scoreAffinity({ item, loggedDrink }, history) {
  const weight = MAX_AFFINITY * (1 - history.filter(isRated).length / ZERO_WEIGHT_RATING_COUNT);
  if (weight <= 0) return 0;
  const effects = loggedDrink
    ? [measureLiking(loggedDrink)]
    : history.map((drink) => measureSimilarity(item, drink) * measureLiking(drink));
  return weight * (Math.max(0, ...effects) + DISLIKE_FACTOR * Math.min(0, ...effects));
}

module.exports = { scoreAffinity };
