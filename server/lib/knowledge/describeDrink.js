// Derives the attributes by which drinks are compared: lineage, flavour traits and ingredients.
const { getOriginLineage, getStyle, getStyleLineage } = require('./catalog');
const { matchRemainingText } = require('./fieldMatches');
const { findAge } = require('./findAge');
const { resolveDrink } = require('./identifyDrink');
const { matchIngredients } = require('./terms');

function removeDuplicates(values) {
  return [...new Set(values)];
}

function listMentionedStyles({ termMatches }) {
  return termMatches.map(({ entry }) => entry.style).filter(Boolean);
}

/** Returns the styles that a cocktail is mixed from, by its printed and its classic recipe. */
function listBaseStyles(resolved) {
  if (resolved.collection !== 'Cocktails') return [];
  return [...listMentionedStyles(resolved), ...(resolved.style?.ingredients ?? [])]
    .map(getStyle)
    .filter((style) => style && style.collection !== 'Cocktails' && !style.isSoftDrink);
}

function listTraits({ producer, region, style, descriptors }, ingredients) {
  // The most specific source wins: an unpeated Islay distillery is not smoky like its region.
  const mainSource = [producer, region, style].find((entry) => entry?.traits.length > 0);
  const traits = [mainSource, ...descriptors, ...ingredients].flatMap(
    (entry) => entry?.traits ?? [],
  );
  const excludedTraits = descriptors.flatMap((entry) => entry.excludedTraits ?? []);
  return removeDuplicates(traits).filter((trait) => !excludedTraits.includes(trait));
}

function sumPriors({ style, region, producer, descriptors }) {
  return [style, region, producer, ...descriptors].reduce(
    (total, entry) => total + (entry?.prior ?? 0),
    0,
  );
}

/**
 * Returns the attributes of `drink`, which has the fields that `identifyDrink` takes. `styles` and
 * `origins` run from narrow to broad. `closeStyles` are the styles within the drink's family, and
 * `mentionedStyles` are all that its text names, in any collection.
 */
function describeDrink(drink) {
  const resolved = resolveDrink(drink);
  const { collection, style, producer, origin, descriptors } = resolved;
  const styles = style ? removeDuplicates(getStyleLineage(style.name)) : [];
  const baseStyles = listBaseStyles(resolved);
  const printedIngredients = matchRemainingText(drink, resolved.matches, matchIngredients)
    .filter((match) => match.isExact)
    .map(({ entry }) => entry);

  return {
    collection,
    producer: producer?.name ?? null,
    family: style?.family ?? null,
    styles,
    closeStyles: styles.filter((name) => getStyle(name).family === style.family),
    mentionedStyles: [...styles, ...listMentionedStyles(resolved).flatMap(getStyleLineage)],
    origins: origin ? getOriginLineage(origin) : [],
    descriptors: descriptors.map((entry) => entry.name),
    traits: listTraits(resolved, [...baseStyles.slice(0, 1), ...printedIngredients]),
    ingredients: removeDuplicates([
      ...baseStyles.map((base) => base.family),
      ...(style?.ingredients ?? []).filter((name) => !getStyle(name)),
      ...printedIngredients.map((entry) => entry.name),
    ]),
    age: findAge(drink.name, resolved),
    prior: sumPriors(resolved),
    isClassic: style?.isClassic ?? false,
    isSoftDrink: style?.isSoftDrink ?? false,
  };
}

module.exports = { describeDrink };
