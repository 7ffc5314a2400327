// Reads the drinks off a menu: layout, lines, roles, entries, items. See docs/menus.md.
const { buildEntries } = require('./entries');
const { buildItems } = require('./items');
const { layOutText } = require('./layout/pastedText');
const { layOutPage } = require('./layout/photoPage');
const { parseLines } = require('./lines');
const { assignRoles } = require('./roles');

function parseColumns(columns) {
  return buildItems(buildEntries(assignRoles(parseLines(columns))));
}

/**
 * Returns `[{ name, producer, collection, style, origin, abv, price, description, confidence }]`
 * for the reader's `page`, or `[]` if it is not a drinks menu.
 */
function parseMenuPage(page) {
  return parseColumns(layOutPage(page));
}

/** Returns what `parseMenuPage` returns, for the pasted `text` of a menu. */
function parseMenuText(text) {
  return parseColumns(layOutText(text));
}

module.exports = { parseMenuPage, parseMenuText };
