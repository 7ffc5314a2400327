// The cues for the lines that name a drink: the name, its second line, and a producer above it.
const { isGrouped, repeatsAbv, repeatsPrice } = require('./descriptionCues');
const {
  FONT_RATIOS,
  hasAbv,
  hasHeadingWords,
  hasOwnPrice,
  hasPrice,
  isLarger,
  isLessLegible,
  isSameCase,
  isSameSize,
  isSpaced,
  isTight,
  isWider,
} = require('./lineTraits');

const startsGroup = ({ line, next }) => next && isWider(line.gapAbove, next.gapAbove);

const NAME_CUES = {
  hasPrice: [1, ({ line }) => hasOwnPrice(line)],
  hasListMarker: [1.5, ({ line }) => line.hasListMarker],
  isTabular: [1.5, ({ line, profile }) => line.isTabular && (hasPrice(line) || !profile.isPriced)],
  followsHeading: [1, ({ previousRole }) => previousRole === 'heading'],
  startsGroup: [0.5, startsGroup],

  isProse: [-2, ({ line }) => line.isProse],
  isPlace: [
    -1.5,
    ({ line, entry }) =>
      entry && line.detailKind === 'origin' && !hasOwnPrice(line) && !line.isTabular,
  ],
  isParenthesized: [-3, ({ line }) => line.text.startsWith('(') && !line.isTabular],
  continuesPhrase: [-1.5, ({ previous }) => previous?.endsMidPhrase],

  lacksInitialCapital: [
    -2,
    ({ line, profile }) => line.letterCase === 'lower' && profile.hasCapitalizedNames,
  ],
  lacksTitleCase: [
    -1,
    ({ line, profile }) => line.letterCase === 'sentence' && profile.hasTitleCaseNames,
  ],
  lacksUpperCase: [
    -1,
    ({ line, profile }) => line.letterCase !== 'upper' && profile.hasUpperCaseNames,
  ],
  isSmall: [-1, ({ line, profile }) => isLarger(profile.typicalName, line, FONT_RATIOS.large)],
  isTiny: [-2, ({ line, profile }) => isLarger(profile.typicalName, line, FONT_RATIOS.huge)],
  isIllegible: [
    -2,
    ({ line, profile }) => isLessLegible(line, profile.typicalName) && !hasOwnPrice(line),
  ],
  followsBareName: [
    -1,
    ({ previousRole, profile }) => previousRole === 'name' && profile.hasDescriptions,
  ],
};

const CONTINUATION_CUES = {
  prior: [-4, () => true],
  isPasted: [-3, ({ line }) => !line.isPhotographed],

  continuesPhrase: [3, ({ line, previous }) => previous.endsMidPhrase || line.text.startsWith('&')],
  followsFullLine: [2, ({ line }) => line.mayBeWrapped],
  followsLongName: [1, ({ previous, profile }) => previous.text.length >= profile.longNameLength],
  isShortRemainder: [2, ({ line, previous }) => line.text.length < previous.text.length / 2],
  suppliesPrice: [1.5, ({ line, previous }) => hasOwnPrice(line) && !hasPrice(previous)],
  isTight: [1.5, ({ line, profile }) => isTight(line, profile)],
  isGrouped: [1.5, isGrouped],

  isSpaced: [-3, ({ line, profile }) => isSpaced(line, profile)],
  isLonger: [-1, ({ line, previous }) => line.name.length > previous.text.length],
  changesSize: [-3, ({ line, previous }) => !isSameSize(line, previous)],
  changesCase: [-3, ({ line, previous }) => !isSameCase(line, previous)],
  isDescriptive: [-2, ({ line }) => line.isProse || line.detailKind === 'origin'],
  isAnotherBrand: [-1.5, ({ line }) => line.detailKind === 'producer' && !line.isCompany],
  isListItem: [-3, ({ line }) => line.hasListMarker || line.isTabular],
  followsHeadingWords: [-1, ({ previous }) => hasHeadingWords(previous) && !hasPrice(previous)],
  followsEndOfName: [
    -3,
    ({ previous }) => previous.details.length > 0 || previous.foldedPrice !== null,
  ],
  repeatsQuantity: [-6, (context) => repeatsPrice(context) || repeatsAbv(context)],
};

const BYLINE_CUES = {
  prior: [-5, () => true],
  isSmallerThanNext: [
    2.5,
    ({ line, next }) => next && isLarger(next, line) && !isLessLegible(next, line),
  ],
  startsGroup: [2.5, startsGroup],
  isProducer: [2.5, ({ line }) => line.detailKind === 'producer'],
  precedesPrice: [1, ({ next }) => next && hasOwnPrice(next)],
  hasOtherContent: [
    -4,
    ({ line }) => line.isProse || hasPrice(line) || hasAbv(line) || line.isTabular,
  ],
};

module.exports = { BYLINE_CUES, CONTINUATION_CUES, NAME_CUES };
