// Tells what a phrase beside a drink's name is: its style, its producer or its origin.
const {
  COMPANIES,
  CONNECTORS,
  STYLE_QUALIFIERS,
  findTerms,
  listUncoveredWords,
} = require('../vocabulary');
const { isProse } = require('./wording');

const PLACE_KINDS = ['region', 'country'];
// "Portland, OR"
const STATE_SUFFIX_PATTERN = /, ?[A-Z]{2}$/;
// Spanish lists head each region with its designation: "D.O. Rueda", "D.O.Ca. Rioja".
const DESIGNATION_PREFIX_PATTERN = /^D\. ?O\b(?!\.M\.)/;
const MAX_PRODUCER_LENGTH = 60;
// A beer style or a grape may describe a drink. "Latte", "Negroni" or "Absolut" is the drink.
const DRINK_NAME_COLLECTIONS = {
  style: ['Coffee', 'Tea', 'Cocktails', 'Other'],
  producer: ['Whisky', 'Spirits', 'Other'],
};

function isCompany(text) {
  return (
    text.length <= MAX_PRODUCER_LENGTH &&
    (COMPANIES.occursIn(text) || COMPANIES.findCompounds(text).length > 0)
  );
}

/** Returns 'style', 'origin' or 'producer' if that is all that `text` states, otherwise null. */
function classifyDetail(text) {
  if (isCompany(text)) return 'producer';
  if (DESIGNATION_PREFIX_PATTERN.test(text)) return 'origin';
  const terms = findTerms(text);
  const qualifiers = STYLE_QUALIFIERS.findPhrases(text);
  const spans = [...terms, ...qualifiers, ...CONNECTORS.findPhrases(text)];
  if (listUncoveredWords(text, spans).length > 0 || terms.length + qualifiers.length === 0) {
    return STATE_SUFFIX_PATTERN.test(text) ? 'origin' : null;
  }
  if (terms.some((term) => term.kind === 'producer')) {
    const isProducerAlone = terms.every((term) => ['producer', ...PLACE_KINDS].includes(term.kind));
    return isProducerAlone && listUncoveredWords(text, terms).length === 0 ? 'producer' : null;
  }
  const isPlace = terms.length > 0 && terms.every((term) => PLACE_KINDS.includes(term.kind));
  return isPlace ? 'origin' : 'style';
}

/** Returns whether `text` ends with the name of a country, region or state. */
function endsWithPlace(text) {
  const lastTerm = findTerms(text).at(-1);
  const isPlace = PLACE_KINDS.includes(lastTerm?.kind) && !/\p{L}/u.test(text.slice(lastTerm.end));
  return isPlace || STATE_SUFFIX_PATTERN.test(text);
}

/** Returns whether `text` is a place that also names its wine, as "Rioja" does. */
function isAppellation(text) {
  const [term] = findTerms(text);
  const isWholeText = term?.start === 0 && term.end === text.length;
  return isWholeText && term.kind === 'region' && term.collection === 'Wine' && term.style !== null;
}

const isDrinkNameTerm = (term) => DRINK_NAME_COLLECTIONS[term.kind]?.includes(term.collection);

/** Returns whether `text` names a known drink, with at most one other word. */
function isDrinkName(text) {
  const terms = findTerms(text).filter(isDrinkNameTerm);
  return (
    terms.length > 0 &&
    !text.includes(',') &&
    listUncoveredWords(text, terms).length <= 1 &&
    !isProse(text)
  );
}

/** Returns whether a known term starts in `firstText` and ends in `secondText`. */
function sharesTerm(firstText, secondText) {
  return findTerms(`${firstText} ${secondText}`).some(
    ({ start, end }) => start < firstText.length && end > firstText.length + 1,
  );
}

/** Returns whether the texts name a drink each. "Espresso" and "Martini" name one together. */
function areSeparateDrinks(firstText, secondText) {
  return isDrinkName(firstText) && isDrinkName(secondText) && !sharesTerm(firstText, secondText);
}

module.exports = {
  areSeparateDrinks,
  classifyDetail,
  endsWithPlace,
  isAppellation,
  isCompany,
  isDrinkName,
  isDrinkNameTerm,
  sharesTerm,
};
