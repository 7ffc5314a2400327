// The tasks that run in the parser's worker thread.
const { parseLabel } = require('../label');
const { parseMenuPage, parseMenuText } = require('../menu');
const { rankMenu } = require('../ranking');

/** Returns the ranked picks of the reader's `page`, or else of the pasted `menuText`. */
function parseAndRankMenu({ page, menuText, context, mode }) {
  const items = page ? parseMenuPage(page) : parseMenuText(menuText);
  return rankMenu({ items, context, mode });
}

module.exports = { parseAndRankMenu, parseLabel };
