// Collects what the text of one entry says about whether it is a drink.
const { ALCOHOLIC_COLLECTIONS } = require('@aftersip/common/collections');
const { findDrinkWords } = require('../headings');
const { isCompany } = require('../lines/details');
const {
  CONNECTORS,
  COOKING_PREPOSITIONS,
  DESSERTS_IN_DRINK_NAMES,
  EXTRAS,
  FOODS,
  findTerms,
  listUncoveredWords,
} = require('../vocabulary');

function findDrinkTerms(text) {
  const nouns = findDrinkWords(text).map(({ collections, start, end }) => ({
    kind: 'collection',
    collection: collections[0] ?? 'Other',
    isExact: true,
    isAmbiguous: false,
    start,
    end,
  }));
  return [...findTerms(text).filter((term) => term.collection), ...nouns];
}

/** Leaves out the wine of "Brasato al Barolo", and places that name dishes as often as drinks. */
function findNameTerms(name) {
  const terms = findDrinkTerms(name).filter((term) => term.kind !== 'region' || term.style);
  const firstStart = Math.min(...terms.map((term) => term.start));
  const isSauce = COOKING_PREPOSITIONS.findPhrases(name).some(
    ({ start, end }) => start > 0 && end + 1 === firstStart,
  );
  return isSauce ? [] : terms;
}

/** Returns the food words of `text` that are not part of one of `drinkTerms`. */
function findFoods(text, drinkTerms) {
  return [...FOODS.findPhrases(text), ...FOODS.findCompounds(text)].filter(
    (food) =>
      !drinkTerms.some(
        (term) =>
          term.isExact && !term.isAmbiguous && term.start <= food.start && food.end <= term.end,
      ),
  );
}

/**
 * Returns whether one of `spans` is what `name` denotes. It is not in "Chocolate Cake Stout", where
 * a drink follows directly, but it is in "Beer Can Chicken" and "Mussels in White Wine".
 */
function isHeadNoun(name, spans, drinkTerms) {
  if (spans.length === 0) return false;
  const end = Math.max(...spans.map((span) => span.end));
  return !drinkTerms.some(
    (term) => term.end > end && !CONNECTORS.occursIn(name.slice(end, term.start)),
  );
}

/** Returns whether `name` is a drink with something added: "Latte with Oat Milk". */
function isDrinkWithAddition(name, [addition], drinkTerms) {
  return drinkTerms.some((term) => CONNECTORS.occursIn(name.slice(term.end, addition.start)));
}

/** Cocktails, beers and milkshakes are often named after desserts: "Apple Pie". */
function isFlavorName(food, { collections, isInherited }) {
  const hasInventedNames =
    !isInherited && ['Cocktails', 'Beer', 'Other'].includes(collections.join());
  return hasInventedNames && DESSERTS_IN_DRINK_NAMES.keys.has(food.key);
}

/** Under "Cocktails", an entry that is made with a spirit is a drink whatever its name. */
function hasCocktailRecipe({ collections, isInherited }, detailTerms) {
  const isSpirit = (term) => !term.isAmbiguous && ['Whisky', 'Spirits'].includes(term.collection);
  return !isInherited && collections.join() === 'Cocktails' && detailTerms.some(isSpirit);
}

/** Returns the facts about `entry` that tell a drink from a dish. */
function collectEvidence(entry) {
  const { name, description } = entry;
  const nameTerms = findNameTerms(name);
  const detailTerms = findDrinkTerms(description);
  const foods = hasCocktailRecipe(entry.section, detailTerms)
    ? []
    : findFoods(name, nameTerms).filter((food) => !isFlavorName(food, entry.section));
  const extras = EXTRAS.findPhrases(name);
  const isDish = isHeadNoun(name, foods, nameTerms);
  const isWholeName = nameTerms.length > 0 && listUncoveredWords(name, nameTerms).length === 0;
  const certainDetailTerms = detailTerms.filter((term) => !term.isAmbiguous);
  const detailFoodCount = findFoods(description, detailTerms).length;

  return {
    isDish,
    isExtra:
      /^(?:add|extra|sub)\b(?! (?:dry|brut|special|pale|stout|old|a[nñ]ejo))/i.test(name) ||
      (isHeadNoun(name, extras, nameTerms) && !isDrinkWithAddition(name, extras, nameTerms)),
    hasFoodModifier: foods.length > 0 && !isDish,
    namesDrink: !isDish && (isWholeName || nameTerms.some((term) => !term.isAmbiguous)),
    mayNameDrink: !isDish && nameTerms.length > 0,
    endsWithDrink: nameTerms.some((term) => !/\p{L}/u.test(name.slice(term.end))),
    isKnownDrink:
      isWholeName ||
      nameTerms.some((term) => term.kind === 'producer' && term.start === 0 && !term.isAmbiguous),
    describesDrink: certainDetailTerms.length > detailFoodCount,
    describesAlcohol:
      detailFoodCount === 0 &&
      detailTerms.some((term) => ALCOHOLIC_COLLECTIONS.includes(term.collection)),
    describesFood: detailFoodCount > certainDetailTerms.length,
    hasCompany: entry.producer !== null && isCompany(entry.producer),
    hasAbv: entry.abv !== null,
    // Ounces also weigh steaks.
    hasVolume: entry.hasVolume && !/\d ?oz/i.test(entry.nameLine.cells.join()),
    hasPrintedStyle: entry.style !== null,
  };
}

module.exports = { collectEvidence };
