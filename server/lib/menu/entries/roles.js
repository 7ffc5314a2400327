// Assigns a role to each line of a column with a Viterbi search, so that a later line can correct
// the reading of an earlier one: a name without a price may turn out to be a heading.
const { ROLES, scoreRole } = require('./cues');
const { hasAbv, hasPrice } = require('./profile');

const ENTRY_ROLES = ['continuation', 'description'];
const UNPRICED_ENTRY_PENALTY = 1.5;

function getClosingPenalty(entry, profile) {
  return entry && !entry.hasPrice && entry.needsPrice && profile.isPriced
    ? UNPRICED_ENTRY_PENALTY
    : 0;
}

function extendPath(path, role, { line, previous, next, profile }) {
  const { entry, lastHeading, role: previousRole } = path;
  const isInsideEntry = ENTRY_ROLES.includes(role);
  if (isInsideEntry && !entry) return null;
  if (role === 'continuation' && previousRole === 'description') return null;
  if (previousRole === 'byline' && role !== 'name') return null;

  const context = { line, previous, next, profile, entry, lastHeading, previousRole };
  const penalty = isInsideEntry ? 0 : getClosingPenalty(entry, profile);
  const openEntry = isInsideEntry
    ? entry
    : role === 'name' && { nameLine: line, needsPrice: !lastHeading || !hasPrice(lastHeading) };
  return {
    role,
    earlierPath: path,
    score: path.score + scoreRole(role, context) - penalty,
    lastHeading: role === 'heading' ? line : lastHeading,
    entry: openEntry && {
      nameLine: openEntry.nameLine,
      needsPrice: openEntry.needsPrice,
      hasPrice: openEntry.hasPrice || hasPrice(line),
      hasAbv: openEntry.hasAbv || hasAbv(line),
    },
  };
}

/** Returns the best of `paths` for each combination of the state that later cues depend on most. */
function prunePaths(paths) {
  const bestByState = new Map();
  for (const path of paths.filter(Boolean)) {
    const state = `${path.role} ${path.entry.hasPrice}`;
    if (!(bestByState.get(state)?.score >= path.score)) bestByState.set(state, path);
  }
  return [...bestByState.values()];
}

/** Returns for each of `lines` one of: heading, name, continuation, description or note. */
function assignRoles(lines, profile) {
  let paths = [{ score: 0 }];
  lines.forEach((line, index) => {
    line.gapAfterUnpricedLines = Math.max(
      ...lines.slice(index + 1, index + 4).map((l) => l.gapAbove),
      index === lines.length - 1 ? Infinity : -Infinity,
    );
  });
  lines.forEach((line, index) => {
    const step = { line, previous: lines[index - 1], next: lines[index + 1], profile };
    paths = prunePaths(ROLES.flatMap((role) => paths.map((path) => extendPath(path, role, step))));
  });

  const getFinalScore = (path) => path.score - getClosingPenalty(path.entry, profile);
  const [bestPath] = paths.sort((a, b) => getFinalScore(b) - getFinalScore(a));
  const roles = [];
  for (let path = bestPath; path.role; path = path.earlierPath) roles.push(path.role);
  return roles.reverse();
}

module.exports = { assignRoles };
