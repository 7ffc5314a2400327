// Tells what a phrase beside a drink's name is: its style, its producer or its origin.
const {
  COMPANIES,
  CONNECTORS,
  STYLE_QUALIFIERS,
  findTerms,
  listUncoveredWords,
} = require('../vocabulary');

const PLACE_KINDS = ['region', 'country'];
// "Portland, OR"
const STATE_SUFFIX_PATTERN = /, ?[A-Z]{2}$/;
const MAX_PRODUCER_LENGTH = 60;

function isCompany(text) {
  return (
    text.length <= MAX_PRODUCER_LENGTH &&
    (COMPANIES.occursIn(text) || COMPANIES.findCompounds(text).length > 0)
  );
}

/** Returns 'style', 'origin' or 'producer' if that is all that `text` states, otherwise null. */
function classifyDetail(text) {
  if (isCompany(text)) return 'producer';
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

module.exports = { classifyDetail, endsWithPlace, isAppellation, isCompany };
