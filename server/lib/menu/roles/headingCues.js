// The cues for the lines that belong to no entry: headings and notes.
const {
  FONT_RATIOS,
  hasAbv,
  hasHeadingWords,
  hasOwnPrice,
  hasPrice,
  hasSectionGap,
  isCategory,
  isLarger,
  isSameCase,
  isSameSize,
  isTight,
  isWider,
} = require('./lineTraits');

/** "Cocktails £9" over names without prices. */
function pricesTheListBelow({ line, next, profile }) {
  if (!hasPrice(line) || !next || hasPrice(next) || next.isProse || isCategory(next)) return false;
  const hasSectionWords = line.heading !== null || line.isSubheading;
  return (
    isCategory(line) ||
    (hasSectionWords && (next.hasListMarker || isLarger(line, profile.typicalName)))
  );
}

/** "Chardonnay" without a price, over priced names. */
function precedesPricedList({ line, next, afterNext }) {
  if (!next || hasPrice(line) || !hasOwnPrice(next) || next.isProse) return false;
  const isWrappedName = next.mayBeWrapped && afterNext && !hasOwnPrice(afterNext);
  return hasHeadingWords(line) && !isWrappedName;
}

function resemblesNextLine({ line, next }) {
  if (!next || isCategory(line) || hasPrice(next) || next.isTabular) return false;
  return !isLarger(line, next) && isSameCase(line, next);
}

/** "Gin" between "Vodka" and "Rum" is a drink, since a section is never empty. */
function isAmongCategories({ line, previous, next }) {
  return (
    previous && isCategory(previous) && isSameSize(line, previous) && (!next || isCategory(next))
  );
}

const HEADING_CUES = {
  prior: [-3.5, () => true],

  namesCategory: [5.5, ({ line }) => isCategory(line)],
  hasHeadingWords: [1.5, ({ line }) => !isCategory(line) && hasHeadingWords(line)],
  hasOnlyGenericWords: [
    1,
    ({ line }) => line.heading?.certainty === 'generic' || line.isSubheading,
  ],
  includesTitle: [1.5, ({ line }) => line.heading?.certainty === 'titled'],
  endsWithColon: [3, ({ line }) => line.endsInText && line.text.endsWith(':')],
  isProse: [-2, ({ line }) => line.isProse && !isCategory(line)],

  isLarge: [2.5, ({ line, profile }) => isLarger(line, profile.typicalName, FONT_RATIOS.large)],
  isHuge: [
    4,
    ({ line, profile }) => isLarger(line, profile.typicalName, FONT_RATIOS.huge) && !hasPrice(line),
  ],
  isSmall: [-2, ({ line, profile }) => isLarger(profile.typicalName, line) && !isCategory(line)],
  isOnlyUpperCase: [
    1.5,
    ({ line, profile }) => line.letterCase === 'upper' && profile.hasMixedCaseNames,
  ],
  matchesLastHeading: [
    1,
    ({ line, lastHeading, profile }) =>
      lastHeading &&
      isSameSize(line, lastHeading) &&
      isSameCase(line, lastHeading) &&
      isLarger(line, profile.typicalName),
  ],
  resemblesNextLine: [-2, resemblesNextLine],

  hasSectionGap: [1, ({ line, previous, profile }) => !previous || hasSectionGap(line, profile)],
  isSpacedSubheading: [
    1,
    ({ line, profile }) => hasHeadingWords(line) && isWider(line.gapAbove, profile.wideGap),
  ],
  isTight: [-2, ({ line, entry, profile }) => entry && isTight(line, profile)],
  precedesDescription: [-1, ({ line, next }) => !isCategory(line) && next?.isProse],
  isAmongCategories: [-4, isAmongCategories],
  isLast: [-1, ({ next }) => !next],

  hasPrice: [-3.5, ({ line }) => hasPrice(line)],
  hasItemFields: [-3, ({ line }) => hasAbv(line) || (line.isTabular && !isCategory(line))],
  hasListMarker: [-1.5, ({ line }) => line.hasListMarker && !isCategory(line)],
  pricesTheListBelow: [4, pricesTheListBelow],
  precedesPricedList: [1.5, precedesPricedList],
};

const NOTE_CUES = {
  prior: [-2.5, () => true],
  isNotice: [5, ({ line }) => line.isNotice],
  isProse: [2, ({ line }) => line.isProse],
  hasItemFields: [-3, ({ line }) => hasOwnPrice(line) || hasAbv(line) || line.isTabular],
};

module.exports = { HEADING_CUES, NOTE_CUES };
