// Derives the attributes by which drinks are compared: lineage, flavour traits and ingredients.
const { getOriginLineage, getStyle, getStyleLineage } = require('./catalog');
const { resolveDrink } = require('./identifyDrink');
const { matchIngredients } = require('./terms');

function removeDuplicates(values) {
  return [...new Set(values)];
}

/** Returns the styles that a cocktail is mixed from, by its printed and its classic recipe. */
function listBaseStyles({ collection, style, termMatches }) {
  if (collection !== 'Cocktails') return [];
  const names = [...termMatches.map(({ entry }) => entry.style), ...(style?.ingredients ?? [])];
  return removeDuplicates(names)
    .map(getStyle)
    .filter((base) => base && base.collection !== 'Cocktails' && !base.isSoftDrink);
}

/** Returns what is known of `drink` (the argument of `identifyDrink`) for ranking. */
function describeDrink(drink) {
  const resolved = resolveDrink(drink);
  const { collection, style, producer, origin, region, descriptors } = resolved;
  const text = [drink.name, drink.style, drink.description].filter(Boolean).join('\n');
  const printedIngredients = matchIngredients(text)
    .filter((match) => match.isExact)
    .map(({ entry }) => entry);
  const baseStyles = listBaseStyles(resolved);

  // The most specific source wins: an unpeated Islay distillery is not smoky like its region.
  const mainSource = [producer, region, style].find((entry) => entry?.traits.length > 0);
  const traitSources = [mainSource, baseStyles[0], ...descriptors, ...printedIngredients];

  return {
    collection,
    producer: producer?.name ?? null,
    family: style?.family ?? null,
    styles: style ? removeDuplicates(getStyleLineage(style.name)) : [],
    origins: origin ? getOriginLineage(origin) : [],
    descriptors: descriptors.map((entry) => entry.name),
    traits: removeDuplicates(traitSources.flatMap((entry) => entry?.traits ?? [])),
    ingredients: removeDuplicates([
      ...baseStyles.map((base) => base.family),
      ...(style?.ingredients ?? []).filter((name) => !getStyle(name)),
      ...printedIngredients.map((entry) => entry.name),
    ]),
    prior: [style, region, producer, ...descriptors].reduce(
      (total, entry) => total + (entry?.prior ?? 0),
      0,
    ),
    isClassic: style?.isClassic ?? false,
    isSoftDrink: style?.isSoftDrink ?? false,
  };
}

module.exports = { describeDrink };
