// Derives the attributes by which drinks are compared: lineage, flavour traits and ingredients.
const { ALCOHOLIC_COLLECTIONS } = require('@aftersip/common/collections');
const { getOriginLineage, getStyle, getStyleLineage, listRelatedStyles } = require('./catalog');
const {
  hasUnknownWords,
  isDrinkNoun,
  listUncoveredTokens,
  matchRemainingText,
} = require('./fieldMatches');
const { findAge } = require('./findAge');
const { resolveDrink } = require('./identifyDrink');
const { matchIngredients } = require('./terms');
const { joinTokenKeys } = require('./tokens');

const MAX_ALCOHOL_FREE_ABV = 0.5;
const ALCOHOL_FREE_PATTERN =
  /\b(?:0[.,]0|alcohol[ -]free|non[ -]?alcoholic|alkoholfrei\w*|sans alcool|sin alcohol)\b/i;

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

/** A classic's own traits describe it, unless it is mixed from a smoky spirit. */
function listFlavoringBases(style, baseStyles) {
  return baseStyles.slice(0, 1).filter((base) => !style || base.traits.includes('smoky'));
}

/** The core of a name lacks its producer and style. A generic name holds only known terms. */
function describeName(drink, { matches }) {
  const labels = matches.filter((match) => isDrinkNoun(match) || match.entry.kind === 'producer');
  return {
    coreNameKey: joinTokenKeys(listUncoveredTokens(drink, 'name', labels)),
    hasGenericName: !hasUnknownWords(drink, 'name', matches),
  };
}

function describeAlcohol({ name, abv }, { collection, style }) {
  const isUsuallyAlcoholic =
    ALCOHOLIC_COLLECTIONS.includes(collection) || Boolean(style?.isAlcoholic);
  const isAlcoholFree =
    style?.isAlcoholic === false ||
    ALCOHOL_FREE_PATTERN.test(name) ||
    (Number.isFinite(abv) && abv <= MAX_ALCOHOL_FREE_ABV);
  return {
    isAlcoholic: isUsuallyAlcoholic && !isAlcoholFree,
    isAlcoholFreeVersion: isUsuallyAlcoholic && isAlcoholFree,
  };
}

/**
 * A stated producer beats a brand in the name, which may be a collaborator or a coincidence. The
 * stated producer of a whisky, however, is often only the bottler of the distillery in its name.
 */
function selectProducerName(drink, { collection, producer, matches }) {
  const isInProducerField = matches.some(
    ({ entry, field }) => entry === producer && field === 'producer',
  );
  if (drink.producer && !isInProducerField && collection !== 'Whisky') return drink.producer;
  return producer?.name ?? drink.producer ?? null;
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
  const { collection, style, origin, descriptors } = resolved;
  const styles = style ? removeDuplicates(getStyleLineage(style.name)) : [];
  const closeStyles = styles.filter((name) => getStyle(name).family === style.family);
  const baseStyles = listBaseStyles(resolved);
  const printedIngredients = matchRemainingText(drink, resolved.matches, matchIngredients)
    .filter((match) => match.isExact)
    .map(({ entry }) => entry);

  return {
    ...describeName(drink, resolved),
    ...describeAlcohol(drink, resolved),
    collection,
    producer: selectProducerName(drink, resolved),
    family: style?.family ?? null,
    styles,
    closeStyles,
    relatedStyles: closeStyles.flatMap(listRelatedStyles),
    mentionedStyles: [...styles, ...listMentionedStyles(resolved).flatMap(getStyleLineage)],
    origins: origin ? getOriginLineage(origin) : [],
    descriptors: descriptors.map((entry) => entry.name),
    traits: listTraits(resolved, [...listFlavoringBases(style, baseStyles), ...printedIngredients]),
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
