// Measures the conventions of one menu, against which each of its lines is judged.
const { computeFraction, computeMedian, computeQuantile } = require('../../text/statistics');
const { hasOwnPrice, hasPrice, isCategory, isLarger, isSameCase } = require('./lineTraits');

const MIN_SAMPLE_COUNT = 3;
const MIN_SAMPLE_FRACTION = 0.3;
const MIN_PRICED_COUNT = 2;
const MIN_PRICED_FRACTION = 0.15;
const DOMINANT_FRACTION = 0.7;
const RARE_FRACTION = 0.2;
// A sample of names includes some short descriptions, which are set smaller.
const NAME_SIZE_QUANTILE = 0.6;
const LONG_NAME_QUANTILE = 0.7;
const GAP_QUANTILES = { narrow: 0.25, wide: 0.75 };

const isShortLine = (line) => !line.isProse && !line.isNotice && !isCategory(line);

/** Returns the `lines` that satisfy `predicate` if there are enough of them, otherwise all. */
function narrowSample(lines, predicate) {
  const sample = lines.filter(predicate);
  const minCount = Math.max(MIN_SAMPLE_COUNT, MIN_SAMPLE_FRACTION * lines.length);
  return sample.length >= minCount ? sample : lines;
}

function measureNames(names) {
  const isDominant = (...letterCases) =>
    computeFraction(names, (line) => letterCases.includes(line.letterCase)) >= DOMINANT_FRACTION;
  return {
    typicalName: {
      fontSize: computeQuantile(
        names.map((line) => line.fontSize),
        NAME_SIZE_QUANTILE,
      ),
      confidence: computeMedian(names.map((line) => line.confidence)),
    },
    longNameLength: computeQuantile(
      names.map((line) => line.text.length),
      LONG_NAME_QUANTILE,
    ),
    hasUpperCaseNames: isDominant('upper'),
    hasTitleCaseNames: isDominant('upper', 'title'),
    hasCapitalizedNames: isDominant('upper', 'title', 'sentence', 'none'),
    hasMixedCaseNames: isDominant('title', 'sentence', 'lower'),
  };
}

/** Returns the usual number of lines from one price to the next, or 0 for too few prices. */
function computeLinesPerPrice(columns) {
  const distances = columns.flatMap(({ lines }) => {
    const indexes = lines.flatMap((line, index) => (hasPrice(line) ? [index] : []));
    return indexes.slice(1).map((lineIndex, index) => lineIndex - indexes[index]);
  });
  return distances.length < MIN_SAMPLE_COUNT ? 0 : computeMedian(distances);
}

/** Returns the profile of the menu in `columns`, from a guess at which lines are names. */
function estimateProfile(columns) {
  const lines = columns.flatMap((column) => column.lines);
  const shortLines = lines.filter(isShortLine);
  const candidates = narrowSample(
    shortLines.length > 0 ? shortLines : lines,
    (line) => line.letterCase !== 'lower',
  );
  const gaps = columns.flatMap((column) =>
    column.lines
      .filter(
        (line, index) => index > 0 && !isCategory(line) && !isCategory(column.lines[index - 1]),
      )
      .map((line) => line.gapAbove),
  );
  // Where an entry ends with its price on a line of its own, the line after that is a name.
  const linesAfterPrices = columns.flatMap((column) =>
    column.lines.filter((line, index) => column.lines[index - 1]?.foldedPrice && isShortLine(line)),
  );
  const isPriceLast =
    linesAfterPrices.length >= Math.max(MIN_SAMPLE_COUNT, lines.filter(hasOwnPrice).length);
  const hasMultilineEntries = computeLinesPerPrice(columns) > 1;
  const minPricedCount = Math.max(MIN_PRICED_COUNT, MIN_PRICED_FRACTION * candidates.length);
  return {
    ...measureNames(isPriceLast ? linesAfterPrices : narrowSample(candidates, hasOwnPrice)),
    narrowGap: computeQuantile(gaps, GAP_QUANTILES.narrow),
    wideGap: computeQuantile(gaps, GAP_QUANTILES.wide),
    isPriced: isPriceLast || lines.filter(hasPrice).length >= minPricedCount,
    hasMultilineEntries,
    hasDescriptions: hasMultilineEntries,
    hasDistinctDescriptions: false,
    lacksDescriptions: false,
  };
}

/** Returns `profile` measured again from `lines`, which have the `role` of a first reading. */
function refineProfile(profile, lines) {
  const entryLines = lines.filter(({ role }) => role === 'name' || role === 'description');
  const names = entryLines.filter(({ role }) => role === 'name');
  if (names.length < MIN_SAMPLE_COUNT) return profile;
  const describedNames = entryLines
    .map((name, index) => ({ name, description: entryLines[index + 1] }))
    .filter(({ name, description }) => name.role === 'name' && description?.role === 'description');
  const distinctFraction = computeFraction(
    describedNames,
    ({ name, description }) => isLarger(name, description) || !isSameCase(name, description),
  );
  return {
    ...profile,
    ...measureNames(narrowSample(names, hasOwnPrice)),
    hasDescriptions: describedNames.length > names.length / 2,
    hasDistinctDescriptions: distinctFraction >= DOMINANT_FRACTION,
    lacksDescriptions: describedNames.length <= RARE_FRACTION * names.length,
  };
}

module.exports = { estimateProfile, refineProfile };
