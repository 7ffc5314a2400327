// Decides which drink each row is about. The result does not depend on the order of the rows, so a
// second import of a file resolves every row as the first one did.
import { groupBy } from '../arrays';
import { buildDrinkKey, createDrinkMatcher } from '../diary/drinkMatcher';
import { pairDrinks } from './pairing';

function buildCandidate(rows) {
  const [{ drink, drinkNumber }] = rows;
  const findValue = (field) => rows.find((row) => row.drink[field] !== null)?.drink[field] ?? null;
  return {
    ...drink,
    style: findValue('style'),
    origin: findValue('origin'),
    abv: findValue('abv'),
    tags: [...new Set(rows.flatMap((row) => row.drink.tags))],
    isFavorite: rows.some((row) => row.drink.isFavorite),
    drinkNumber,
    rows,
  };
}

/**
 * `storedEntities` are drinks or wishlist items, and `createEntity(candidate)` builds a new one.
 * Returns `{ newEntities, idsByRow }`.
 */
export function resolveDrinks(rows, storedEntities, createEntity) {
  // The app's own export numbers its drinks, which keeps those with equal names apart.
  const rowGroups = groupBy(rows, (row) => `${row.drinkNumber} ${buildDrinkKey(row.drink)}`);
  const candidates = [...rowGroups.values()]
    .map(buildCandidate)
    .sort((left, right) => left.drinkNumber - right.drinkNumber);
  const isIdentified = ({ producer, drinkNumber }) => producer !== null || drinkNumber > 0;

  const matcher = createDrinkMatcher(storedEntities);
  const newEntitiesByCandidate = new Map();
  const idsByRow = new Map();

  function assignEntity(candidate, match) {
    const entity = match ?? createEntity(candidate);
    if (!match) {
      newEntitiesByCandidate.set(candidate, entity);
      matcher.addDrink(entity);
    }
    candidate.rows.forEach((row) => idsByRow.set(row, entity.id));
  }

  const identifiedCandidates = candidates.filter(isIdentified);
  const pairs = pairDrinks(storedEntities, identifiedCandidates);
  for (const candidate of identifiedCandidates) assignEntity(candidate, pairs.get(candidate));
  // These come last, when it is known how many drinks have each name.
  for (const candidate of candidates) {
    if (!isIdentified(candidate)) assignEntity(candidate, matcher.findMatch(candidate));
  }
  const newEntities = candidates.flatMap(
    (candidate) => newEntitiesByCandidate.get(candidate) ?? [],
  );
  return { newEntities, idsByRow };
}
