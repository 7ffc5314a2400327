// Groups lines into entries: a name with its details and price, in the section of its heading.
const { UNTITLED_SECTION, openSection, openTableSection } = require('./sections');
const { parseTableHeader } = require('./tableHeaders');

const ROOT_SCOPE = { section: UNTITLED_SECTION, tableFields: null };

/** Splits `lines` into groups: the lines of one entry, or a single heading or note. */
function groupLines(lines) {
  const groups = [];
  lines.forEach((line, index) => {
    const continuesGroup =
      ['continuation', 'description'].includes(line.role) || lines[index - 1]?.role === 'byline';
    if (continuesGroup) groups.at(-1).push(line);
    else groups.push([line]);
  });
  return groups;
}

/** Returns the entry that `lines` make up, or null if none of them is a name. */
function buildEntry(lines) {
  const selectLines = (...roles) => lines.filter((line) => roles.includes(line.role));
  const findValue = (getValue) => lines.map(getValue).find((value) => value !== null) ?? null;
  const nameLines = selectLines('name', 'continuation');
  if (nameLines.length === 0) return null;
  return {
    nameLine: nameLines[0],
    name: nameLines.map((line) => line.name).join(' '),
    details: nameLines.flatMap((line) => line.details),
    byline: selectLines('byline')[0]?.name ?? null,
    descriptionLines: selectLines('description'),
    price: findValue((line) => line.price ?? line.foldedPrice),
    abv: findValue((line) => line.abv ?? line.foldedAbv),
    hasVolume: lines.some((line) => line.hasVolume),
  };
}

/** Returns the entries of `columns`, drinks and food alike, column by column. */
function buildEntries(columns) {
  const scopesByRow = new Map();
  const entries = [];
  columns.forEach(({ lines, parentRow }, columnIndex) => {
    let scope = scopesByRow.get(parentRow) ?? ROOT_SCOPE;
    for (const group of groupLines(lines)) {
      const [firstLine] = group;
      const tableFields = parseTableHeader(firstLine);
      const entry = buildEntry(group);
      if (tableFields) {
        scope = { tableFields, section: openTableSection(firstLine, scope.section) };
      } else if (firstLine.role === 'heading') {
        scope = { ...scope, section: openSection(firstLine, scope.section) };
      } else if (entry) {
        entries.push({ ...entry, ...scope, columnIndex });
      }
      for (const row of group.flatMap((line) => line.rows)) scopesByRow.set(row, scope);
    }
  });
  return entries;
}

module.exports = { buildEntries };
