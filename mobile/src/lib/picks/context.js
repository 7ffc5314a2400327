// What a Smart Pick request tells the server about the diary.
import { MAX_CONTEXT_DRINKS } from '@aftersip/common/limits';
import { getAverageRating } from '../diary/ratings';

/** Notes, locations, prices and dates are deliberately absent: they never leave the device. */
export function buildPickContext(recentEntries, tastings, collectionsById) {
  const drinks = recentEntries.slice(0, MAX_CONTEXT_DRINKS).map(({ drink }) => drink);
  const tastingsByDrinkId = new Map(drinks.map(({ id }) => [id, []]));
  for (const tasting of tastings) tastingsByDrinkId.get(tasting.drinkId)?.push(tasting);

  return drinks.map((drink) => ({
    name: drink.name,
    collection: collectionsById.get(drink.collectionId).name,
    averageRating: getAverageRating(tastingsByDrinkId.get(drink.id)),
    style: drink.style,
    producer: drink.producer,
    abv: drink.abv,
  }));
}
