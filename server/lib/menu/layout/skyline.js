// A sweep line that remembers the last item seen at each position along one axis.

const BUCKET_COUNT = 1000;

/** Creates a skyline from `min` to `max`. Both of its operations take at most BUCKET_COUNT steps. */
function createSkyline(min, max) {
  const buckets = new Array(BUCKET_COUNT + 1).fill(null);
  const getIndex = (position) => Math.round((BUCKET_COUNT * (position - min)) / (max - min || 1));

  return {
    addItem(item, start, end) {
      buckets.fill(item, getIndex(start), getIndex(end) + 1);
    },
    /** Returns the distinct items that are visible between `start` and `end`, in axis order. */
    listItems(start, end) {
      return [...new Set(buckets.slice(getIndex(start), getIndex(end) + 1))].filter(Boolean);
    },
  };
}

module.exports = { createSkyline };
