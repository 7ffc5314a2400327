// Selects the entries that are printed close enough to an entry to be of its kind.

const NEIGHBOR_RADIUS = 3;

/** Returns the entries near `entries[index]` that share its section and its column. */
function listNeighbors(entries, index) {
  const entry = entries[index];
  return entries
    .slice(Math.max(0, index - NEIGHBOR_RADIUS), index + NEIGHBOR_RADIUS + 1)
    .filter(
      (other) =>
        other !== entry &&
        other.section === entry.section &&
        other.columnIndex === entry.columnIndex,
    );
}

module.exports = { listNeighbors };
