// Counts of tastings and ratings, for one drink or for a group of drinks.

export function createTotal(drink) {
  return { drink, tastingCount: 0, ratingSum: 0, ratingCount: 0 };
}

/** Adds up the totals whose drinks have the same key. Each sum keeps its group's first drink. */
export function mergeTotals(totals, getDrinkKey) {
  const sumsByKey = new Map();
  for (const { drink, tastingCount, ratingSum, ratingCount } of totals) {
    const key = getDrinkKey(drink);
    if (!sumsByKey.has(key)) sumsByKey.set(key, createTotal(drink));
    const sum = sumsByKey.get(key);
    sum.tastingCount += tastingCount;
    sum.ratingSum += ratingSum;
    sum.ratingCount += ratingCount;
  }
  return [...sumsByKey.values()];
}
