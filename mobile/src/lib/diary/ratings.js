// Ratings derived from a list of tastings.

/** Returns the mean rounded to one decimal, or null when `ratingCount` is 0. */
export function calculateAverage({ ratingSum, ratingCount }) {
  return ratingCount === 0 ? null : Math.round((ratingSum * 10) / ratingCount) / 10;
}

function sumRatings(tastings) {
  let ratingSum = 0;
  let ratingCount = 0;
  for (const { rating } of tastings) {
    if (rating === null) continue;
    ratingSum += rating;
    ratingCount += 1;
  }
  return { ratingSum, ratingCount };
}

export function getAverageRating(tastings) {
  return calculateAverage(sumRatings(tastings));
}

/** `tastings` is sorted newest first. */
export function findLatestRatedTasting(tastings) {
  return tastings.find(({ rating }) => rating !== null);
}
