// Keeps tastings sorted newest first, so that a period is a contiguous range of the array.
import { findPartitionIndex, removeById } from '../arrays';

function compareDescending(left, right) {
  if (left === right) return 0;
  return left > right ? -1 : 1;
}

function buildSortEntry(tasting) {
  return { tasting, timestamp: Date.parse(tasting.tastedAt) };
}

function compareEntries(left, right) {
  return (
    right.timestamp - left.timestamp ||
    compareDescending(left.tasting.createdAt, right.tasting.createdAt) ||
    compareDescending(left.tasting.id, right.tasting.id)
  );
}

export function sortTastings(tastings) {
  return tastings
    .map(buildSortEntry)
    .sort(compareEntries)
    .map(({ tasting }) => tasting);
}

/** Returns `sortedTastings` with `tasting` at its sorted index, replacing any with its `id`. */
export function insertTasting(sortedTastings, tasting) {
  const result = removeById(sortedTastings, tasting.id);
  const entry = buildSortEntry(tasting);
  const isNewer = (other) => compareEntries(buildSortEntry(other), entry) < 0;
  result.splice(findPartitionIndex(result, isNewer), 0, tasting);
  return result;
}
