// The figures of the Stats screen, for the tastings of one period.
import { groupBy } from '../arrays';
import { getAverageRating, sumRatings } from '../diary/ratings';
import { rankByRating, rankFieldValues } from './ranking';

const TOP_DRINK_COUNT = 10;
const PALATE_ENTRY_COUNT = 3;

function sumSpendByCurrency(tastings) {
  const spendByCurrency = {};
  for (const { priceMinor, currency } of tastings) {
    if (priceMinor === null) continue;
    spendByCurrency[currency] = (spendByCurrency[currency] ?? 0) + priceMinor;
  }
  return spendByCurrency;
}

function countByCollection(drinkTotals) {
  return [...groupBy(drinkTotals, ({ drink }) => drink.collectionId)]
    .map(([collectionId, group]) => ({
      collectionId,
      tastingCount: group.reduce((sum, { tastingCount }) => sum + tastingCount, 0),
    }))
    .sort((left, right) => right.tastingCount - left.tastingCount);
}

export function summarizeTastings(tastings, drinksById) {
  const drinkTotals = [...groupBy(tastings, ({ drinkId }) => drinkId)].map(([drinkId, group]) => {
    const { ratingSum, ratingCount } = sumRatings(group);
    return { drink: drinksById.get(drinkId), tastingCount: group.length, ratingSum, ratingCount };
  });

  return {
    drinkCount: drinkTotals.length,
    tastingCount: tastings.length,
    spendByCurrency: sumSpendByCurrency(tastings),
    averageRating: getAverageRating(tastings),
    collectionCounts: countByCollection(drinkTotals),
    topDrinks: rankByRating(drinkTotals, TOP_DRINK_COUNT),
    topStyles: rankFieldValues(drinkTotals, 'style', PALATE_ENTRY_COUNT),
    topProducers: rankFieldValues(drinkTotals, 'producer', PALATE_ENTRY_COUNT),
  };
}
