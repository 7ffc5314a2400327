// The evidence for each role that a line can have. A cue is `[weight, test]`; a role's score is
// the sum of the weights whose test passes. Weights are rough log-odds against the role 'name'.
//
// A test receives `line`, its neighbours `previous` and `next`, the menu's `profile`, and the
// reading so far: `previousRole`, the open `entry` and the `lastHeading`.
const { hasAbv, hasPrice, isCategory } = require('./profile');

const FONT_RATIOS = { distinct: 1.12, large: 1.25, huge: 1.6 };
// In lines of text.
const GAP_TOLERANCE = 0.25;
const DETACHED_GAP = 1.5;
const MIN_INDENT = 0.6;
const CASE_PROMINENCE = { upper: 3, title: 2, sentence: 1, lower: 0 };

const always = () => true;
const isLarger = (line, other, ratio = FONT_RATIOS.distinct) =>
  line.fontSize > ratio * other.fontSize;
const isSameSize = (a, b) => !isLarger(a, b) && !isLarger(b, a);
const isSameCase = (a, b) => (a.letterCase === 'upper') === (b.letterCase === 'upper');
const getCaseDrop = (upper, lower) =>
  CASE_PROMINENCE[upper.letterCase] - CASE_PROMINENCE[lower.letterCase];
const getFontRatio = ({ line, profile }) => line.fontSize / (profile.nameFontSize || line.fontSize);
const isTight = ({ line, profile }) =>
  line.gapAbove < profile.wideGap - GAP_TOLERANCE &&
  line.gapAbove < (profile.wideGap + profile.narrowGap) / 2;
const isSpaced = ({ line, profile }) =>
  line.gapAbove > profile.narrowGap + GAP_TOLERANCE &&
  line.gapAbove > (profile.wideGap + profile.narrowGap) / 2;
const isGrouped = ({ line, entry, next }) =>
  line.gapAbove + GAP_TOLERANCE / 2 <
  Math.min(
    entry.nameLine.gapAbove,
    (entry.hasPrice ? line.gapAfterUnpricedLines : next?.gapAbove) ?? Infinity,
  );
const isDetached = ({ line, profile }) => line.gapAbove > profile.narrowGap + DETACHED_GAP;
const isIndented = (line, other) =>
  line.indent - other.indent > MIN_INDENT &&
  !(Math.abs(line.center - other.center) < 2 * MIN_INDENT);
const isDetail = (line) => line.detailKind !== null;
const repeatsPrice = ({ line, entry }) => hasPrice(line) && entry.hasPrice;
const repeatsAbv = ({ line, entry }) => hasAbv(line) && entry.hasAbv;
const hasHeadingWords = (line) =>
  line.heading !== null || line.isSubheading || ['style', 'origin'].includes(line.detailKind);

const HEADING_CUES = [
  [-3.5, always],
  [5.5, ({ line }) => isCategory(line)],
  [1.5, ({ line }) => !isCategory(line) && hasHeadingWords(line)],
  [1.5, ({ line }) => line.heading?.certainty === 'titled'],
  [1, ({ line }) => line.heading?.certainty === 'generic' || line.isSubheading],
  [
    -2,
    ({ line, next, profile }) =>
      !isCategory(line) &&
      next &&
      !isLarger(line, next) &&
      isSameCase(line, next) &&
      !(profile.isPriced && hasPrice(next)) &&
      !next.isTabular,
  ],
  [
    1,
    ({ line, lastHeading, profile }) =>
      lastHeading &&
      isSameSize(line, lastHeading) &&
      isSameCase(line, lastHeading) &&
      isLarger(line, { fontSize: profile.nameFontSize }),
  ],
  [-1, ({ line, next }) => !isCategory(line) && next?.isProse],
  [2.5, (context) => getFontRatio(context) > FONT_RATIOS.large],
  [2, (context) => getFontRatio(context) > FONT_RATIOS.huge],
  [-2, (context) => getFontRatio(context) < 1 / FONT_RATIOS.distinct],
  [1.5, ({ line, profile }) => line.letterCase === 'upper' && profile.hasMixedCaseNames],
  [
    1,
    ({ line, previous, profile }) =>
      !previous || line.gapAbove > profile.wideGap + 2 * GAP_TOLERANCE,
  ],
  [-2, (context) => context.entry && isTight(context)],
  [
    -1.5,
    ({ line, lastHeading }) =>
      lastHeading && isLarger(lastHeading, line, FONT_RATIOS.large) && isCategory(lastHeading),
  ],
  [3, ({ line }) => line.endsInText && line.text.endsWith(':')],
  [-3.5, ({ line }) => hasPrice(line)],
  // "Cocktails £9" over a list without prices.
  [
    4,
    ({ line, next, profile }) =>
      line.heading &&
      line.heading.certainty !== 'partial' &&
      hasPrice(line) &&
      next &&
      !hasPrice(next) &&
      !next.isProse &&
      !isCategory(next) &&
      (isCategory(line) || isLarger(line, { fontSize: profile.nameFontSize })),
  ],
  [
    1.5,
    ({ line, next, profile }) =>
      hasHeadingWords(line) && !hasPrice(line) && profile.isPriced && next?.price && !next.isProse,
  ],
  [
    1,
    ({ line, profile }) =>
      hasHeadingWords(line) && line.gapAbove > profile.wideGap + GAP_TOLERANCE / 2,
  ],
  [-3, ({ line }) => hasAbv(line)],
  [-3, ({ line }) => line.isTabular],
  [-1.5, ({ line }) => line.hasListMarker],
  [-2, ({ line }) => line.isProse && !isCategory(line)],
  [-2, ({ line, profile }) => line.letterCase === 'lower' && profile.hasCapitalizedNames],
  [-1, ({ previous, next }) => previous && !next],
  [
    -4,
    ({ line, previous, next }) =>
      previous && isCategory(previous) && (!next || isCategory(next)) && isSameSize(line, previous),
  ],
];

