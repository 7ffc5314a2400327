// Looks a menu item up in the user's history: whether it is logged, and what about it is new.

function hasSameName(left, right) {
  return left.fullNameKeys.includes(right.nameKey) || right.fullNameKeys.includes(left.nameKey);
}

/** Returns the logged drink that `item` is. A missing producer matches a unique name. */
function findLoggedDrink(item, history) {
  const namesakes = history.filter((drink) => hasSameName(item, drink));
  const exactMatch = namesakes.find((drink) => drink.producerKey === item.producerKey);
  if (exactMatch || namesakes.length !== 1) return exactMatch ?? null;
  return item.producerKey && namesakes[0].producerKey ? null : namesakes[0];
}

/** Returns the collection of `item` if no logged drink belongs to it, or null. */
function findNewCollection({ collection }, history) {
  const isLogged = history.some((drink) =>
    [drink.collection, drink.source.collection].includes(collection),
  );
  return isLogged || collection === 'Other' ? null : collection;
}

/** Returns the style of `item` if no logged drink has it or even mentions it, or null. */
function findNewStyle(item, history) {
  const style = item.styles[0] ?? item.source.style ?? null;
  const isLogged = history.some(
    (drink) =>
      drink.mentionedStyles.includes(style) ||
      drink.styleKey.includes(item.styleKey) ||
      (item.styles.length === 0 && drink.nameKey.includes(item.styleKey)),
  );
  return isLogged ? null : style;
}

module.exports = { findLoggedDrink, findNewCollection, findNewStyle };
