// Finds the rows to write. Entities are immutable, so an unchanged one keeps its reference.

// Most changes touch one entity; trimming the equal ends leaves only that one to compare.
function trimEqualEnds(previous, next) {
  let start = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (start < previousEnd && previous[start] === next[start]) start += 1;
  while (
    start < Math.min(previousEnd, nextEnd) &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return [previous.slice(start, previousEnd), next.slice(start, nextEnd)];
}

export function diffEntities(previous, next) {
  if (previous === next) return { upserts: [], deletedIds: [] };

  const [previousRange, nextRange] = trimEqualEnds(previous, next);
  const previousEntities = new Set(previousRange);
  const nextIds = new Set(nextRange.map(({ id }) => id));
  return {
    upserts: nextRange.filter((entity) => !previousEntities.has(entity)),
    deletedIds: previousRange.map(({ id }) => id).filter((id) => !nextIds.has(id)),
  };
}
