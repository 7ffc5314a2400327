// Finds the ways in which an entry differs from the usual entry of its menu.
const { computeFraction, computeMedian } = require('../../text/statistics');
const { isSameGroup } = require('./neighbors');

// A trait is a convention of the menu when this many of its entries have it.
const CONVENTION_FRACTION = 0.6;
const MAX_FONT_RATIO = 1.2;
const MIN_LEGIBLE_CONFIDENCE = 0.7;
// In lines of text, beyond the usual gap between entries.
const ISOLATING_GAP = 1.25;
// One or two Latin letters are usually a misread ornament, but "No. 9" is a name.
const FRAGMENT_PATTERN = /^(?!no\b)\P{L}*(?:[a-z]\P{L}*){1,2}$/iu;

const hasPrice = (entry) => entry.price !== null;
const hasDetails = (entry) => entry.description !== '';
const isUpperCase = (entry) => entry.nameLine.letterCase === 'upper';
const isShort = (entry) => !entry.nameLine.isProse;

/** Returns for each of `entries` the facts that suggest it is not an item of the menu. */
function listIrregularities(entries) {
  const fontSize = computeMedian(entries.map((entry) => entry.nameLine.fontSize));
  const maxGap = computeMedian(entries.map((entry) => entry.nameLine.gapAbove)) + ISOLATING_GAP;
  const isAdjacent = (upper, lower) =>
    upper && lower && isSameGroup(upper, lower) && lower.nameLine.gapAbove < maxGap;
  const isInList = (entry, index) =>
    isAdjacent(entries[index - 1], entry) || isAdjacent(entry, entries[index + 1]);

  /** Returns a predicate for the entries that lack `hasTrait`, if the menu usually has it. */
  function createExceptionTest(hasTrait) {
    const isConvention = computeFraction(entries, hasTrait) >= CONVENTION_FRACTION;
    return (entry, index) => isConvention && !hasTrait(entry, index);
  }
  const lacksPrice = createExceptionTest(hasPrice);
  const lacksDetails = createExceptionTest(hasDetails);
  const lacksUpperCase = createExceptionTest(isUpperCase);
  const isSentence = createExceptionTest(isShort);
  const isIsolated = createExceptionTest(isInList);

  return entries.map((entry, index) => {
    const { nameLine, name } = entry;
    const fontRatio = Math.max(nameLine.fontSize / fontSize, fontSize / nameLine.fontSize);
    return {
      lacksPrice: lacksPrice(entry),
      lacksDetails: lacksDetails(entry),
      hasOtherCase: lacksUpperCase(entry),
      hasOtherSize: fontRatio > MAX_FONT_RATIO,
      isIsolated: !hasPrice(entry) && isIsolated(entry, index),
      isSentence: isSentence(entry),
      hasHeadingWords: ['category', 'titled'].includes(nameLine.heading?.certainty),
      isIllegible: nameLine.confidence < MIN_LEGIBLE_CONFIDENCE,
      isFragment:
        nameLine.isPhotographed &&
        FRAGMENT_PATTERN.test(name) &&
        nameLine.detailKind !== 'producer',
    };
  });
}

module.exports = { listIrregularities };
