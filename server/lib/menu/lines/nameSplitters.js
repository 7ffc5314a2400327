// The ways in which details follow a name without a clear separator. Each splitter takes the text
// and its line, and returns the name followed by whatever it cut off.
const { CONNECTORS, EXTRAS, SERVINGS, findTerms } = require('../vocabulary');
const { classifyDetail, endsWithPlace } = require('./details');
const { isQuantityText } = require('./quantities');
const { getLetterCase, isProse } = require('./wording');

const PARENTHESIS_PATTERN = /[([]([^()[\]]*)[)\]]?/g;
const MIXED_CASE_WORD_PATTERN = /\p{Lu}?\p{Ll}/u;
const MIN_UPPER_CASE_NAME_LETTERS = 5;
const INGREDIENT_LIST_PATTERN =
  /^((?:[\p{Lu}\d&][^ ,]* ){1,5})(\p{Ll}{3}[^,\p{Lu}]*,.*(?:,|&| and ).*)$/u;
// The reader often loses one of the spaces around a dash.
const HALF_SPACED_DASH_PATTERN = /(?<= )-|(?<= \S{1,20})- /;
const MIN_NAME_WORDS_BEFORE_PLACE = 2;

const splitAt = (text, index) => [text.slice(0, index), text.slice(index)];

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

function namesWineStyle(text) {
  return findTerms(text).some(
    ({ kind, collection, style }) => kind !== 'producer' && collection === 'Wine' && style,
  );
}

function isOriginOrBeerStyle(text) {
  const kind = classifyDetail(text);
  return kind === 'origin' || (kind === 'style' && findTerms(text).at(-1)?.collection === 'Beer');
}

/** Splits "Finca Alta Malbec, Mendoza, Argentina", but keeps the wine in "Louis Jadot, Chablis". */
function splitAtComma(text) {
  const parts = text.split(/(?=,| \/ )/);
  const namePartCount =
    parts.length > 1 && namesWineStyle(parts[1]) && !namesWineStyle(parts[0]) ? 2 : 1;
  const detailIndex = parts.findIndex(
    (part, index) => index >= namePartCount && isOriginOrBeerStyle(part),
  );
  return detailIndex < 0 ? [text] : splitAt(text, parts.slice(0, detailIndex).join('').length);
}

/** Splits "Finca Alta Malbec Argentina", where the reader did not report the change of font. */
function splitAtFinalPlace(text, { isPhotographed }) {
  if (!isPhotographed || !endsWithPlace(text)) return [text];
  const [place, termBefore] = findTerms(text).toReversed();
  const isOrigin =
    place?.kind === 'country' || (place?.kind === 'region' && termBefore?.kind === 'style');
  if (!isOrigin) return [text];
  const words = text.slice(0, place.start).trim().split(' ');
  const isWholeName =
    words.length >= MIN_NAME_WORDS_BEFORE_PLACE && !CONNECTORS.hasPhrase(words.at(-1));
  return isWholeName ? splitAt(text, place.start) : [text];
}

const NAME_SPLITTERS = [
  splitAtParenthesis,
  splitAtCaseChange,
  splitAtIngredients,
  splitAtHyphen,
  splitAtComma,
  splitAtFinalPlace,
];

module.exports = { NAME_SPLITTERS };
