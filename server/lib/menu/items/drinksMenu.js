// Decides whether a menu offers drinks at all. Food is often named after one: "Rum Raisin".
const { isFlavor } = require('../lines/wording');

const MIN_MENU_CONFIDENCE = 0.7;
const MIN_FLAVOR_LIST_FRACTION = 1 / 3;
const MIN_FLAVOR_LIST_COUNT = 3;
// With fewer drinks than this, a name that only mentions a drink is more likely a dish.
const MIN_DRINK_FRACTION = 1 / 3;

function isFlavorList(entries) {
  const minCount = Math.max(MIN_FLAVOR_LIST_COUNT, MIN_FLAVOR_LIST_FRACTION * entries.length);
  return entries.filter(({ name }) => isFlavor(name)).length >= minCount;
}

const isLikelyDrink = ({ confidence, section, price }) =>
  confidence >= MIN_MENU_CONFIDENCE || (section.kind === 'drinks' && price !== null);

const isPrintedAsDrink = ({ section, evidence }) =>
  section.kind === 'drinks' || evidence.hasAbv || evidence.hasVolume;

/** Returns whether `drinks`, a subset of the menu's `entries`, are evidence of a drinks menu. */
function isDrinksMenu(drinks, entries) {
  const likelyDrinks = drinks.filter(isLikelyDrink);
  if (likelyDrinks.length === 0) return false;
  if (likelyDrinks.some(isPrintedAsDrink)) return true;

  // A heading such as "Syrups" accounts for the entries under it.
  const unclassifiedEntries = entries.filter((entry) => entry.section.kind === null);
  if (isFlavorList(unclassifiedEntries)) return false;
  return (
    drinks.length >= MIN_DRINK_FRACTION * entries.length ||
    likelyDrinks.some(({ evidence }) => evidence.endsWithDrink)
  );
}

module.exports = { isDrinksMenu };