const NAME_CUES = [
  [0.5, ({ line }) => line.price !== null],
  [2, ({ line }) => line.hasListMarker],
  [1.5, ({ line }) => line.isTabular],
  [1, ({ previousRole }) => previousRole === 'heading'],
  [-2, ({ line }) => line.isProse],
  [-2, ({ line, profile }) => line.letterCase === 'lower' && profile.hasCapitalizedNames],
  [-1, ({ line, profile }) => line.letterCase !== 'upper' && profile.hasUpperCaseNames],
  [-1, (context) => getFontRatio(context) < 1 / FONT_RATIOS.large],
  [-3, ({ line }) => line.text.startsWith('(')],
  [-3, (context) => getFontRatio(context) > FONT_RATIOS.huge && !hasPrice(context.line)],
  [-1.5, ({ previous }) => previous?.endsMidPhrase],
  [-2, ({ line, profile }) => line.confidence < profile.confidence - 0.12 && line.price === null],
  [-2, (context) => getFontRatio(context) < 1 / FONT_RATIOS.huge],
  [
    -1.5,
    ({ line }) =>
      line.detailKind === 'origin' && line.endsWithPlace && line.price === null && !line.isTabular,
  ],
  [-1, ({ line, profile }) => line.letterCase === 'sentence' && profile.hasTitleCaseNames],
  [-1, ({ line }) => line.details.length >= 2 && !line.isTabular && line.price === null],
  [0.5, ({ line, next }) => next && line.gapAbove > next.gapAbove + GAP_TOLERANCE],
];

const CONTINUATION_CUES = [
  [-4, always],
  [-3, ({ line }) => !line.isPhotographed],
  [3, ({ line, previous }) => previous.endsMidPhrase || line.text.startsWith('&')],
  [1.5, isTight],
  [1.5, isGrouped],
  [2, ({ line }) => line.mayBeWrapped],
  [1, ({ previous, profile }) => previous.text.length >= profile.longNameLength],
  [-1, ({ previous }) => hasHeadingWords(previous) && !hasPrice(previous)],
  [-3, isSpaced],
  [1.5, ({ line, previous }) => line.price !== null && !hasPrice(previous)],
  [2, ({ line, previous }) => line.text.length < previous.text.length / 2],
  [-1.5, ({ line, previous }) => line.name.length > previous.text.length],
  [-3, ({ line, previous }) => !isSameSize(line, previous)],
  [-3, ({ line, previous }) => !isSameCase(line, previous)],
  [-2, ({ line }) => line.isProse],
  [-2, ({ line }) => line.detailKind === 'origin'],
  [
    -3,
    ({ line, previous }) =>
      previous.details.length > 0 ||
      previous.foldedPrice !== null ||
      line.hasListMarker ||
      line.isTabular,
  ],
  [-1.5, ({ previousRole }) => previousRole === 'continuation'],
  [-6, (context) => repeatsPrice(context) || repeatsAbv(context)],
];

