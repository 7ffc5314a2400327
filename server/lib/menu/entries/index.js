// Groups lines into entries: a name with its details and price, in the section of its heading.
const { buildProfile } = require('./profile');
const { assignRoles } = require('./roles');
const { UNTITLED_SECTION, openSection } = require('./sections');
const { parseTableHeader } = require('./tableHeaders');

function createEntry(line, scope) {
  return {
    ...scope,
    nameLine: line,
    name: '',
    details: [],
    descriptionLines: [],
    price: null,
    abv: null,
    hasVolume: false,
  };
}

function addLine(entry, line, role) {
  if (role === 'description') {
    entry.descriptionLines.push(line);
  } else {
    entry.name = `${entry.name} ${line.name}`.trim();
    entry.details.push(...line.details);
  }
  entry.price ??= line.price ?? line.foldedPrice;
  entry.abv ??= line.abv ?? line.foldedAbv;
  entry.hasVolume ||= line.hasVolume;
}

/** Returns the entries of `columns`, drinks and food alike, column by column. */
function buildEntries(columns) {
  const profile = buildProfile(columns);
  const scopesByRow = new Map();
  const entries = [];

  for (const [columnIndex, { lines, parentRow }] of columns.entries()) {
    let scope = scopesByRow.get(parentRow) ?? { section: UNTITLED_SECTION, tableFields: null };
    const roles = assignRoles(lines, profile);
    roles.forEach((role, index) => {
      const line = lines[index];
      const tableFields = parseTableHeader(line);
      if (tableFields) scope = { ...scope, tableFields };
      else if (role === 'heading') scope = { ...scope, section: openSection(line, scope.section) };
      else if (role !== 'note' && role !== 'byline') {
        const byline = roles[index - 1] === 'byline' ? lines[index - 1].name : null;
        if (role === 'name' || entries.length === 0)
          entries.push(createEntry(line, { ...scope, columnIndex, byline }));
        addLine(entries.at(-1), line, role);
      }
      for (const row of line.rows) scopesByRow.set(row, scope);
    });
  }
  return entries.filter((entry) => entry.name);
}

module.exports = { buildEntries };
