// Splits the text of a line where the name ends and its details begin.
const { WIDE_SPACE } = require('./cleanText');
const { NAME_SPLITTERS } = require('./nameSplitters');
const { isVariant } = require('./variants');

const SEPARATOR_PATTERN = / [-~] | ?– ?(?!\d)|—|: | ?[|丨•] ?| · ?|· | \/\/ | {2}/;
const EDGE_CHARACTERS = ' ,;:|/•·–—-=~<@$€£¥';
// What is left of a dot leader, unlike the period of "Co." or "V.S.O.P."
const FINAL_PERIOD_PATTERN = /(?<=[^. ]{3}) ?\.$/;
// With more parts, "Silver" or "Mango" is the first of a list of ingredients.
const MAX_DETAILS_WITH_VARIANT = 2;

/** Returns `text` without the punctuation that cutting it leaves at its ends. */
function trimPunctuation(text) {
  const strayBrackets = (text.includes(')') ? '' : '(') + (text.includes('(') ? '' : ')');
  const isContent = (character) => !(EDGE_CHARACTERS + strayBrackets).includes(character);
  const characters = [...text];
  const start = characters.findIndex(isContent);
  const end =
    characters.findLastIndex((character) => isContent(character) && character !== '(') + 1;
  return characters.slice(start, end).join('').replace(FINAL_PERIOD_PATTERN, '');
}

const cleanSegment = (text) => trimPunctuation(text).replaceAll(WIDE_SPACE, ' ');

function splitRunningText(line) {
  let segments = line.texts.flatMap((text) => text.split(SEPARATOR_PATTERN));
  for (const splitName of NAME_SPLITTERS) {
    segments = [...splitName(segments[0], line), ...segments.slice(1)];
  }
  const [name, ...details] = segments.map(cleanSegment).filter((text) => /\p{L}/u.test(text));
  // "Glenfiddich - 12 Year" is one name.
  const hasVariant =
    details.length > 0 && details.length <= MAX_DETAILS_WITH_VARIANT && isVariant(details[0]);
  return hasVariant ? [`${name} ${details[0]}`, ...details.slice(1)] : [name, ...details];
}

/** Returns the texts of `line` as a name and its details. The cells of a table are already split. */
function splitSegments(line) {
  return line.isTabular ? line.texts.map(cleanSegment).filter(Boolean) : splitRunningText(line);
}

module.exports = { splitSegments };
