// Ranks drinks, styles and producers by their ratings.
import { buildNameKey } from '@aftersip/common/text';
import { groupBy } from '../arrays';
import { calculateAverage } from '../diary/ratings';

/**
 * Returns the best `limit` of `totals` (`{ ratingSum, ratingCount }`), each with its `average`.
 * The rounded average is compared, because it is what the user sees; more ratings win a tie.
 */
export function rankByRating(totals, limit) {
  return totals
    .filter(({ ratingCount }) => ratingCount > 0)
    .sort(
      (left, right) =>
        calculateAverage(right) - calculateAverage(left) || right.ratingCount - left.ratingCount,
    )
    .slice(0, limit)
    .map((total) => ({ ...total, average: calculateAverage(total) }));
}

/** Ranks the values of the drink field `fieldName`, merging different spellings of a value. */
export function rankFieldValues(drinkTotals, fieldName, limit) {
  const totalsByKey = new Map();
  for (const [name, group] of groupBy(drinkTotals, ({ drink }) => drink[fieldName])) {
    if (name === null) continue;
    const key = buildNameKey(name);
    const total = totalsByKey.get(key) ?? { name, ratingSum: 0, ratingCount: 0 };
    for (const { ratingSum, ratingCount } of group) {
      total.ratingSum += ratingSum;
      total.ratingCount += ratingCount;
    }
    totalsByKey.set(key, total);
  }
  return rankByRating([...totalsByKey.values()], limit);
}
