// Folds the lines that add only a quantity or a translation into the line that they belong to.
const { computeFraction } = require('../../text/statistics');
const { parseHeading } = require('../headings');

const HAN_PATTERN = /\p{sc=Han}/u;
const LATIN_WORD_PATTERN = /[a-z]{4}/i;
const HAN_PHRASE_PATTERN = /\(?\p{sc=Han}[\p{sc=Han}\d ()/、·-]*/gu;
const MIN_SCRIPT_FRACTION = 0.3;

const hasText = (line) => line.texts.length > 0;

/**
 * Returns a function that removes the Chinese text of a photographed menu that also gives each name
 * in Latin letters. Otherwise every drink would be listed twice.
 */
function createTranslationRemover(lines) {
  const textLines = lines.filter(hasText);
  const isCommon = (pattern) =>
    computeFraction(textLines, (line) => pattern.test(line.texts.join(' '))) >= MIN_SCRIPT_FRACTION;
  const isBilingual = isCommon(HAN_PATTERN) && isCommon(LATIN_WORD_PATTERN);

  return (line) => {
    if (!isBilingual || !line.isPhotographed || !HAN_PATTERN.test(line.texts.join())) return line;
    const texts = line.texts
      .flatMap((text) => text.split(HAN_PHRASE_PATTERN))
      .filter((text) => LATIN_WORD_PATTERN.test(text))
      .map((text) => text.trim());
    return { ...line, texts, isTranslation: texts.length === 0 };
  };
}

/** Returns whether `lines` put each price before its name, as some web pages and tap cards do. */
function hasLeadingQuantities(lines) {
  const bodyLines = lines.filter((line) =>
    hasText(line) ? parseHeading(line.texts[0])?.certainty !== 'category' : line.price !== null,
  );
  const isPriceAlone = (line) => line && !hasText(line);
  const pricedLines = bodyLines.filter((line) => line.price !== null);
  return (
    (isPriceAlone(bodyLines[0]) || pricedLines[0]?.isTranslation) &&
    !isPriceAlone(bodyLines.at(-1)) &&
    computeFraction(pricedLines, isPriceAlone) > 0.5
  );
}

function foldInto(textLine, line) {
  textLine.foldedPrice ??= line.price;
  textLine.foldedAbv ??= line.abv;
  textLine.hasVolume ||= line.hasVolume;
  textLine.rows.push(...line.rows);
}

/** Returns the lines that have text, with the `foldedPrice` and `foldedAbv` of the others. */
function foldQuantityLines(lines) {
  const isLeading = hasLeadingQuantities(lines);
  const textLines = [];
  let pendingLines = [];
  for (const line of lines) {
    if (hasText(line)) {
      const gapAbove = Math.max(line.gapAbove, ...pendingLines.map((pending) => pending.gapAbove));
      textLines.push({ ...line, gapAbove, foldedPrice: null, foldedAbv: null });
      for (const pendingLine of pendingLines) foldInto(textLines.at(-1), pendingLine);
      pendingLines = [];
    } else if (isLeading) {
      pendingLines.push(line);
    } else if (textLines.length > 0) {
      foldInto(textLines.at(-1), line);
    }
  }
  return textLines;
}

module.exports = { createTranslationRemover, foldQuantityLines };
