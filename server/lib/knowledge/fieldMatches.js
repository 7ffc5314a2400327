// Matches terms in each text field of a drink and keeps those that describe the drink itself.
const { getStyle } = require('./catalog');
const { matchShortNames } = require('./terms');
const { splitTokens } = require('./tokens');

// In order of authority.
const TITLE_FIELDS = ['style', 'producer', 'name'];
const TEXT_FIELDS = [...TITLE_FIELDS, 'description', 'heading'];
const WORD_PATTERN = /\p{L}{3}/u;

// Matches within a field are compared pairwise, so the length of a field bounds the cost.
const MAX_FIELD_LENGTH = 1500;

function getFieldText(drink, field) {
  return (drink[field] ?? '').slice(0, MAX_FIELD_LENGTH);
}

/** Returns the matches of `findMatches` in every field of `drink`, each with its `field`. */
function matchFields(drink, findMatches) {
  return TEXT_FIELDS.flatMap((field) =>
    findMatches(getFieldText(drink, field)).map((match) => ({
      ...match,
      field,
      // "Port" in the style field is certainly a style, and likewise for a producer.
      isAmbiguous: match.isAmbiguous && match.entry.kind !== field,
    })),
  );
}

function isCovered(field, { start, end }, matches) {
  return matches.some((match) => match.field === field && match.start < end && start < match.end);
}

/** Applies `findMatches` to the descriptive text of `drink` that `matches` do not cover. */
function matchRemainingText(drink, matches, findMatches) {
  return matchFields({ ...drink, producer: null }, findMatches).filter(
    (candidate) => !isCovered(candidate.field, candidate, matches),
  );
}

function listUncoveredTokens(drink, field, matches) {
  return splitTokens(getFieldText(drink, field)).filter(
    (token) => !isCovered(field, token, matches),
  );
}

function hasUnknownWords(drink, field, matches) {
  return listUncoveredTokens(drink, field, matches).some((token) => WORD_PATTERN.test(token.key));
}

/** Returns whether `match` names a kind of drink, such as "stout" or "beer". */
function isDrinkNoun({ entry }) {
  return entry.kind === 'style' || entry.kind === 'collection';
}

/**
 * Among unknown words, an everyday word has its everyday meaning: "notes of rose" is no rosé, and
 * "Tiger Blood" is not brewed by Tiger.
 */
function removeEverydayUses(drink, matches) {
  const isProse = hasUnknownWords(drink, 'description', matches);
  const isInventedName = hasUnknownWords(drink, 'name', matches);
  return matches.filter(({ entry, field, isAmbiguous }) => {
    if (!isAmbiguous) return true;
    if (entry.kind === 'producer' && field === 'name') return !isInventedName;
    return !(isProse && field === 'description' && ['style', 'producer'].includes(entry.kind));
  });
}

/** A heading such as "Gin & Vodka" does not say which of its styles a drink has. */
function removeMixedHeading(matches) {
  const headingNouns = matches.filter((match) => match.field === 'heading' && isDrinkNoun(match));
  const styles = new Set(headingNouns.map(({ entry }) => entry.style).filter(Boolean));
  const collections = new Set(headingNouns.map(({ entry }) => entry.collection));
  const isMixed = styles.size > 1 || collections.size > 1;
  return isMixed ? matches.filter((match) => !headingNouns.includes(match)) : matches;
}

/** Returns the matches that apply to a drink of `collection`, its short names included. */
function selectMatches(drink, termMatches, collection) {
  const isInCollection = ({ entry }) => !entry.collection || entry.collection === collection;
  const shortNameMatches = matchRemainingText(drink, termMatches.filter(isInCollection), (text) =>
    matchShortNames(text, collection).map((match) => ({ ...match, isAmbiguous: true })),
  );
  const matches = removeMixedHeading(
    removeEverydayUses(drink, [...termMatches, ...shortNameMatches]),
  );
  const ownMatches = matches.filter(isInCollection);
  if (ownMatches.some(({ entry }) => entry.style)) return ownMatches;

  // A cider that is listed or logged under Beer is still a cider.
  const foreignMatches = matches.filter(
    ({ entry, field }) =>
      TITLE_FIELDS.includes(field) && getStyle(entry.style)?.alsoListedUnder.includes(collection),
  );
  return [...ownMatches, ...foreignMatches];
}

module.exports = {
  hasUnknownWords,
  isDrinkNoun,
  listUncoveredTokens,
  matchFields,
  matchRemainingText,
  selectMatches,
};
