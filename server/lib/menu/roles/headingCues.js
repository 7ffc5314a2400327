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
  isSameType,
  isTight,
  isWider,
} = require('./lineTraits');

/** "Cocktails £9" over names without prices. */
function pricesTheListBelow({ line, next, profile }) {
  if (!hasPrice(line) || !next || hasPrice(next) || next.isProse || isCategory(next)) return false;
  const hasSectionWords = line.heading !== null || line.isSubheading;
  return (
    isCategory(line) ||
    (hasSectionWords &&
      (line.hasFlatPrice || next.hasListMarker || isLarger(line, profile.typicalName)))
  );
}

/** "Chardonnay" without a price, over priced names. */
function precedesPricedList({ line, next, afterNext }) {
  if (!next || hasPrice(line) || !hasOwnPrice(next) || next.isProse) return false;
  const isWrappedName = next.mayBeWrapped && afterNext && !hasOwnPrice(afterNext);
  return hasHeadingWords(line) && !isWrappedName;
}

function resemblesNextLine({ line, next }) {
  if (isCategory(line) || line.hasFlatPrice) return false;
  if (!next || hasPrice(next) || next.isTabular) return false;
  return !isLarger(line, next) && isSameCase(line, next);
}

/** "Gin" between "Vodka" and "Rum" is a drink, since a section is never empty. */
function isAmongCategories({ line, previous, next }) {
  return (
    previous && isCategory(previous) && isSameSize(line, previous) && (!next || isCategory(next))
  );
}

/** Returns whether `line` is set and spaced like the name right above it. */
function continuesList({ line, previous, previousRole, profile }) {
  const followsName = ['name', 'continuation'].includes(previousRole);
  if (!followsName || !line.isPhotographed || isCategory(line)) return false;
  return isSameType(line, previous) && !isWider(line.gapAbove, profile.wideGap);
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
  isWineColor: [1.5, ({ line }) => line.isWineColor && !hasPrice(line)],
  isDrinkName: [-1.5, ({ line }) => line.isDrinkName && !isCategory(line)],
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
  continuesList: [-2, continuesList],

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
  hasVintage: [-2, ({ line }) => line.hasVintage && !isCategory(line)],
  hasListMarker: [-1.5, ({ line }) => line.hasListMarker && !isCategory(line)],
  hasFlatPrice: [2, ({ line }) => line.hasFlatPrice && line.isSubheading],
  pricesTheListBelow: [4, pricesTheListBelow],
  precedesPricedList: [1.5, precedesPricedList],
};

const NOTE_CUES = {
  prior: [-2.5, () => true],
  isDrinkName: [-2, ({ line }) => line.isDrinkName],
  isNotice: [5, ({ line }) => line.isNotice],
  isProse: [2, ({ line }) => line.isProse],
  hasItemFields: [-3, ({ line }) => hasOwnPrice(line) || hasAbv(line) || line.isTabular],
};

module.exports = { HEADING_CUES, NOTE_CUES };
