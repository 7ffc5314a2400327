// Pairs the entities of a file with those already stored. Pairs are one to one, so two entities
// that the file keeps apart are never merged.
import { getId, groupBy } from '../arrays';
import { getWallClockText } from '../dates';
import { buildDrinkKey, createDrinkMatcher } from '../diary/drinkMatcher';

/**
 * Returns a Map from incoming to stored entities. Each of `keyBuilders` in turn pairs the
 * remaining entities that have equal keys, in their order.
 */
export function pairByKeys(storedEntities, incomingEntities, keyBuilders) {
  const pairs = new Map();
  const unpairedEntities = new Set(storedEntities);
  for (const buildKey of keyBuilders) {
    if (unpairedEntities.size === 0 || pairs.size === incomingEntities.length) break;
    const stacksByKey = groupBy([...unpairedEntities].reverse(), buildKey);
    for (const incoming of incomingEntities.filter((entity) => !pairs.has(entity))) {
      const stored = stacksByKey.get(buildKey(incoming))?.pop();
      if (!stored) continue;
      pairs.set(incoming, stored);
      unpairedEntities.delete(stored);
    }
  }
  return pairs;
}

/** Pairs drinks or wishlist items by ID, then by the same-drink rule. */
export function pairDrinks(storedDrinks, incomingDrinks) {
  const pairs = pairByKeys(storedDrinks, incomingDrinks, [getId, buildDrinkKey]);
  const pairedDrinks = new Set(pairs.values());
  const storedMatcher = createDrinkMatcher(storedDrinks);
  const incomingMatcher = createDrinkMatcher(incomingDrinks);
  for (const incoming of incomingDrinks.filter((drink) => !pairs.has(drink))) {
    const stored = storedMatcher.findMatch(incoming);
    // A missing producer matches only if the name is unique on both sides.
    const isMutualMatch = stored !== null && incomingMatcher.findMatch(stored) === incoming;
    if (isMutualMatch && !pairedDrinks.has(stored)) pairs.set(incoming, stored);
  }
  return pairs;
}

/** Ignores the UTC offset, which depends on where the phone was during an import. */
export function buildTastingTimeKey({ drinkId, tastedAt }) {
  return `${drinkId} ${getWallClockText(tastedAt)}`;
}

/** Ignores the currency, which can come from the settings at the time of an import. */
export function buildTastingContentKey({ drinkId, rating, priceMinor, location, notes }) {
  return JSON.stringify([drinkId, rating, priceMinor, location, notes]);
}

export function buildTastingKey(tasting) {
  return buildTastingTimeKey(tasting) + buildTastingContentKey(tasting);
}
