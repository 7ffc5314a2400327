// Finds the best sequence of roles for a column with a Viterbi search, so that a later line can
// correct the reading of an earlier one: a name without a price may turn out to be a heading.
//
// A cue is `[weight, test]`, and a role's score is the sum of the weights whose test passes. Weights
// are rough log-odds. A test receives `line`, its neighbours `previous`, `next` and `afterNext`, the
// menu's `profile`, and the reading so far: `previousRole`, the open `entry` and the `lastHeading`.
const { CONTINUATION_CUES } = require('./continuationCues');
const { DESCRIPTION_CUES } = require('./descriptionCues');
const { HEADING_CUES, NOTE_CUES } = require('./headingCues');
const { hasAbv, hasPrice } = require('./lineTraits');
const { BYLINE_CUES, NAME_CUES } = require('./nameCues');

const listCues = (cues) => Object.values(cues).map(([weight, test]) => ({ weight, test }));

const CUES_BY_ROLE = {
  name: listCues(NAME_CUES),
  heading: listCues(HEADING_CUES),
  continuation: listCues(CONTINUATION_CUES),
  description: listCues(DESCRIPTION_CUES),
  byline: listCues(BYLINE_CUES),
  note: listCues(NOTE_CUES),
};
const OPENING_ROLES = ['name', 'heading', 'byline', 'note'];
const NEXT_ROLES = {
  name: [...OPENING_ROLES, 'continuation', 'description'],
  continuation: [...OPENING_ROLES, 'continuation', 'description'],
  description: [...OPENING_ROLES, 'description'],
  byline: ['name'],
};
const MISSING_PRICE_PENALTY = 1.5;

function scoreRole(role, context) {
  return CUES_BY_ROLE[role].reduce(
    (sum, { weight, test }) => (test(context) ? sum + weight : sum),
    0,
  );
}

/** Returns the score of `path` once its open entry ends. */
function getClosedScore({ score, entry }) {
  return entry?.needsPrice && !entry.hasPrice ? score - MISSING_PRICE_PENALTY : score;
}

function addQuantities(entry, line) {
  return {
    nameLine: entry.nameLine,
    needsPrice: entry.needsPrice,
    hasPrice: entry.hasPrice || hasPrice(line),
    hasAbv: entry.hasAbv || hasAbv(line),
  };
}

function openEntry({ line, lastHeading, profile }) {
  const needsPrice = profile.isPriced && !(lastHeading && hasPrice(lastHeading));
  return { nameLine: line, needsPrice, hasPrice: hasPrice(line), hasAbv: hasAbv(line) };
}

function extendPath(path, role, context) {
  const continuesEntry = !OPENING_ROLES.includes(role);
  const newEntry = role === 'name' ? openEntry(context) : null;
  return {
    role,
    earlierPath: path,
    score: (continuesEntry ? path.score : getClosedScore(path)) + scoreRole(role, context),
    lastHeading: role === 'heading' ? context.line : path.lastHeading,
    entry: continuesEntry ? addQuantities(path.entry, context.line) : newEntry,
  };
}

/** Keeps the best of `paths` for each last role, with and without a price in the open entry. */
function prunePaths(paths) {
  const bestByState = new Map();
  for (const path of paths) {
    const state = `${path.role} ${path.entry?.hasPrice}`;
    const best = bestByState.get(state);
    if (!best || path.score > best.score) bestByState.set(state, path);
  }
  return [...bestByState.values()];
}

/** Returns for each of `lines` one of the keys of CUES_BY_ROLE. */
function findBestRoles(lines, profile) {
  let paths = [{ role: null, score: 0, lastHeading: null, entry: null }];
  lines.forEach((line, index) => {
    const [previous, next, afterNext] = [-1, 1, 2].map((offset) => lines[index + offset]);
    const extendedPaths = paths.flatMap((path) => {
      const { role: previousRole, entry, lastHeading } = path;
      const context = {
        line,
        previous,
        next,
        afterNext,
        profile,
        previousRole,
        entry,
        lastHeading,
      };
      return (NEXT_ROLES[previousRole] ?? OPENING_ROLES).map((role) =>
        extendPath(path, role, context),
      );
    });
    paths = prunePaths(extendedPaths);
  });

  const [bestPath] = paths.sort((a, b) => getClosedScore(b) - getClosedScore(a));
  const roles = [];
  for (let path = bestPath; path.role; path = path.earlierPath) roles.push(path.role);
  return roles.reverse();
}

module.exports = { findBestRoles };
