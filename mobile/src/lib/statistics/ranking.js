// Ranks drinks, styles and producers by their ratings.
import { buildNameKey } from '@aftersip/common/text';
import { findPartitionIndex } from '../arrays';
import { calculateAverage } from '../diary/ratings';
import { mergeTotals } from './totals';

// The rounded average is compared, because it is what the user sees; more ratings win a tie.
function compareTotals(left, right) {
  return calculateAverage(right) - calculateAverage(left) || right.ratingCount - left.ratingCount;
}

/** Returns the best `limit` of `totals`, each with its `average`, without sorting the rest. */
export function rankByRating(totals, limit) {
  const best = [];
  for (const total of totals) {
    if (total.ratingCount === 0) continue;
    if (best.length === limit && compareTotals(best[limit - 1], total) <= 0) continue;
    const index = findPartitionIndex(best, (other) => compareTotals(other, total) <= 0);
    best.splice(index, 0, total);
    if (best.length > limit) best.pop();
  }
  return best.map((total) => ({ ...total, average: calculateAverage(total) }));
}

/** Ranks the values of the drink field `fieldName`, merging different spellings of a value. */
export function rankFieldValues(drinkTotals, fieldName, limit) {
  const getValue = (drink) => drink[fieldName];
  // Merging equal spellings first leaves few values to fold.
  const spellingTotals = mergeTotals(drinkTotals, getValue).filter(({ drink }) => getValue(drink));
  const valueTotals = mergeTotals(spellingTotals, (drink) => buildNameKey(getValue(drink)));
  return rankByRating(valueTotals, limit).map((total) => ({
    ...total,
    name: getValue(total.drink),
  }));
}
