// The cues for the lines that start an entry: the name, and a producer above it.
const {
  FONT_RATIOS,
  hasAbv,
  hasHeadingWords,
  hasOwnPrice,
  hasPrice,
  isSameType,
  isLarger,
  isLessLegible,
  isSameCase,
  isWider,
} = require('./lineTraits');

const startsGroup = ({ line, next }) => next && isWider(line.gapAbove, next.gapAbove);

/** A section may lack prices on a menu that has them. Only its first name is then in doubt. */
function continuesUnpricedList({ line, next, previousRole, entry }) {
  if (previousRole !== 'name' || !entry.needsPrice || entry.hasPrice) return false;
  return (
    isSameType(line, entry.nameLine) &&
    !line.isProse &&
    !hasPrice(line) &&
    !(next && hasPrice(next))
  );
}

/** "Latte" under "Espresso" is another drink, whereas "Stout" under "Night Ferry" is a style. */
function isAmongDrinks({ line, previous, next }) {
  const isUnpricedDrink = (other) =>
    other?.isDrinkName && isSameCase(line, other) && !hasPrice(other);
  return line.isDrinkName && [previous, next].some(isUnpricedDrink);
}

const NAME_CUES = {
  hasPrice: [1, ({ line }) => hasOwnPrice(line)],
  hasListMarker: [1.5, ({ line }) => line.hasListMarker],
  isTabular: [
    1.5,
    ({ line, profile }) => line.isTabular && (hasOwnPrice(line) || !profile.isPriced),
  ],
  followsHeading: [1, ({ previousRole }) => previousRole === 'heading'],
  startsGroup: [0.5, startsGroup],
  isAmongDrinks: [1.5, isAmongDrinks],
  continuesUnpricedList: [1.5, continuesUnpricedList],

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
  isOnlyUpperCase: [
    -1.5,
    ({ line, profile }) =>
      line.letterCase === 'upper' &&
      profile.hasMixedCaseNames &&
      hasHeadingWords(line) &&
      !hasPrice(line),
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

module.exports = { BYLINE_CUES, NAME_CUES };
