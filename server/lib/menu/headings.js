// Recognises the wording of a section heading, and what kind of section it opens.
const { distance } = require('fastest-levenshtein');

const drinkSections = require('./data/drinkSections.json');
const otherSections = require('./data/otherSections.json');
const { headingModifiers } = require('./data/words.json');
const {
  CONNECTORS,
  createVocabulary,
  findTerms,
  listPhraseKeys,
  splitWords,
} = require('./vocabulary');

const MAX_HEADING_LENGTH = 60;
const MAX_PART_LENGTH = 22;
const MIN_MISREAD_LENGTH = 8;
// A short part is accepted only as a whole word: "Vine" is not "vin" + "e".
const SHORT_PART_PATTERN = /^[a-z]{1,2}$/;
const NOUN_SEPARATOR_PATTERN = /[&+,/・]/;

function buildParts(phrasesByLanguage, part) {
  return listPhraseKeys(phrasesByLanguage).map((key) => [key, part]);
}

// A title ("Teas") only heads a section. A noun ("Tea") also ends the name of a drink.
// Modifiers and connectors have no `kind`.
const PARTS_BY_KEY = new Map([
  ...[...CONNECTORS.keys].map((key) => [key, { isConnector: true }]),
  ...buildParts(headingModifiers, {}),
  ...Object.entries(otherSections).flatMap(([kind, titles]) =>
    buildParts(titles, { kind, collections: [], isTitle: true }),
  ),
  ...drinkSections.flatMap(({ collections, titles, nouns }) => [
    ...buildParts(titles, { kind: 'drinks', collections, isTitle: true }),
    ...buildParts(nouns, { kind: 'drinks', collections, isTitle: false }),
  ]),
]);
const SECTION_KEYS = [...PARTS_BY_KEY.keys()].filter((key) => PARTS_BY_KEY.get(key).kind);
const SECTION_WORDS = createVocabulary(SECTION_KEYS);
const LONG_SECTION_KEYS = SECTION_KEYS.filter((key) => key.length >= MIN_MISREAD_LENGTH);

/** Returns the known parts that spell `words`, wherever their spaces are, or undefined. */
function splitIntoParts(words) {
  const key = words.map((word) => word.key).join('');
  const wordKeys = new Set(words.map((word) => word.key));
  const partsByEnd = [[]];
  for (let end = 1; end <= key.length; end += 1) {
    for (let start = Math.max(0, end - MAX_PART_LENGTH); start < end; start += 1) {
      if (!partsByEnd[start]) continue;
      const partKey = key.slice(start, end);
      const part = PARTS_BY_KEY.get(partKey);
      const isAccidental = SHORT_PART_PATTERN.test(partKey) && !wordKeys.has(partKey);
      if (part && !isAccidental) partsByEnd[end] ??= [...partsByEnd[start], part];
    }
  }
  return partsByEnd[key.length] ?? findMisreadParts(key);
}

function findMisreadParts(key) {
  const similarKey = LONG_SECTION_KEYS.find(
    (sectionKey) =>
      sectionKey.length === key.length &&
      sectionKey.at(-1) === key.at(-1) &&
      distance(sectionKey, key) === 1,
  );
  return similarKey && [PARTS_BY_KEY.get(similarKey)];
}

/** Returns `{ collections, isTitle, start, end }` of each generic word for a drink in `text`. */
function findDrinkWords(text) {
  return SECTION_WORDS.findPhrases(text)
    .map(({ key, ...span }) => ({ ...PARTS_BY_KEY.get(key), ...span }))
    .filter(({ kind }) => kind === 'drinks');
}

function getCertainty(text, allParts, namingParts) {
  // A food title with a modifier may name a drink: "Irish Breakfast".
  const hasTitle = namingParts.some((part) => part.isTitle && part.kind === 'drinks');
  if (!allParts) return hasTitle ? 'titled' : 'partial';
  // "Beer & Wine" lists nouns, whereas "Coffee Liqueur" compounds them.
  const isNounList =
    allParts.every((part) => part.kind || part.isConnector) &&
    (allParts.length === 1 ||
      NOUN_SEPARATOR_PATTERN.test(text) ||
      allParts.some((part) => part.isConnector));
  return hasTitle || isNounList ? 'category' : 'generic';
}

/** "English Breakfast" is a tea, although it has the title of a food section. */
function isKnownDrink(text) {
  const [term] = findTerms(text);
  return term?.isExact && !term.isAmbiguous && term.start === 0 && term.end === text.length;
}

/**
 * Returns `{ kind, collections, certainty }` if `text` names a section, otherwise null. `kind` is
 * drinks, food or extras. `certainty` is 'category' ("Our Teas"), 'generic' ("Green Tea", which may
 * be a drink), 'titled' ("Teas from Ann's Garden") or 'partial' ("Ann's Tea").
 */
function parseHeading(text) {
  if (text.length > MAX_HEADING_LENGTH) return null;
  const allParts = splitIntoParts(splitWords(text));
  const sectionParts =
    allParts?.filter((part) => part.kind) ??
    SECTION_WORDS.findPhrases(text).map(({ key }) => PARTS_BY_KEY.get(key));
  if (sectionParts.length === 0) return null;

  // "Coffee & Cakes" lists drinks, and "Coffee Syrups" does not.
  const lastKind = sectionParts.at(-1).kind;
  const hasDrinks = lastKind !== 'extras' && sectionParts.some((part) => part.kind === 'drinks');
  if (!hasDrinks && isKnownDrink(text)) return null;
  const kind = hasDrinks ? 'drinks' : lastKind;
  const namingParts = sectionParts.filter((part) => part.kind === kind);
  return {
    kind,
    collections: [...new Set(namingParts.flatMap((part) => part.collections))],
    certainty: getCertainty(text, allParts, namingParts),
  };
}

/** Returns whether `text` only qualifies another heading, as "Red" and "Seasonal Specials" do. */
function isSubheading(text) {
  if (text.length > MAX_HEADING_LENGTH) return false;
  return splitIntoParts(splitWords(text))?.every((part) => !part.kind) ?? false;
}

module.exports = { findDrinkWords, isSubheading, parseHeading };
