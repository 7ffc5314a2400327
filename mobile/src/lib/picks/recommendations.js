// The server knows only the most recent drinks, so its order is corrected with the whole diary.
import { MAX_ALTERNATIVES, MIN_SOLID_RATING } from '@aftersip/common/picks';

function buildHistoryReason({ name, averageRating }) {
  if (averageRating === null) return { code: 'logged_before', drink: name };
  return { code: 'rated_before', drink: name, rating: averageRating };
}

function isExcludedByMode({ averageRating }, mode) {
  return mode === 'new' || (averageRating !== null && averageRating < MIN_SOLID_RATING);
}

/**
 * `findLoggedDrink(item)` returns `{ name, averageRating }` or null. Returns `{ choice,
 * alternatives, menuItems }`, in which the drinks that `mode` excludes come last.
 */
export function buildRecommendations(rankedItems, mode, findLoggedDrink) {
  const preferredItems = [];
  const excludedItems = [];
  for (const item of rankedItems) {
    const drink = findLoggedDrink(item);
    const group = drink && isExcludedByMode(drink, mode) ? excludedItems : preferredItems;
    group.push(drink ? { ...item, reason: buildHistoryReason(drink) } : item);
  }
  const menuItems = [...preferredItems, ...excludedItems];
  return {
    choice: menuItems[0],
    alternatives: menuItems.slice(1, 1 + MAX_ALTERNATIVES),
    menuItems,
  };
}
