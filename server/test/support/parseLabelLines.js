// Runs the label parser on typed lines, so that a test states only the text and its size.
const { parseLabel } = require('../../lib/label');
const { buildLabelPage } = require('./labelImages');

/** Parses a label whose lines are `[fontSize, text, options?]`, from top to bottom. */
function parseLabelLines(...lines) {
  return parseLabel(
    buildLabelPage(lines.map(([fontSize, text, options]) => ({ text, fontSize, ...options }))),
  );
}

module.exports = { parseLabelLines };
