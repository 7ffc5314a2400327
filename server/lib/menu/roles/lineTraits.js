// Predicates on lines, which the cues of every role share.

/** Font size ratios. Sizes are estimated, so a ratio below `distinct` may be noise. */
const FONT_RATIOS = { distinct: 1.12, large: 1.25, huge: 1.6 };
// Distances are in lines of text.
const GAP_TOLERANCE = 0.125;
const SECTION_GAP = 0.5;
const DETACHED_GAP = 1.5;
const CASE_PROMINENCE = { upper: 3, title: 2, sentence: 1, lower: 0 };
const CONFIDENCE_TOLERANCE = 0.12;

const hasOwnPrice = (line) => line.price !== null;
const hasPrice = (line) => line.price !== null || line.foldedPrice !== null;
const hasAbv = (line) => line.abv !== null || line.foldedAbv !== null;
const isCategory = (line) => line.heading?.certainty === 'category';

/** Returns whether the words of `line` could head a section, as "Islay" and "Seasonal" could. */
function hasHeadingWords(line) {
  return (
    line.heading !== null || line.isSubheading || ['style', 'origin'].includes(line.detailKind)
  );
}

const isLarger = (a, b, ratio = FONT_RATIOS.distinct) => a.fontSize > ratio * b.fontSize;
const isSameSize = (a, b) => !isLarger(a, b) && !isLarger(b, a);
const isSameCase = (a, b) => (a.letterCase === 'upper') === (b.letterCase === 'upper');
const isSameType = (a, b) => isSameSize(a, b) && a.letterCase === b.letterCase;
const hasMoreCapitals = (a, b) => CASE_PROMINENCE[a.letterCase] > CASE_PROMINENCE[b.letterCase];
const isLessLegible = (a, b) => a.confidence < b.confidence - CONFIDENCE_TOLERANCE;

const isWider = (gap, otherGap) => gap > otherGap + GAP_TOLERANCE;

/** Returns whether the menu has two line spacings, and `line` has the narrow one above it. */
function isTight({ gapAbove }, { narrowGap, wideGap }) {
  return gapAbove < Math.min(wideGap - 2 * GAP_TOLERANCE, (narrowGap + wideGap) / 2);
}

/** Returns whether `line` has more space above it than the lines within an entry have. */
function isSpaced({ gapAbove }, { narrowGap, wideGap }) {
  return gapAbove > Math.max(narrowGap + 2 * GAP_TOLERANCE, (narrowGap + wideGap) / 2);
}

const hasSectionGap = (line, profile) => line.gapAbove > profile.wideGap + SECTION_GAP;
const isDetached = (line, profile) => line.gapAbove > profile.narrowGap + DETACHED_GAP;

module.exports = {
  FONT_RATIOS,
  hasAbv,
  hasHeadingWords,
  hasMoreCapitals,
  hasOwnPrice,
  hasPrice,
  hasSectionGap,
  isCategory,
  isDetached,
  isLarger,
  isLessLegible,
  isSameCase,
  isSameSize,
  isSameType,
  isSpaced,
  isTight,
  isWider,
};
