// Chooses the most specific statement about a menu item that is true of the user's history.
const { isLiked, isRated } = require('./ratingScale');
const {
  STRONG_RELATIONS,
  WEAK_RELATIONS,
  listSharedTraits,
  relateByFamily,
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
    return citeDrink(relate(item, drink), drink);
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
    findComparison(item, likedDrinks, STRONG_RELATIONS) ??
    findComparison(item, ratedDrinks, STRONG_RELATIONS) ??
    findComparison(item, likedDrinks, WEAK_RELATIONS);
  return comparison ?? explainWithoutHistory(item);
}

function explainNewChoice({ item, newStyle, newCollection }, history) {
  if (history.length === 0) return explainWithoutHistory(item);
  if (newCollection) return { code: 'new_collection', collection: newCollection };
  const likedDrinks = history.filter(isLiked);
  if (!newStyle)
    return findComparison(item, likedDrinks, STRONG_RELATIONS) ?? { code: 'not_logged' };
  const comparison = findComparison(item, likedDrinks, [relateByFamily]);
  return comparison
    ? { ...comparison, code: 'new_related_style' }
    : { code: 'new_style', style: newStyle };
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

module.exports = { explainCandidate };
