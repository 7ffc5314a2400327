// Orders a menu for one user by the ratings that they gave to drinks of the same style.
const { describeDrink } = require('../knowledge');

const NEUTRAL_RATING = 6;

function scoreItem(item, history, mode) {
  const { styles, isClassic } = describeDrink(item);
  const [style] = styles;
  const match = history.find((drink) => style && drink.styles.includes(style));
  if (mode === 'new' && style && !match) return { score: 1, reason: { code: 'new_style', style } };
  if (mode === 'new' || !match?.averageRating) {
    return { score: 0, reason: { code: isClassic ? 'classic' : 'no_history' } };
  }
  const reason = { code: 'same_style', style, drink: match.name, rating: match.averageRating };
  return { score: match.averageRating - NEUTRAL_RATING, reason };
}

/** Returns every item as a pick with a reason, best first. */
function rankMenu({ items, context, mode }) {
  const history = context.map((drink) => ({ ...drink, ...describeDrink(drink) }));
  return items
    .map((item) => ({ item, ...scoreItem(item, history, mode) }))
    .sort((left, right) => right.score - left.score)
    .map(({ item: { description, confidence, ...fields }, reason }) => ({ ...fields, reason }));
}

module.exports = { rankMenu };
