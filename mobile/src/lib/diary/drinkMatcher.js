// The rule that decides when two drinks are the same.
import { buildNameKey } from '@aftersip/common/text';

function getProducerKey({ producer }) {
  return buildNameKey(producer ?? '');
}

/** Returns a key that is equal for drinks whose name and producer both agree. */
export function buildDrinkKey(drink) {
  return `${buildNameKey(drink.name)}\n${getProducerKey(drink)}`;
}

/**
 * Indexes `drinks` (anything with `name` and `producer`). Two drinks are the same when both
 * fields agree; a missing producer matches when only one indexed drink has that name.
 */
export function createDrinkMatcher(drinks) {
  const firstDrinkByKey = new Map();
  // The value is null for a name that several drinks have.
  const onlyDrinkByName = new Map();

  function addDrink(drink) {
    const drinkKey = buildDrinkKey(drink);
    if (!firstDrinkByKey.has(drinkKey)) firstDrinkByKey.set(drinkKey, drink);
    const nameKey = buildNameKey(drink.name);
    onlyDrinkByName.set(nameKey, onlyDrinkByName.has(nameKey) ? null : drink);
  }

  function findMatch(candidate) {
    const exactMatch = firstDrinkByKey.get(buildDrinkKey(candidate));
    if (exactMatch) return exactMatch;

    const onlyDrink = onlyDrinkByName.get(buildNameKey(candidate.name));
    if (!onlyDrink) return null;
    return getProducerKey(candidate) === '' || getProducerKey(onlyDrink) === '' ? onlyDrink : null;
  }

  drinks.forEach(addDrink);
  return { addDrink, findMatch };
}
