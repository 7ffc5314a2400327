// Decides what each line is: heading, byline, name, continuation, description or note.
const { estimateProfile, refineProfile } = require('./profile');
const { findBestRoles } = require('./search');

function applyProfile(columns, profile) {
  return columns.map((column) => {
    const roles = findBestRoles(column.lines, profile);
    return {
      ...column,
      lines: column.lines.map((line, index) => ({ ...line, role: roles[index] })),
    };
  });
}

/** Returns `columns` with a `role` on every line. */
function assignRoles(columns) {
  // The clear entries of a first reading show how this menu sets a name, which settles the rest.
  const profile = estimateProfile(columns);
  const firstReading = applyProfile(columns, profile).flatMap((column) => column.lines);
  return applyProfile(columns, refineProfile(profile, firstReading));
}

module.exports = { assignRoles };
