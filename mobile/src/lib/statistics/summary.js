// The figures of the Stats screen, for the tastings of one period.
import { calculateAverage } from '../diary/ratings';
import { rankByRating, rankFieldValues } from './ranking';
import { createTotal, mergeTotals } from './totals';

const TOP_DRINK_COUNT = 10;
const PALATE_ENTRY_COUNT = 3;

// One pass over the tastings; every other figure is derived from the totals per drink.
function accumulateTastings(tastings, drinksById) {
  const totalsByDrinkId = new Map();
  drinksById.forEach((drink, id) => totalsByDrinkId.set(id, createTotal(drink)));
  const spendByCurrency = {};
  for (const { drinkId, rating, priceMinor, currency } of tastings) {
    const total = totalsByDrinkId.get(drinkId);
    total.tastingCount += 1;
    if (rating !== null) {
      total.ratingSum += rating;
      total.ratingCount += 1;
    }
    if (priceMinor !== null)
      spendByCurrency[currency] = (spendByCurrency[currency] ?? 0) + priceMinor;
  }
  const drinkTotals = [...totalsByDrinkId.values()].filter(({ tastingCount }) => tastingCount > 0);
  return { drinkTotals, spendByCurrency };
}

function countByCollection(drinkTotals) {
  return mergeTotals(drinkTotals, ({ collectionId }) => collectionId)
    .map(({ drink, tastingCount }) => ({ collectionId: drink.collectionId, tastingCount }))
    .sort((left, right) => right.tastingCount - left.tastingCount);
}

export function summarizeTastings(tastings, drinksById) {
  const { drinkTotals, spendByCurrency } = accumulateTastings(tastings, drinksById);
  const [grandTotal] = mergeTotals(drinkTotals, () => 'all');
  return {
    drinkCount: drinkTotals.length,
    tastingCount: tastings.length,
    spendByCurrency,
    averageRating: grandTotal ? calculateAverage(grandTotal) : null,
    collectionCounts: countByCollection(drinkTotals),
    topDrinks: rankByRating(drinkTotals, TOP_DRINK_COUNT),
    topStyles: rankFieldValues(drinkTotals, 'style', PALATE_ENTRY_COUNT),
    topProducers: rankFieldValues(drinkTotals, 'producer', PALATE_ENTRY_COUNT),
  };
}
