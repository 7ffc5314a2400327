// The ways in which details follow a name without a clear separator. Each splitter takes the text
// and its line, and returns the name followed by whatever it cut off.
const { CONNECTORS, EXTRAS, SERVINGS, findTerms, splitWords } = require('../vocabulary');
const { classifyDetail, endsWithPlace, isDrinkNameTerm } = require('./details');
const { splitAtComma, splitAtFinalPlace } = require('./placeSplitters');
const { isQuantityText } = require('./quantities');
const { getLetterCase, isProse, splitAt } = require('./wording');

const PARENTHESIS_PATTERN = /[([]([^()[\]]*)[)\]]?/g;
const MIXED_CASE_WORD_PATTERN = /\p{Lu}?\p{Ll}/u;
const MIN_UPPER_CASE_NAME_LETTERS = 5;
const INGREDIENT_LIST_PATTERN =
  /^((?:[\p{Lu}\d&][^ ,]* ){1,5})(\p{Ll}{3}[^,\p{Lu}]*,.*(?:,|&| and ).*)$/u;
// The reader often loses one of the spaces around a dash.
const HALF_SPACED_DASH_PATTERN = /(?<= )-|(?<= \S{1,20})- |- (?=\p{Lu})/u;
const SLASH = ' / ';
const MIN_SLASHED_FIELDS = 3;
const MIN_SENTENCE_WORDS = 3;

function isAside(text) {
  return (
    endsWithPlace(text) ||
    isProse(text) ||
    getLetterCase(text) === 'lower' ||
    EXTRAS.occursIn(text) ||
    (isQuantityText(text) && SERVINGS.occursIn(text))
  );
}

/** Splits "Muga (Rioja, Spain)", but not "Muga (Gran Reserva)". */
function splitAtParenthesis(text) {
  const match = [...text.matchAll(PARENTHESIS_PATTERN)].find(
    ({ 1: content, index }) => index > 0 && isAside(content),
  );
  if (!match) return [text];
  return [text.slice(0, match.index), match[1], text.slice(match.index + match[0].length)];
}

/** Splits "MOJITO Rum and mint", but not "DDH Pale Ale". */
function splitAtCaseChange(text) {
  const [name, rest] = splitAt(text, Math.max(text.search(MIXED_CASE_WORD_PATTERN), 0));
  const isName = name.match(/\p{Lu}/gu)?.length >= MIN_UPPER_CASE_NAME_LETTERS;
  const isDetail =
    isName && /^.\p{Ll}{2}/u.test(rest) && (/[ ,]/.test(rest) || classifyDetail(rest));
  return isDetail ? [name, rest] : [text];
}

/** Splits "Mojito rum, mint, lime 9", but not the description "Dark rum, mint, lime". */
function splitAtIngredients(text, { price, hasListMarker }) {
  const [, name, ingredients] = INGREDIENT_LIST_PATTERN.exec(text) ?? [];
  if (!name) return [text];
  const isItem = price !== null || hasListMarker || findTerms(name)[0]?.collection === 'Cocktails';
  const startsWithIngredient =
    classifyDetail(text.split(',')[0]) || classifyDetail(name) === 'producer';
  return isItem && !startsWithIngredient ? [name, ingredients] : [text];
}

/** Splits "Landlord-Pale Ale", whose dash lost its spaces, but not "Fernet-Branca". */
function splitAtHyphen(text) {
  const dashIndex = text.search(HALF_SPACED_DASH_PATTERN);
  if (dashIndex > 0) return splitAt(text, dashIndex);

  const index = text.indexOf('-');
  if (index <= 0 || getLetterCase(text) === 'lower') return [text];
  const rest = text.slice(index + 1);
  const isDetail = rest.includes(' ') && (classifyDetail(rest) === 'style' || isProse(rest));
  const isInsideTerm = findTerms(text).some(({ start, end }) => start < index && index < end);
  return isDetail && !isInsideTerm && !endsWithPlace(rest) ? splitAt(text, index) : [text];
}

/** Splits "Dog Days / Foxhole / Kölsch / 4.7%", but not "Coke / Diet Coke / Fanta". */
function splitAtSlashes(text, { abv, cells }) {
  const hasSlashedFields = abv !== null && cells[0].split(SLASH).length >= MIN_SLASHED_FIELDS;
  return hasSlashedFields ? text.split(SLASH) : [text];
}

/** Splits "Flat White Double shot and velvety milk", where the reader lost a dash or a font change. */
function splitAtSentence(text, { isPhotographed, price }) {
  const term = isPhotographed && price !== null && findTerms(text).find(isDrinkNameTerm);
  if (!term) return [text];
  const [name, rest] = splitAt(text, term.end);
  const contentWords = splitWords(rest).filter((word) => !CONNECTORS.keys.has(word.key));
  const isSentence =
    /^ \p{Lu}/u.test(rest) &&
    contentWords.length >= MIN_SENTENCE_WORDS &&
    (getLetterCase(rest) === 'sentence' || isProse(rest));
  return isSentence && getLetterCase(name) === 'title' ? [name, rest] : [text];
}

const NAME_SPLITTERS = [
  splitAtParenthesis,
  splitAtCaseChange,
  splitAtIngredients,
  splitAtHyphen,
  splitAtSlashes,
  splitAtSentence,
  splitAtComma,
  splitAtFinalPlace,
];

module.exports = { NAME_SPLITTERS };
