// The cues for a line that describes the entry above it.
const {
  FONT_RATIOS,
  hasAbv,
  hasMoreCapitals,
  hasOwnPrice,
  hasPrice,
  isDetached,
  isLarger,
  isSameType,
  isSpaced,
  isTight,
  isWider,
} = require('./lineTraits');

const repeatsPrice = ({ line, entry }) => hasPrice(line) && entry.hasPrice;
const repeatsAbv = ({ line, entry }) => hasAbv(line) && entry.hasAbv;

/** Returns whether `line` is closer to the open entry than that entry is to its neighbours. */
function isGrouped({ line, next, afterNext, entry }) {
  const laterLines = entry.hasPrice ? [next, afterNext] : [next];
  return (
    isWider(entry.nameLine.gapAbove, line.gapAbove) &&
    laterLines.some((later) => !later || isWider(later.gapAbove, line.gapAbove))
  );
}

/** A style or a place describes a name, unless that name is a style or a place itself. */
function addsDetail({ line, entry }) {
  const { detailKind, endsWithPlace } = line;
  if (detailKind === 'producer' || detailKind === entry.nameLine.detailKind) return false;
  return detailKind !== null || endsWithPlace;
}

const addsCompany = ({ line, entry }) => line.isCompany && !entry.nameLine.isCompany;

/** "Foxhole | Loire, France" between "Sancerre" and a price on a line of its own. */
function listsDetailsBeforePrice({ line, entry, profile }) {
  const precedesPrice = !entry.hasPrice && hasPrice(line) && !hasOwnPrice(line);
  const listsDetails = line.details.length > 0 && line.endsWithPlace;
  return (
    profile.hasMultilineEntries && precedesPrice && listsDetails && !entry.nameLine.isSubheading
  );
}

/** The lines between a wine with its vintage and a price on a line of its own describe that wine. */
function followsVintage({ line, entry }) {
  const awaitsPrice = entry.needsPrice && !entry.hasPrice;
  return awaitsPrice && entry.nameLine.hasVintage && !line.hasVintage && !hasOwnPrice(line);
}

/** "Chianti Classico 2020" does not describe "Tuscany", which is its heading. */
function isWineUnderRegion({ line, entry }) {
  const { detailKind, hasVintage } = entry.nameLine;
  return line.hasVintage && detailKind === 'origin' && !hasVintage && !entry.hasPrice;
}

const resemblesName = ({ line, entry }) => !line.isProse && isSameType(line, entry.nameLine);

function startsPricedList({ line, next, profile }) {
  if (!next || line.isProse || isLarger(profile.typicalName, line)) return false;
  return hasOwnPrice(line) && hasOwnPrice(next);
}

const DESCRIPTION_CUES = {
  prior: [-2, () => true],
  isUnusual: [-1, ({ profile }) => profile.lacksDescriptions],

  isProse: [1.5, ({ line }) => line.isProse],
  isNotice: [2.5, ({ line }) => line.isNotice],
  addsDetail: [1.5, addsDetail],
  addsCompany: [1, (context) => addsCompany(context) && !context.entry.hasPrice],
  addsCompanyAfterPrice: [
    2.5,
    (context) => addsCompany(context) && context.entry.hasPrice && !hasPrice(context.line),
  ],
  listsDetailsBeforePrice: [2.5, listsDetailsBeforePrice],
  followsVintage: [2, followsVintage],
  isWineUnderRegion: [-3, isWineUnderRegion],
  addsAbv: [2, ({ line, entry }) => hasAbv(line) && !entry.hasAbv],
  hasMoreParts: [1.5, ({ line, entry }) => line.details.length > entry.nameLine.details.length + 1],
  lacksListMarker: [2, ({ line, entry }) => entry.nameLine.hasListMarker && !line.hasListMarker],

  isSmaller: [1, ({ line, entry }) => isLarger(entry.nameLine, line)],
  isSmallerThanNames: [
    1,
    ({ line, entry, profile }) =>
      isLarger(entry.nameLine, line) && isLarger(profile.typicalName, line),
  ],
  hasFewerCapitals: [1.5, ({ line, entry }) => hasMoreCapitals(entry.nameLine, line)],
  isLarger: [
    -2,
    ({ line, previous, profile }) =>
      isLarger(line, previous) && !line.isProse && !isTight(line, profile),
  ],
  isMuchLarger: [
    -2,
    ({ line, previous }) =>
      isLarger(line, previous, FONT_RATIOS.large) && !hasMoreCapitals(previous, line),
  ],
  resemblesName: [-1, resemblesName],
  extendsListOfNames: [
    -1,
    (context) =>
      context.previousRole === 'description' && !context.previous.isProse && resemblesName(context),
  ],
  returnsToUpperCase: [
    -2,
    ({ line, previous, profile }) =>
      profile.hasUpperCaseNames &&
      line.letterCase === 'upper' &&
      previous.letterCase !== 'upper' &&
      !hasAbv(line),
  ],

  isTight: [1, ({ line, profile }) => isTight(line, profile)],
  isGrouped: [2, isGrouped],
  isSpaced: [-1.5, ({ line, profile }) => isSpaced(line, profile)],
  isDetached: [-4, ({ line, profile }) => isDetached(line, profile)],

  repeatsPrice: [-4, repeatsPrice],
  annotatesOtherSize: [
    2.5,
    ({ line, profile }) =>
      line.hasVolume &&
      (isTight(line, profile) || (line.letterCase === 'lower' && profile.hasCapitalizedNames)),
  ],
  repeatsAbv: [-3, repeatsAbv],
  repeatsCells: [
    -2,
    ({ line, entry }) =>
      line.isTabular && entry.nameLine.isTabular && !(line.isPhotographed && entry.hasPrice),
  ],
  followsFinalPrice: [
    -2,
    ({ previous, previousRole }) => previousRole === 'description' && hasPrice(previous),
  ],
  startsPricedList: [-1.5, startsPricedList],
};

module.exports = { DESCRIPTION_CUES, isGrouped, repeatsAbv, repeatsPrice };
