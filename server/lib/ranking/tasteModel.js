// Predicts how a user would rate a drink, by ridge regression on the drinks that they have rated.
const { listFeatures } = require('./features');
const { createStandardizer } = require('./ratingScale');

const ITERATION_COUNT = 40;

// Limits the influence of one extreme rating.
const MAX_STANDARD_SCORE = 2;

// Default effects describe people who explore a collection, so they reach half of their strength
// only once the user has rated this many drinks in it.
const HALF_STRENGTH_RATING_COUNT = 10;

/** Returns the features of `profile`, with default effects scaled to the user's experience. */
function listScaledFeatures(profile, ratedDrinks) {
  const ratingCount = ratedDrinks.filter((drink) => drink.collection === profile.collection).length;
  const scale = ratingCount / (ratingCount + HALF_STRENGTH_RATING_COUNT);
  return listFeatures(profile).map((feature) => ({
    ...feature,
    defaultEffect: feature.defaultEffect * scale,
  }));
}

function sumEffects(features, coefficients) {
  let total = 0;
  for (const { key, value, defaultEffect } of features) {
    total += value * (defaultEffect + (coefficients.get(key)?.effect ?? 0));
  }
  return total;
}

/** Moves `coefficient.effect` to its optimum given the others, and updates the residuals. */
function updateCoefficient(coefficient) {
  let gradient = -coefficient.effect / coefficient.weight;
  let curvature = 1 / coefficient.weight;
  for (const { sample, value } of coefficient.occurrences) {
    gradient += value * sample.residual;
    curvature += value ** 2;
  }
  const step = gradient / curvature;
  coefficient.effect += step;
  for (const { sample, value } of coefficient.occurrences) sample.residual -= step * value;
}

/** Fits `[{ features, target }]` by coordinate descent. Returns the coefficients by feature key. */
function fitCoefficients(observations) {
  const coefficients = new Map();
  for (const { features, target } of observations) {
    const sample = { residual: target - sumEffects(features, coefficients) };
    for (const { key, value, weight } of features) {
      if (!coefficients.has(key)) coefficients.set(key, { effect: 0, weight, occurrences: [] });
      coefficients.get(key).occurrences.push({ sample, value });
    }
  }
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    for (const coefficient of coefficients.values()) updateCoefficient(coefficient);
  }
  return coefficients;
}

/** Both returned functions give a standard score: 0 is the user's mean rating. */
function trainTasteModel(ratedDrinks) {
  const standardizeRating = createStandardizer(ratedDrinks.map((drink) => drink.rating));
  const coefficients = fitCoefficients(
    ratedDrinks.map((drink) => ({
      features: listScaledFeatures(drink, ratedDrinks),
      target: Math.min(
        Math.max(standardizeRating(drink.rating), -MAX_STANDARD_SCORE),
        MAX_STANDARD_SCORE,
      ),
    })),
  );

  function predictScore(profile) {
    return sumEffects(listScaledFeatures(profile, ratedDrinks), coefficients);
  }

  return { predictScore, standardizeRating };
}

module.exports = { trainTasteModel };
