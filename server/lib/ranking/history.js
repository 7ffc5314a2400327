// Looks a menu item up in the user's history: whether it is logged, and what about it is new.
const { buildNameKey } = require('@aftersip/common/text');

const { hasSameName, isNameVariant } = require('./names');

function listNamesakes(item, history) {
  const namesakes = history.filter((drink) => hasSameName(item, drink));
  return namesakes.length > 0 ? namesakes : history.filter((drink) => isNameVariant(item, drink));
}

/** Returns the logged drink that `item` is. A missing producer matches a unique name. */
function findLoggedDrink(item, history) {
  const namesakes = listNamesakes(item, history);
  const exactMatch = namesakes.find((drink) => drink.producerKey === item.producerKey);
  if (exactMatch || namesakes.length !== 1) return exactMatch ?? null;
  return item.producerKey && namesakes[0].producerKey ? null : namesakes[0];
}

/** Returns `item` with the logged producer that its name starts with, if it has no producer. */
function addLoggedProducer(item, history) {
  if (item.producerKey) return item;
  const words = item.source.name.split(' ');
  const prefixKeys = words.map((_, index) => buildNameKey(words.slice(0, index + 1).join('')));
  const drink = history.find(({ producerKey }) => producerKey && prefixKeys.includes(producerKey));
  return drink ? { ...item, producer: drink.producer, producerKey: drink.producerKey } : item;
}

/** Returns the collection of `item` if no logged drink belongs to it, or null. */
function findNewCollection({ collection }, history) {
  const isLogged = history.some((drink) =>
    [drink.collection, drink.source.collection].includes(collection),
  );
  return isLogged || collection === 'Other' ? null : collection;
}

/**
 * Returns the style of `item`, or null if a logged drink mentions it or may have it: a drink known
 * only as a lager may be a pilsner.
 */
function findNewStyle(item, history) {
  const style = item.styles[0] ?? item.source.style ?? null;
  const isLogged = history.some(
    (drink) =>
      drink.mentionedStyles.includes(style) ||
      item.closeStyles.includes(drink.styles[0]) ||
      drink.styleKey.includes(item.styleKey) ||
      (item.styles.length === 0 && drink.nameKey.includes(item.styleKey)),
  );
  return isLogged ? null : style;
}

module.exports = { addLoggedProducer, findLoggedDrink, findNewCollection, findNewStyle };
