// Suggests places for the tasting editor.
import { foldText } from '@aftersip/common/text';

const MAX_SUGGESTIONS = 5;
const MAX_SCANNED_TASTINGS = 2000;

/** Returns the most recent distinct locations that contain `query`, other than `query` itself. */
export function findRecentLocations(sortedTastings, query) {
  const foldedQuery = foldText(query.trim());
  const locationsByKey = new Map();
  for (const { location } of sortedTastings.slice(0, MAX_SCANNED_TASTINGS)) {
    if (location === null) continue;
    const key = foldText(location);
    if (key === foldedQuery || !key.includes(foldedQuery) || locationsByKey.has(key)) continue;
    locationsByKey.set(key, location);
    if (locationsByKey.size === MAX_SUGGESTIONS) break;
  }
  return [...locationsByKey.values()];
}
