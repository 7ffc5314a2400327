// Measures the conventions of one menu, against which each of its lines is judged.
const { computeFraction, computeMedian, computeQuantile } = require('../../text/statistics');

const MIN_SAMPLE_COUNT = 3;
const MIN_PRICED_FRACTION = 0.3;
const MIN_DOMINANT_FRACTION = 0.75;

const hasPrice = (line) => line.price !== null || line.foldedPrice !== null;
const hasAbv = (line) => line.abv !== null || line.foldedAbv !== null;
const isCategory = (line) => line.heading?.certainty === 'category';

/** Returns the lines that are most likely to be names. */
function sampleNames(lines) {
  const shortLines = lines.filter((line) => !line.isProse && !line.isNotice && !isCategory(line));
  const capitalizedLines = shortLines.filter((line) => line.letterCase !== 'lower');
  const candidates =
    capitalizedLines.length >= shortLines.length / 3 ? capitalizedLines : shortLines;
  const pricedLines = candidates.filter((line) => line.price !== null);
  const isEnough =
    pricedLines.length >= Math.max(MIN_SAMPLE_COUNT, MIN_PRICED_FRACTION * candidates.length);
  return { candidates, names: isEnough ? pricedLines : candidates, areNamesPriced: isEnough };
}

function buildProfile(columns) {
  const lines = columns.flatMap((column) => column.lines);
  const { candidates, names, areNamesPriced } = sampleNames(lines);
  const gaps = columns.flatMap((column) =>
    column.lines
      .filter(
        (line, index) => index > 0 && !isCategory(line) && !isCategory(column.lines[index - 1]),
      )
      .map((line) => line.gapAbove),
  );
  const fontSizes = names.map((line) => line.fontSize);
  const isDominant = (predicate) => computeFraction(names, predicate) >= MIN_DOMINANT_FRACTION;
  return {
    // Without prices the sample includes short descriptions, which are set smaller than names.
    nameFontSize: areNamesPriced ? computeMedian(fontSizes) : computeQuantile(fontSizes, 0.65),
    longNameLength: computeQuantile(
      candidates.map((line) => line.text.length),
      0.7,
    ),
    narrowGap: computeQuantile(gaps, 0.25),
    wideGap: computeQuantile(gaps, 0.75),
    isPriced: lines.filter(hasPrice).length >= Math.max(2, 0.15 * candidates.length),
    areNamesPriced,
    confidence: computeMedian(lines.map((line) => line.confidence)),
    hasUpperCaseNames: isDominant((line) => line.letterCase === 'upper'),
    hasMixedCaseNames: isDominant((line) => line.letterCase !== 'upper'),
    hasTitleCaseNames:
      computeFraction(names, (line) => ['title', 'upper'].includes(line.letterCase)) > 0.6,
    hasCapitalizedNames: isDominant((line) => line.letterCase !== 'lower'),
  };
}

module.exports = { buildProfile, hasAbv, hasPrice, isCategory };
