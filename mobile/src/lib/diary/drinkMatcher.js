// The rule that decides when two drinks are the same.
import { buildNameKey } from '@aftersip/common/text';
import { groupBy } from '../arrays';

function getProducerKey({ producer }) {
  return buildNameKey(producer ?? '');
}

/**
 * Indexes `drinks` (anything with `name` and `producer`). Two drinks are the same when both
 * fields agree; a missing producer matches when only one indexed drink has that name.
 */
export function createDrinkMatcher(drinks) {
  const drinksByName = groupBy(drinks, ({ name }) => buildNameKey(name));

  function findMatch(candidate) {
    const sameNameDrinks = drinksByName.get(buildNameKey(candidate.name)) ?? [];
    const producerKey = getProducerKey(candidate);
    const exactMatch = sameNameDrinks.find((drink) => getProducerKey(drink) === producerKey);
    if (exactMatch) return exactMatch;
    if (sameNameDrinks.length !== 1) return null;

    const [onlyDrink] = sameNameDrinks;
    return producerKey === '' || getProducerKey(onlyDrink) === '' ? onlyDrink : null;
  }

  return { findMatch };
}
