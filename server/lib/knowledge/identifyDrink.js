// Combines the terms in a drink's fields into its collection, style, producer and origin.
const { COLLECTION_NAMES } = require('@aftersip/common/collections');

const { getOriginLineage, getStyle, getStyleLineage } = require('./catalog');
const { inferCollection } = require('./inferCollection');
const { matchShortNames, matchTerms } = require('./terms');

// In order of authority.
const TEXT_FIELDS = ['style', 'producer', 'name', 'description', 'heading'];

function matchFields(drink, findMatches) {
  return TEXT_FIELDS.flatMap((field) =>
    findMatches(drink[field] ?? '').map((match) => ({
      ...match,
      field,
      // "Port" in the style field is certainly a style, and likewise for a producer.
      isAmbiguous: match.isAmbiguous && match.entry.kind !== field,
    })),
  );
}

function isOverlapping(left, right) {
  return left.field === right.field && left.start < right.end && right.start < left.end;
}

/** Applies `findMatches` to the descriptive text of `drink` that `matches` do not cover. */
function matchRemainingText(drink, matches, findMatches) {
  return matchFields({ ...drink, producer: null }, findMatches).filter(
    (candidate) => !matches.some((match) => isOverlapping(match, candidate)),
  );
}

/** Returns the matches that apply to a drink of `collection`, its short names included. */
function selectMatches(drink, termMatches, collection) {
  const matches = termMatches.filter(
    ({ entry }) => !entry.collection || entry.collection === collection,
  );
  const findShortNames = (text) => matchShortNames(text, collection);
  return [...matches, ...matchRemainingText(drink, matches, findShortNames)];
}

function listEntries(matches, kind) {
  return matches
    .filter(({ entry }) => entry.kind === kind)
    .sort((left, right) => left.isAmbiguous - right.isAmbiguous)
    .map(({ entry }) => entry);
}

/** Returns the first of `candidates`, narrowed by each later one that lies within it. */
function selectNarrowest(candidates, getLineage) {
  let selected = null;
  for (const candidate of candidates.filter(Boolean)) {
    if (!selected || getLineage(candidate).includes(selected)) selected = candidate;
  }
  return selected;
}

/** Returns what the catalog knows of `drink`. `style`, `producer` and `region` are entries. */
function resolveDrink(drink) {
  const termMatches = matchFields(drink, matchTerms);
  const collection = COLLECTION_NAMES.includes(drink.collection)
    ? drink.collection
    : inferCollection(termMatches, drink.description ?? '');
  const matches = selectMatches(drink, termMatches, collection);

  const [producer] = listEntries(matches, 'producer');
  const regions = listEntries(matches, 'region');
  const styleSources = [...listEntries(matches, 'style'), ...regions, producer];
  const styleNames = styleSources.map((entry) => entry?.style);
  const style = getStyle(selectNarrowest(styleNames, getStyleLineage));

  // A place in a cocktail's name or recipe is not where the cocktail comes from.
  const originSources =
    collection === 'Cocktails'
      ? []
      : [...regions, ...listEntries(matches, 'country'), producer, style];
  const origins = originSources.map((entry) => entry?.origin);
  const origin = selectNarrowest(origins, getOriginLineage);
  const region = regions.find((entry) => entry.origin === origin);
  const descriptors = [...new Set(listEntries(matches, 'descriptor'))];

  return { collection, style, producer, origin, region, descriptors, matches, termMatches };
}

/**
 * Returns `{ collection, style, producer, origin }` by their canonical names, null where unknown.
 * A built-in `drink.collection` is taken as given; any other value is inferred from the text.
 */
function identifyDrink(drink) {
  const { collection, style, producer, origin } = resolveDrink(drink);
  return {
    collection,
    style: style?.name ?? drink.style ?? null,
    producer: drink.producer ?? producer?.name ?? null,
    origin,
  };
}

module.exports = { identifyDrink, matchRemainingText, resolveDrink };
