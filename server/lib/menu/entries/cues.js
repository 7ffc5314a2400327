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
  [6, ({ line }) => isCategory(line)],
  [2, ({ line }) => !isCategory(line) && hasHeadingWords(line)],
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
  [-4, ({ line }) => hasPrice(line)],
  // "Cocktails £9" over a list without prices.
  [
    4,
    ({ line, next, profile }) =>
      isCategory(line) &&
      hasPrice(line) &&
      next &&
      !hasPrice(next) &&
      (!profile.isPriced || isLarger(line, { fontSize: profile.nameFontSize })),
  ],
  [-3, ({ line }) => hasAbv(line)],
  [-3, ({ line }) => line.isTabular],
  [-1.5, ({ line }) => line.hasListMarker],
  [-2, ({ line }) => line.isProse && !isCategory(line)],
  [-2, ({ line, profile }) => line.letterCase === 'lower' && profile.hasCapitalizedNames],
  [-1, ({ previous, next }) => previous && !next],
];

const NAME_CUES = [
  [1.5, ({ line }) => line.price !== null],
  [2, ({ line }) => line.hasListMarker],
  [1, ({ line }) => line.isTabular],
  [1, ({ previousRole }) => previousRole === 'heading'],
  [-2, ({ line }) => line.isProse],
  [-2, ({ line, profile }) => line.letterCase === 'lower' && profile.hasCapitalizedNames],
  [-1, ({ line, profile }) => line.letterCase !== 'upper' && profile.hasUpperCaseNames],
  [-1, (context) => getFontRatio(context) < 1 / FONT_RATIOS.large],
  [-3, ({ line }) => line.text.startsWith('(')],
  [-1.5, ({ previous }) => previous?.endsMidPhrase],
];

const CONTINUATION_CUES = [
  [-3, always],
  [-3, ({ line }) => !line.canWrap],
  [3, ({ line, previous }) => previous.endsMidPhrase || line.text.startsWith('&')],
  [2.5, isTight],
  [-3, isSpaced],
  [1.5, ({ line, previous }) => line.price !== null && !hasPrice(previous)],
  [1, ({ line, previous }) => line.text.length < previous.text.length / 2],
  [-1.5, ({ line, previous }) => line.name.length > previous.text.length],
  [-3, ({ line, previous }) => !isSameSize(line, previous)],
  [-3, ({ line, previous }) => !isSameCase(line, previous)],
  [-2, ({ line }) => line.isProse],
  [-2, ({ line }) => line.detailKind === 'origin'],
  [
    -3,
    ({ line, previous }) =>
      previous.details.length > 0 || previous.foldedPrice !== null || line.hasListMarker,
  ],
  [-1.5, ({ previousRole }) => previousRole === 'continuation'],
  [-6, (context) => repeatsPrice(context) || repeatsAbv(context)],
];

const DESCRIPTION_CUES = [
  [-2, always],
  [2, ({ line, entry }) => isLarger(entry.nameLine, line)],
  [1, ({ line, entry }) => isLarger(entry.nameLine, line, FONT_RATIOS.large)],
  [-2, ({ line, entry }) => isLarger(line, entry.nameLine) && !line.isProse],
  [
    -2,
    ({ line, previous, previousRole }) =>
      previousRole === 'description' && isLarger(line, previous) && !line.isProse,
  ],
  [1.5, ({ line, entry }) => getCaseDrop(entry.nameLine, line) > 0],
  [-2, ({ line, entry }) => getCaseDrop(entry.nameLine, line) < 0 && line.letterCase === 'upper'],
  [1.5, ({ line }) => line.isProse],
  [
    1.5,
    ({ line, entry }) =>
      (isDetail(line) || line.endsWithPlace) &&
      line.detailKind !== entry.nameLine.detailKind &&
      line.detailKind !== 'producer',
  ],
  [1.5, ({ line, entry }) => hasAbv(line) && !entry.hasAbv],
  [1.5, ({ line, entry }) => entry.nameLine.hasListMarker && !line.hasListMarker],
  [1, ({ line, entry }) => isIndented(line, entry.nameLine)],
  [1, isTight],
  [-1.5, isSpaced],
  [-4, isDetached],
  [-4, repeatsPrice],
  [-3, repeatsAbv],
  [-2, ({ line, entry }) => line.isTabular && entry.nameLine.isTabular],
];

const NOTE_CUES = [
  [-3, always],
  [5, ({ line }) => line.isNotice],
  [2, ({ line }) => line.isProse],
  [-2, ({ line }) => line.price !== null],
  [-3, ({ line }) => hasAbv(line) || line.isTabular],
];

const CUES_BY_ROLE = {
  name: NAME_CUES,
  heading: HEADING_CUES,
  continuation: CONTINUATION_CUES,
  description: DESCRIPTION_CUES,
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
