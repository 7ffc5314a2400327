// What a Smart Pick request tells the server about the diary.
import { MAX_CONTEXT_DRINKS } from '@aftersip/common/limits';
import { getAverageRating } from '../diary/ratings';

/** Notes, locations, prices and dates are deliberately absent: they never leave the device. */
export function buildPickContext(recentEntries, collectionsById) {
  return recentEntries.slice(0, MAX_CONTEXT_DRINKS).map(({ drink, tastings }) => ({
    name: drink.name,
    collection: collectionsById.get(drink.collectionId).name,
    averageRating: getAverageRating(tastings),
    style: drink.style,
    producer: drink.producer,
    abv: drink.abv,
  }));
}
