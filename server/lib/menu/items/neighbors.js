// Selects the entries that are printed close enough to an entry to be of its kind.

const NEIGHBOR_RADIUS = 3;

/** Returns whether the entries `a` and `b` share a section and a column. */
function isSameGroup(a, b) {
  return a.section === b.section && a.columnIndex === b.columnIndex;
}

/** Returns the entries of the same group within NEIGHBOR_RADIUS of `entries[index]`. */
function listNeighbors(entries, index) {
  const entry = entries[index];
  return entries
    .slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS + 1)
    .filter((other) => other !== entry && isSameGroup(other, entry));
}

module.exports = { isSameGroup, listNeighbors };