const DESCRIPTION_CUES = [
  [-2, always],
  [1, ({ line, entry }) => isLarger(entry.nameLine, line)],
  [
    1,
    (context) =>
      isLarger(context.entry.nameLine, context.line) &&
      getFontRatio(context) < 1 / FONT_RATIOS.distinct,
  ],
  [
    -2,
    ({ line, previous, previousRole }) =>
      previousRole === 'description' && isLarger(line, previous, FONT_RATIOS.large),
  ],
  [-2, ({ line, entry }) => isLarger(line, entry.nameLine) && !line.isProse],
  [
    -2,
    ({ line, previous, previousRole }) =>
      previousRole === 'description' && isLarger(line, previous) && !line.isProse,
  ],
  [1.5, ({ line, entry }) => getCaseDrop(entry.nameLine, line) > 0],
  [0, ({ line, entry }) => getCaseDrop(entry.nameLine, line) < 0 && line.letterCase === 'upper'],
  [1.5, ({ line }) => line.isProse],
  [
    1.5,
    ({ line, entry }) =>
      (isDetail(line) || line.endsWithPlace) &&
      line.detailKind !== entry.nameLine.detailKind &&
      line.detailKind !== 'producer',
  ],
  [1, ({ line, entry }) => line.isCompany && !entry.nameLine.isCompany && !entry.hasPrice],
  // A price after a description ends the entry.
  [-2, ({ previous, previousRole }) => previousRole === 'description' && hasPrice(previous)],
  [2, ({ line, entry }) => hasAbv(line) && !entry.hasAbv],
  [2, ({ line, entry }) => entry.nameLine.hasListMarker && !line.hasListMarker],
  [1, ({ line, entry }) => isIndented(line, entry.nameLine)],
  [1, isTight],
  [2, isGrouped],
  [1, ({ line, entry }) => line.details.length > entry.nameLine.details.length + 1],
  [
    0,
    ({ line, entry }) =>
      line.text.length > 1.5 * entry.nameLine.text.length && line.text.length > 25,
  ],
  [
    -1,
    ({ line, entry }) =>
      isSameSize(line, entry.nameLine) &&
      line.letterCase === entry.nameLine.letterCase &&
      !line.isProse,
  ],
  [-1.5, isSpaced],
  [-4, isDetached],
  [
    1.5,
    ({ line, entry }) => line.confidence < entry.nameLine.confidence - 0.12 && line.price === null,
  ],
  [
    -1.5,
    (context) =>
      context.profile.areNamesPriced &&
      context.line.price !== null &&
      !context.line.isProse &&
      getFontRatio(context) > 1 / FONT_RATIOS.distinct &&
      context.next?.price,
  ],
  [2.5, ({ line }) => line.isNotice],
  [
    -1,
    ({ line, previous, previousRole, entry }) =>
      previousRole === 'description' &&
      !line.isProse &&
      !previous.isProse &&
      isSameSize(line, entry.nameLine) &&
      line.letterCase === entry.nameLine.letterCase,
  ],
  [-4, repeatsPrice],
  [-3, repeatsAbv],
  [-2, ({ line, entry }) => line.isTabular && entry.nameLine.isTabular],
];

const NOTE_CUES = [
  [-2.5, always],
  [5, ({ line }) => line.isNotice],
  [2, ({ line }) => line.isProse],
  [-2, ({ line }) => line.price !== null],
  [-3, ({ line }) => hasAbv(line) || line.isTabular],
];

const BYLINE_CUES = [
  [-5, always],
  [3, ({ line, next }) => next && isLarger(next, line)],
  [3.5, ({ line, next }) => next && line.gapAbove > next.gapAbove + GAP_TOLERANCE / 2],
  [2.5, ({ line }) => line.detailKind === 'producer'],
  [-4, ({ line }) => line.isProse || hasPrice(line) || hasAbv(line) || line.isTabular],
];

const CUES_BY_ROLE = {
  name: NAME_CUES,
  heading: HEADING_CUES,
  continuation: CONTINUATION_CUES,
  description: DESCRIPTION_CUES,
  byline: BYLINE_CUES,
  note: NOTE_CUES,
};

/** Returns how well `context.line` fits `role`. */
function scoreRole(role, context) {
  return CUES_BY_ROLE[role].reduce(
    (sum, [weight, test]) => (test(context) ? sum + weight : sum),
    0,
  );
}

module.exports = { ROLES: Object.keys(CUES_BY_ROLE), scoreRole };
