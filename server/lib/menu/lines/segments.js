// Splits the text of a line where the name ends and its details begin.
const { SERVINGS } = require('../vocabulary');
const { classifyDetail, endsWithPlace } = require('./details');
const { isQuantityText } = require('./quantities');
const { getLetterCase, isProse } = require('./wording');

const SEPARATOR_PATTERN = / [-–~] |—|: | ?[|•] ?| · ?|· | \/\/ | {2}/;
const PARENTHESIS_PATTERN = /[([]([^()[\]]*)[)\]]?/g;
const EDGE_CHARACTERS = ' ,;:|/•·–—-=~@$€£¥';
// "MOJITO Rum and mint", but not "DDH Pale Ale".
const UPPER_CASE_NAME_PATTERN = /^(\P{Ll}{4,}[\p{Lu}\d][,.]?) (\p{Lu}?\p{Ll}{2}.* .*)$/u;
// "Mojito rum, mint, lime"
const INGREDIENT_LIST_PATTERN = /^((?:[\p{Lu}\d&][^ ,]* ){1,5})(\p{Ll}{3}[^,\p{Lu}]*,.*)$/u;

/** Returns `text` without the punctuation that cutting it leaves at its ends. */
function trimPunctuation(text) {
  const strayBrackets = (text.includes(')') ? '' : '(') + (text.includes('(') ? '' : ')');
  const characters = [...text];
  const isContent = (character) => !(EDGE_CHARACTERS + strayBrackets).includes(character);
  const end = characters.findLastIndex((character) => isContent(character) && character !== '(');
  return characters.slice(characters.findIndex(isContent), end + 1).join('');
}

function splitAtParenthesis(text) {
  const match = [...text.matchAll(PARENTHESIS_PATTERN)].find(
    ({ 1: content, index }) =>
      index > 0 &&
      (endsWithPlace(content) ||
        isProse(content) ||
        getLetterCase(content) === 'lower' ||
        (isQuantityText(content) && SERVINGS.occursIn(content))),
  );
  if (!match) return [text];
  return [text.slice(0, match.index), match[1], text.slice(match.index + match[0].length)];
}

function splitAtCaseChange(text) {
  const match = UPPER_CASE_NAME_PATTERN.exec(text) ?? INGREDIENT_LIST_PATTERN.exec(text);
  return match && /\p{L}{3}/u.test(match[1]) ? match.slice(1) : [text];
}

/** Splits "Finca Alta Malbec, Mendoza, Argentina" before its places. */
function splitAtOrigin(text) {
  const parts = text.split(/(?=,| \/ )/);
  const originIndex = parts.findIndex(
    (part, index) => index > 0 && classifyDetail(part) === 'origin',
  );
  if (originIndex < 0) return [text];
  return [parts.slice(0, originIndex).join(''), parts.slice(originIndex).join('')];
}

/** Returns `texts` as a name and its details. The cells of a table are already split. */
function splitSegments(texts, isTabular) {
  let segments = texts;
  if (!isTabular) {
    segments = texts.flatMap((text) => text.split(SEPARATOR_PATTERN));
    for (const splitName of [splitAtParenthesis, splitAtCaseChange, splitAtOrigin]) {
      segments = [...splitName(segments[0]), ...segments.slice(1)];
    }
  }
  return segments
    .map((segment) => trimPunctuation(segment).replaceAll('  ', ' '))
    .filter((segment, index) => /\p{L}/u.test(segment) || (isTabular && index === 0 && segment));
}

module.exports = { splitSegments };
