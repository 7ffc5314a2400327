// Combines the terms in a drink's fields into its collection, style, producer and origin.
const { COLLECTION_NAMES } = require('@aftersip/common/collections');

const { getOriginLineage, getStyle, getStyleLineage } = require('./catalog');
const { matchFields, selectMatches } = require('./fieldMatches');
const { inferCollection } = require('./inferCollection');
const { matchTerms } = require('./terms');

/** Returns the entries of one kind, the unambiguous ones first. */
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

/** When `drink` states its producer, another one in the description is only a comparison. */
function selectProducer(matches, drink) {
  const candidates = matches.filter((match) => !drink.producer || match.field !== 'description');
  return listEntries(candidates, 'producer')[0];
}

/** A printed style beats an implied one, and rosé or sparkling beats the grape. */
function selectStyle(matches, producer) {
  const printedStyles = listEntries(matches, 'style');
  const titleStyles = listEntries(
    matches.filter((match) => match.field !== 'description'),
    'style',
  );
  const regions = listEntries(matches, 'region');
  const sources = [
    ...titleStyles.filter((style) => style.overridesGrape),
    ...printedStyles,
    ...regions,
    producer,
  ];
  const styleNames = sources.map((entry) => entry?.style);

  // These only narrow a printed colour: white Burgundy is Chardonnay.
  const grapes = printedStyles.length > 0 ? regions.flatMap((region) => region.grapes ?? []) : [];
  return getStyle(selectNarrowest([...styleNames, ...grapes], getStyleLineage));
}

/** An adjective such as "American" often names a style, so it comes last, and never for a beer. */
function selectOrigin(matches, producer, style) {
  const certainMatches = matches.filter((match) => !match.isAmbiguous);
  const sources = [
    ...listEntries(matches, 'region'),
    ...listEntries(certainMatches, 'country'),
    producer,
    style,
    ...(style?.collection === 'Beer' ? [] : listEntries(matches, 'country')),
  ];
  const origins = sources.map((entry) => entry?.origin);
  return selectNarrowest(origins, getOriginLineage);
}

/** Returns what the catalog knows of `drink`. `style`, `producer` and `region` are entries. */
function resolveDrink(drink) {
  const termMatches = matchFields(drink, matchTerms);
  const collection = COLLECTION_NAMES.includes(drink.collection)
    ? drink.collection
    : inferCollection(termMatches, drink.description ?? '');
  const matches = selectMatches(drink, termMatches, collection);

  const producer = selectProducer(matches, drink);
  const style = selectStyle(matches, producer);
  // A place in a cocktail's name or recipe is not where the cocktail comes from.
  const origin = collection === 'Cocktails' ? null : selectOrigin(matches, producer, style);
  const region = listEntries(matches, 'region').find((entry) => entry.origin === origin);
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

module.exports = { identifyDrink, resolveDrink };
