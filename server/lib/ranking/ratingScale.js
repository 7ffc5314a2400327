// Interprets ratings on the user's own scale: a 7 is praise from one user and not from another.
const { MIN_SOLID_RATING } = require('@aftersip/common/picks');

const NEUTRAL_RATING = 6.5;
const MIN_LIKED_RATING = 7;

// A rating this far from NEUTRAL_RATING is a full like or dislike.
const FULL_LIKING_DISTANCE = 2;

// Choosing a drink and logging it is weak evidence of liking it.
const UNRATED_LIKING = 0.4;

// The mean and the variance start from these pseudo-observations, so that a single 9 is above the
// user's mean and a single 3 is below it.
const NEUTRAL_RATING_COUNT = 2;
const DEFAULT_VARIANCE = 1;

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns a function from a rating to its standard score among `ratings`. */
function createStandardizer(ratings) {
  const mean =
    (sumValues(ratings) + NEUTRAL_RATING * NEUTRAL_RATING_COUNT) /
    (ratings.length + NEUTRAL_RATING_COUNT);
  const squaredDeviations = ratings.map((rating) => (rating - mean) ** 2);
  const variance = (sumValues(squaredDeviations) + DEFAULT_VARIANCE) / (ratings.length + 1);
  return (rating) => (rating - mean) / Math.sqrt(variance);
}

function isRated({ rating }) {
  return rating !== null;
}

function isLiked(profile) {
  return isRated(profile) && profile.rating >= MIN_LIKED_RATING;
}

function isRatedLow(profile) {
  return isRated(profile) && profile.rating < MIN_SOLID_RATING;
}

/** Returns a value from -1 for a disliked drink to 1 for a liked one. */
function measureLiking(profile) {
  if (!isRated(profile)) return UNRATED_LIKING;
  return Math.min(Math.max((profile.rating - NEUTRAL_RATING) / FULL_LIKING_DISTANCE, -1), 1);
}

module.exports = { createStandardizer, isLiked, isRated, isRatedLow, measureLiking };
