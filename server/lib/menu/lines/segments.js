// Splits the text of a line where the name ends and its details begin.
const { CONNECTORS, EXTRAS, SERVINGS, findTerms } = require('../vocabulary');
const { classifyDetail, endsWithPlace } = require('./details');
const { isQuantityText } = require('./quantities');
const { getLetterCase, isProse } = require('./wording');

const SEPARATOR_PATTERN = / [-~] | ?– ?(?!\d)|—|: | ?[|丨•] ?| · ?|· | \/\/ | {2}/;
const PARENTHESIS_PATTERN = /[([]([^()[\]]*)[)\]]?/g;
// What is left of a dot leader, unlike the period of "Co." or "V.S.O.P."
const FINAL_PERIOD_PATTERN = /(?<=[^. ]{3}) ?\.$/;
const EDGE_CHARACTERS = ' ,;:|/•·–—-=~@$€£¥';
// "MOJITO Rum and mint", but not "DDH Pale Ale".
const UPPER_CASE_NAME_PATTERN = /^(\P{Ll}*?\p{Lu}{3}\P{Ll}*?)(\p{Lu}?\p{Ll}{3}.*)$/u;
const MIN_UPPER_CASE_NAME_LETTERS = 5;
// "Mojito rum, mint, lime"
const INGREDIENT_LIST_PATTERN =
  /^((?:[\p{Lu}\d&][^ ,]* ){1,5})(\p{Ll}{3}[^,\p{Lu}]*,.*(?:,|&| and ).*)$/u;
const MIN_NAME_WORDS_BEFORE_COUNTRY = 2;

const splitAt = (text, index) => (index > 0 ? [text.slice(0, index), text.slice(index)] : [text]);

/** Returns `text` without the punctuation that cutting it leaves at its ends. */
function trimPunctuation(text) {
  const strayBrackets = (text.includes(')') ? '' : '(') + (text.includes('(') ? '' : ')');
  const characters = [...text];
  const isContent = (character) => !(EDGE_CHARACTERS + strayBrackets).includes(character);
  const end = characters.findLastIndex((character) => isContent(character) && character !== '(');
  return characters
    .slice(characters.findIndex(isContent), end + 1)
    .join('')
    .replace(FINAL_PERIOD_PATTERN, '');
}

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

function splitAtCaseChange(text) {
  const [, upperCaseName = ''] = UPPER_CASE_NAME_PATTERN.exec(text) ?? [];
  if (upperCaseName.match(/\p{Lu}/gu)?.length >= MIN_UPPER_CASE_NAME_LETTERS) {
    const rest = text.slice(upperCaseName.length);
    if (/[ ,]/.test(rest) || classifyDetail(rest)) return [upperCaseName, rest];
  }
  return [text];
}

/** Splits "Mojito rum, mint, lime 9", but not the description "Dark rum, mint, lime". */
function splitAtIngredients(text, line) {
  const [, name, ingredients] = INGREDIENT_LIST_PATTERN.exec(text) ?? [];
  if (!name) return [text];
  const isItem =
    line.price !== null || line.hasListMarker || findTerms(name)[0]?.collection === 'Cocktails';
  return isItem && !classifyDetail(text.split(',')[0]) && classifyDetail(name) !== 'producer'
    ? [name, ingredients]
    : [text];
}

/** Splits "Landlord-Pale Ale", whose dash lost both spaces, but not "Fernet-Branca". */
function splitAtHyphen(text) {
  const spacedIndex = text.search(/(?<= )-|(?<= \S{1,20})- /);
  if (spacedIndex > 0) return splitAt(text, spacedIndex);
  const index = text.indexOf('-');
  const rest = text.slice(index + 1);
  const isDetail =
    index > 0 &&
    /^\p{Lu}/u.test(text) &&
    rest.includes(' ') &&
    (classifyDetail(rest) === 'style' || isProse(rest));
  const isInsideTerm = () => findTerms(text).some(({ start, end }) => start < index && index < end);
  return isDetail && !isInsideTerm() && !endsWithPlace(rest) ? splitAt(text, index) : [text];
}

/** Splits "Finca Alta Malbec, Mendoza, Argentina", but keeps the wine in "Louis Jadot, Chablis". */
function splitAtOrigin(text) {
  const parts = text.split(/(?=,| \/ )/);
  const namesWine = (part) =>
    findTerms(part).some(
      (term) => term.kind !== 'producer' && term.collection === 'Wine' && term.style,
    );
  const originIndex = parts.findIndex((part, index) => {
    const isAppellation = index === 1 && namesWine(part) && !namesWine(parts[0]);
    const kind = index > 0 && !isAppellation && classifyDetail(part);
    return kind === 'origin' || (kind === 'style' && findTerms(part).at(-1)?.collection === 'Beer');
  });
  return splitAt(text, originIndex > 0 && parts.slice(0, originIndex).join('').length);
}

/** Splits "Finca Alta Malbec Argentina", but not "Taste of Italy". */
function splitAtCountry(text, { isPhotographed }) {
  const terms = findTerms(text);
  const term = terms.at(-1);
  const isOrigin =
    term?.kind === 'country' || (term?.kind === 'region' && terms.at(-2)?.kind === 'style');
  if (!isPhotographed || !isOrigin || /\p{L}/u.test(text.slice(term.end))) return [text];
  const words = text.slice(0, term.start).trim().split(' ');
  const isSuffix =
    words.length >= MIN_NAME_WORDS_BEFORE_COUNTRY && !CONNECTORS.hasPhrase(words.at(-1));
  return isSuffix ? splitAt(text, term.start) : [text];
}

const NAME_SPLITTERS = [
  splitAtParenthesis,
  splitAtCaseChange,
  splitAtIngredients,
  splitAtHyphen,
  splitAtOrigin,
  splitAtCountry,
];

/** Returns the texts of `line` as a name and its details. The cells of a table are already split. */
function splitSegments(line) {
  const { texts, isTabular } = line;
  let segments = texts;
  if (!isTabular) {
    segments = texts.flatMap((text) => text.split(SEPARATOR_PATTERN));
    for (const splitName of NAME_SPLITTERS) {
      segments = [...splitName(segments[0], line), ...segments.slice(1)];
    }
  }
  return segments
    .map((segment) => trimPunctuation(segment).replaceAll('  ', ' '))
    .filter((segment, index) => /\p{L}/u.test(segment) || (isTabular && index === 0 && segment));
}

module.exports = { splitSegments };
