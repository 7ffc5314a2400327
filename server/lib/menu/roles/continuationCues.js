// The cues for a line that continues a wrapped name.
const { isGrouped, repeatsAbv, repeatsPrice } = require('./descriptionCues');
const {
  hasAbv,
  hasHeadingWords,
  hasOwnPrice,
  hasPrice,
  isSameType,
  isSameCase,
  isSameSize,
  isSpaced,
  isTight,
} = require('./lineTraits');

function wrapsAfterPrice({ line, entry }) {
  return line.mayBeWrapped && isSameType(line, entry.nameLine) && entry.hasPrice && !hasPrice(line);
}

/** Where descriptions have a type of their own, a close line in the name's type is more of the name. */
function keepsNameType({ line, entry, profile }) {
  return (
    profile.hasDistinctDescriptions &&
    isSameType(line, entry.nameLine) &&
    isTight(line, profile) &&
    !hasAbv(line)
  );
}

function followsKnownDrink({ line, previous }) {
  return previous.isDrinkName && previous.detailKind === 'style' && !line.completesTerm;
}

const CONTINUATION_CUES = {
  prior: [-4, () => true],
  isPasted: [-3, ({ line }) => !line.isPhotographed],

  continuesPhrase: [3, ({ line, previous }) => previous.endsMidPhrase || line.text.startsWith('&')],
  completesTerm: [3, ({ line }) => line.completesTerm],
  followsFullLine: [2, ({ line }) => line.mayBeWrapped],
  wrapsAfterPrice: [1.5, wrapsAfterPrice],
  keepsNameType: [1, keepsNameType],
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
  isStyleWithAbv: [-2, ({ line }) => line.detailKind === 'style' && line.abv !== null],
  isAnotherBrand: [-1.5, ({ line }) => line.detailKind === 'producer' && !line.isCompany],
  isListItem: [-3, ({ line }) => line.hasListMarker || line.isTabular],
  followsKnownDrink: [-1.5, followsKnownDrink],
  followsHeadingWords: [-1, ({ previous }) => hasHeadingWords(previous) && !hasPrice(previous)],
  followsEndOfName: [
    -3,
    ({ previous }) => previous.details.length > 0 || previous.foldedPrice !== null,
  ],
  repeatsQuantity: [-6, (context) => repeatsPrice(context) || repeatsAbv(context)],
};

module.exports = { CONTINUATION_CUES };
