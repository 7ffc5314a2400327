// Chooses the most specific statement about a menu item that is true of the user's history.
const { isGenericNameOf } = require('./names');
const { isLiked, isRated, isRatedLow } = require('./ratingScale');
const {
  CLOSE_RELATIONS,
  DISTANT_RELATIONS,
  MODERATE_RELATIONS,
  listSharedTraits,
  relateByRelatedStyle,
  relateBySmoke,
} = require('./relations');

/** Of the drinks that a relation holds for, cites the most alike, then the best rated. */
function selectCitedDrink(item, drinks) {
  const countSharedTraits = (drink) => listSharedTraits(item, drink).length;
  return drinks.reduce((best, drink) => {
    const advantage =
      countSharedTraits(drink) - countSharedTraits(best) || drink.rating - best.rating;
    return advantage > 0 ? drink : best;
  });
}

function citeDrink(reason, drink) {
  return { ...reason, drink: drink.source.name, rating: drink.rating };
}

/** Returns a reason from the first of `relations` that holds for one of `drinks`, or null. */
function findComparison(item, drinks, relations) {
  for (const relate of relations) {
    const relatedDrinks = drinks.filter((drink) => relate(item, drink));
    if (relatedDrinks.length === 0) continue;
    const drink = selectCitedDrink(item, relatedDrinks);
    // Avoids the tautology "Malbec, like Malbec".
    const isSameName = CLOSE_RELATIONS.includes(relate) && isGenericNameOf(drink, item);
    return citeDrink(isSameName ? { code: 'rated_before' } : relate(item, drink), drink);
  }
  return null;
}

function explainWithoutHistory(item) {
  return { code: item.isClassic ? 'classic' : 'no_history' };
}

/** A close drink that the user disliked says more than a distant one that they liked. */
function explainSolidChoice({ item }, history) {
  const likedDrinks = history.filter(isLiked);
  const ratedDrinks = history.filter(isRated);
  const comparison =
    findComparison(item, likedDrinks, CLOSE_RELATIONS) ??
    findComparison(item, ratedDrinks, CLOSE_RELATIONS) ??
    findComparison(item, likedDrinks, MODERATE_RELATIONS) ??
    findComparison(item, ratedDrinks, MODERATE_RELATIONS) ??
    findComparison(item, likedDrinks, DISTANT_RELATIONS);
  return comparison ?? explainWithoutHistory(item);
}

function explainNewChoice({ item, newStyle, newCollection }, history) {
  if (history.length === 0) return explainWithoutHistory(item);
  const likedDrinks = history.filter(isLiked);
  const relative = findComparison(item, likedDrinks, [relateByRelatedStyle, relateBySmoke]);
  if (newStyle && relative) {
    const { drink, rating } = relative;
    return { code: 'new_related_style', style: newStyle, drink, rating };
  }
  if (newCollection) return { code: 'new_collection', collection: newCollection };
  if (newStyle) return { code: 'new_style', style: newStyle };
  const comparison = findComparison(item, likedDrinks, [...CLOSE_RELATIONS, ...MODERATE_RELATIONS]);
  return comparison ?? { code: 'not_logged' };
}

/** Returns `{ code, ...values }` as common/reasons.js defines them. */
function explainCandidate(candidate, history, mode) {
  const { loggedDrink } = candidate;
  if (loggedDrink && isRated(loggedDrink)) return citeDrink({ code: 'rated_before' }, loggedDrink);
  if (loggedDrink) return { code: 'logged_before', drink: loggedDrink.source.name };
  return mode === 'new'
    ? explainNewChoice(candidate, history)
    : explainSolidChoice(candidate, history);
}

/** The leading pick is a recommendation, so it is never compared to a drink rated low. */
function explainLeadingCandidate(candidate, history, mode) {
  if (mode === 'new') return candidate.reason;
  const citableDrinks = history.filter((drink) => !isRatedLow(drink));
  return explainCandidate(candidate, citableDrinks, mode);
}

module.exports = { explainCandidate, explainLeadingCandidate };
