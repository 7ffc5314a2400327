// Summary statistics for measurements of text.

/** Returns the value that `fraction` of `values` lie below, or 0 when `values` is empty. */
function computeQuantile(values, fraction) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length * fraction)] ?? 0;
}

/** Returns the upper median of `values`, or 0 when `values` is empty. */
function computeMedian(values) {
  return computeQuantile(values, 0.5);
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 when `items` is empty. */
function computeFraction(items, predicate) {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

module.exports = { computeFraction, computeMedian, computeQuantile };
